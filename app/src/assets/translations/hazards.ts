import { wording } from './wording';

export const hazards = wording(
  {
    title: 'Hazard Areas',
    level: { low: 'Low', moderate: 'Moderate', high: 'High' },
    risk: {
      flood: '{{level}} risk of floods',
      landslide: '{{level}} risk of landslides',
      both: '{{level}} risk of floods and landslides',
    },
    from: 'From PAGASA',
    advisory: 'Flood advisory',
    warning: {
      low: 'Yellow rainfall warning',
      moderate: 'Orange rainfall warning',
      high: 'Red rainfall warning',
    },
    window: '{{from}} to {{to}}',
    allOf: 'All of {{province}}',
    wholeProvince: 'Whole province',
    otherPlaces: 'Other places',
    unplaced: 'Not found on the map: {{names}}',
    showOnMap: 'Shows this area on the map',
    none: 'No flood or landslide warning is in force',
    noneDetail: 'PAGASA has no flood advisory or heavy rainfall warning out.',
    unavailable: 'Hazard areas unavailable',
    layerUnavailable: 'Layer unavailable: hazard areas',
    unknown: {
      all: 'Current warnings are not known. There may be some that are not shown.',
      some: 'Not known right now: {{sources}}. There may be warnings that are not shown.',
      here: 'Some warnings for {{name}} could not be checked.',
    },
    source: {
      advisories: 'flood advisories',
      nlprsd: 'rainfall warnings for Northern Luzon',
      ncrprsd: 'rainfall warnings for Metro Manila and nearby provinces',
      slprsd: 'rainfall warnings for Southern Luzon',
      visprsd: 'rainfall warnings for the Visayas, Palawan and Occidental Mindoro',
      minprsd: 'rainfall warnings for Mindanao',
    },
    badge: {
      low: 'Low risk warning in force',
      moderate: 'Moderate risk warning in force',
      high: 'High risk warning in force',
      signal: 'Wind Signal No. {{signal}} in force',
      cyclone: 'Tropical cyclone inside the PAR',
      unknown: 'Some warnings are not known',
    },
    here: 'PAGASA warnings for {{name}}',
    more: 'And more places, listed in the app.',
    about: {
      title: 'About hazard areas',
      levels:
        'Levels are relayed from PAGASA. Low (yellow) is a yellow rainfall warning. Moderate (orange) is an orange warning or a moderate flood advisory. High (red) is a red warning, or a severe or extreme advisory.',
      landslides:
        "A landslide entry means that PAGASA's text names landslides for that area. It is not a map of slopes.",
      outlines:
        'Outlines are rough and leave out islands. A dot stands for a whole town or province. Go by the name, not by the outline.',
    },
  },
  {
    title: 'Mga Lugar na Nanganganib',
    level: { low: 'Mababa', moderate: 'Katamtaman', high: 'Mataas' },
    risk: {
      flood: '{{level}} ang panganib ng baha',
      landslide: '{{level}} ang panganib ng pagguho ng lupa',
      both: '{{level}} ang panganib ng baha at pagguho ng lupa',
    },
    from: 'Mula sa PAGASA',
    advisory: 'Abiso sa baha',
    warning: {
      low: 'Dilaw na babala sa ulan',
      moderate: 'Kahel na babala sa ulan',
      high: 'Pulang babala sa ulan',
    },
    window: '{{from}} hanggang {{to}}',
    allOf: 'Buong {{province}}',
    wholeProvince: 'Buong lalawigan',
    otherPlaces: 'Iba pang lugar',
    unplaced: 'Hindi makita sa mapa: {{names}}',
    showOnMap: 'Ipinapakita ang lugar na ito sa mapa',
    none: 'Walang umiiral na babala sa baha o pagguho ng lupa',
    noneDetail: 'Walang nakalabas na abiso sa baha o babala sa malakas na ulan ang PAGASA.',
    unavailable: 'Hindi makuha ang mga lugar na nanganganib',
    layerUnavailable: 'Hindi makuha ang layer: mga lugar na nanganganib',
    unknown: {
      all: 'Hindi alam ang mga kasalukuyang babala. Maaaring may hindi naipapakita.',
      some: 'Hindi alam sa ngayon: {{sources}}. Maaaring may mga babalang hindi naipapakita.',
      here: 'May mga babala para sa {{name}} na hindi nasuri.',
    },
    source: {
      advisories: 'mga abiso sa baha',
      nlprsd: 'mga babala sa ulan sa Hilagang Luzon',
      ncrprsd: 'mga babala sa ulan sa Metro Manila at mga karatig-lalawigan',
      slprsd: 'mga babala sa ulan sa Timog Luzon',
      visprsd: 'mga babala sa ulan sa Visayas, Palawan at Occidental Mindoro',
      minprsd: 'mga babala sa ulan sa Mindanao',
    },
    badge: {
      low: 'May babala ng mababang panganib',
      moderate: 'May babala ng katamtamang panganib',
      high: 'May babala ng mataas na panganib',
      signal: 'Nakataas ang Wind Signal No. {{signal}}',
      cyclone: 'May bagyo sa loob ng PAR',
      unknown: 'May mga babalang hindi alam',
    },
    here: 'Mga babala ng PAGASA para sa {{name}}',
    more: 'At iba pang lugar, na nakalista sa app.',
    about: {
      title: 'Tungkol sa mga lugar na nanganganib',
      levels:
        'Galing sa PAGASA ang mga antas. Ang mababa (dilaw) ay dilaw na babala sa ulan. Ang katamtaman (kahel) ay kahel na babala o moderate na abiso sa baha. Ang mataas (pula) ay pulang babala, o severe o extreme na abiso.',
      landslides:
        'Nakalista ang pagguho ng lupa kapag binanggit ito ng PAGASA para sa lugar. Hindi ito mapa ng mga dalisdis.',
      outlines:
        'Tantiya lang ang mga hangganan at may mga islang hindi kasama. Ang tuldok ay para sa buong bayan o lalawigan. Sundin ang pangalan, hindi ang guhit.',
    },
  },
);
