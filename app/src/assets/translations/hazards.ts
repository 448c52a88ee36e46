import { wording } from './wording';

export const hazards = wording(
  {
    title: 'Hazard Areas',
    from: 'From PAGASA',
    upcoming: 'not begun yet',
    wholeProvince: 'Whole province',
    partOf: '{{province}} (part)',
    otherPlaces: 'Other places',
    unplaced: 'Not found on the map: {{names}}.',
    yours: 'One of your places is here',
    also: 'Also: {{names}}',
    alsoAndMore: 'Also: {{names}} and {{amount}} more',
    fewer: 'Show fewer',
    showOnMap: 'Shows this area on the map',
    none: 'No PAGASA warning is in force',
    noneDetail: 'PAGASA has no wind signal, rainfall warning or flood advisory out.',
    unavailable: 'Hazard areas unavailable',
    filter: {
      label: 'Filter by province or town',
      clear: 'Clear the filter',
      noSuchPlace: 'No province or town is called “{{filter}}”.',
      noneInForce: 'No warning is in force for “{{filter}}”.',
      noneListed: 'No warning is listed for “{{filter}}”, but some could not be checked.',
    },
    unknown: {
      all: 'Current warnings are not known. There may be some that are not shown.',
      some: 'Not known right now: {{sources}}. There may be warnings that are not shown.',
      office: 'rainfall warnings and thunderstorm advisories for {{region}}',
    },
    region: {
      nlprsd: 'Northern Luzon',
      ncrprsd: 'Metro Manila and nearby provinces',
      slprsd: 'Southern Luzon',
      visprsd: 'the Visayas, Palawan and Occidental Mindoro',
      minprsd: 'Mindanao',
    },
    badge: {
      warning: 'Worst in the country: {{name}}',
      cyclone: 'Tropical cyclone in or near the PAR',
      unknown: 'Some warnings are not known',
    },
    more: 'More warnings are listed in the app.',
    about: {
      title: 'About hazard areas',
      order:
        'The provinces of your places come first, and then the rest, worst first. A warning holds only for the towns that are named under it.',
      levels:
        'Each warning has the name that PAGASA gave it. From mildest to worst, the colours are blue, yellow, orange and red.',
      landslides:
        'Landslides are mentioned where PAGASA’s text names them for that area. This is not a map of slopes.',
    },
  },
  {
    title: 'Mga Lugar na Nanganganib',
    from: 'Mula sa PAGASA',
    upcoming: 'hindi pa nagsisimula',
    wholeProvince: 'Buong lalawigan',
    partOf: '{{province}} (bahagi)',
    otherPlaces: 'Iba pang lugar',
    unplaced: 'Hindi makita sa mapa: {{names}}.',
    yours: 'Narito ang isa sa iyong mga lugar',
    also: 'Mayroon ding: {{names}}',
    alsoAndMore: 'Mayroon ding: {{names}} at {{amount}} pa',
    fewer: 'Bawasan ang ipinapakita',
    showOnMap: 'Ipinapakita ang lugar na ito sa mapa',
    none: 'Walang umiiral na babala ang PAGASA',
    noneDetail: 'Walang nakalabas na wind signal, babala sa ulan o abiso sa baha ang PAGASA.',
    unavailable: 'Hindi makuha ang mga lugar na nanganganib',
    filter: {
      label: 'Maghanap ng lalawigan o bayan',
      clear: 'Burahin ang hinahanap',
      noSuchPlace: 'Walang lalawigan o bayang may pangalang “{{filter}}”.',
      noneInForce: 'Walang umiiral na babala para sa “{{filter}}”.',
      noneListed: 'Walang nakalistang babala para sa “{{filter}}”, pero may mga hindi nasuri.',
    },
    unknown: {
      all: 'Hindi alam ang mga kasalukuyang babala. Maaaring may hindi naipapakita.',
      some: 'Hindi alam sa ngayon: {{sources}}. Maaaring may mga babalang hindi naipapakita.',
      office: 'mga babala sa ulan at abiso sa kulog at kidlat sa {{region}}',
    },
    region: {
      nlprsd: 'Hilagang Luzon',
      ncrprsd: 'Metro Manila at mga karatig-lalawigan',
      slprsd: 'Timog Luzon',
      visprsd: 'Visayas, Palawan at Occidental Mindoro',
      minprsd: 'Mindanao',
    },
    badge: {
      warning: 'Pinakamalala sa bansa: {{name}}',
      cyclone: 'May bagyo sa loob o malapit sa PAR',
      unknown: 'May mga babalang hindi alam',
    },
    more: 'May iba pang babala na nakalista sa app.',
    about: {
      title: 'Tungkol sa mga lugar na nanganganib',
      order:
        'Nauuna ang mga lalawigan ng iyong mga lugar, at kasunod ang iba, mula sa pinakamalala. Para lang sa mga bayang nakasulat sa ilalim nito ang bawat babala.',
      levels:
        'Galing sa PAGASA ang pangalan ng bawat babala. Mula sa pinakamagaan hanggang sa pinakamalala, ang mga kulay ay asul, dilaw, kahel at pula.',
      landslides:
        'Binabanggit ang pagguho ng lupa kapag nasa teksto ito ng PAGASA para sa lugar. Hindi ito mapa ng mga dalisdis.',
    },
  },
);
