import { wording } from './wording';

export const settings = wording(
  {
    section: {
      look: 'Appearance',
      units: 'Units',
      loop: 'Animation',
      alerts: 'Alerts',
      data: 'Data and storage',
    },
    name: {
      theme: 'Theme',
      language: 'Language',
      baseMap: 'Base map',
      temperatureUnit: 'Temperature',
      windUnit: 'Wind',
      rainUnit: 'Rain',
      refreshMin: 'Refresh every',
      cacheMaxMb: 'Cache size limit',
    },
    theme: { light: 'Light', dark: 'Dark' },
    language: { device: 'As on device', en: 'English', fil: 'Filipino' },
    baseMap: { road: 'Road', satellite: 'Satellite' },
    minutes: '{{amount}} min',
    megabytes: '{{amount}} MB',
    clearCache: 'Clear cache',
    cacheUse: '{{amount}} MB in use. Saved places and settings are kept.',
    cacheCleared: 'The cache is cleared.',
    clearOffline: 'You are offline. Nothing can be loaded again until you are back online.',
    clearAnyway: 'Clear anyway',
    companion: 'Hazard maps',
    companionDetail: 'Opens the companion app: is your area prone to floods or landslides?',
    companionFailed: 'The hazard maps could not be opened.',
    about: {
      unofficial: 'This is not an official PAGASA app.',
      follow:
        'It relays what the agencies publish, and may be late or wrong. In an emergency follow PAGASA and your local government, and call 911.',
      sources: 'Sources',
      licences: 'Licences',
      privacy: 'Privacy',
      privacyText:
        'There are no accounts and no tracking. Your location is rounded to about 1 km before it leaves this device. Saved places stay here, apart from the positions and names of those with alerts on, where the server sends the alerts.',
      translation: "The Filipino text has not had a native speaker's review.",
    },
    source: {
      pagasa:
        'Cyclone bulletins, warnings, flood advisories (CC BY 4.0), outlooks, radar, weather stations and their positions, and gauges, some of them run by MMDA.',
      noaa: 'GEFS and GFS model runs, processed by us. These figures are model guidance, not a PAGASA forecast. NOAA does not endorse this app.',
      jma: 'Himawari satellite data, distributed by NOAA and processed by us.',
      namria:
        'Tide gauges, through the IOC Sea Level Station Monitoring Facility. Not for commercial use.',
      psa: 'Names and codes of cities, municipalities and barangays (PSGC).',
    },
    licence: {
      app: 'This app and the open-source libraries that it is built on: MIT and similar licences.',
      geonames: 'Positions and heights of towns. CC BY 4.0.',
      boundaries: 'Outlines of cities and municipalities. MIT.',
      naturalEarth: 'Coastlines. Public domain.',
      lucide: 'Icons. ISC.',
      roboto: 'Typeface. SIL Open Font License.',
    },
  },
  {
    section: {
      look: 'Anyo',
      units: 'Mga yunit',
      loop: 'Animasyon',
      alerts: 'Mga alerto',
      data: 'Datos at imbakan',
    },
    name: {
      theme: 'Tema',
      language: 'Wika',
      baseMap: 'Uri ng mapa',
      temperatureUnit: 'Temperatura',
      windUnit: 'Hangin',
      rainUnit: 'Ulan',
      refreshMin: 'Mag-refresh tuwing',
      cacheMaxMb: 'Hangganan ng cache',
    },
    theme: { light: 'Maliwanag', dark: 'Madilim' },
    language: { device: 'Ayon sa device', en: 'English', fil: 'Filipino' },
    baseMap: { road: 'Kalsada', satellite: 'Satellite' },
    minutes: '{{amount}} min',
    megabytes: '{{amount}} MB',
    clearCache: 'Burahin ang cache',
    cacheUse: '{{amount}} MB ang nagagamit. Hindi mabubura ang mga naka-save na lugar at setting.',
    cacheCleared: 'Nabura na ang cache.',
    clearOffline: 'Offline ka. Walang mailo-load muli hangga’t hindi ka online.',
    clearAnyway: 'Burahin pa rin',
    companion: 'Mga mapa ng panganib',
    companionDetail:
      'Bubuksan ang katuwang na app: bahain ba o madaling gumuho ang lupa sa lugar mo?',
    companionFailed: 'Hindi mabuksan ang mga mapa ng panganib.',
    about: {
      unofficial: 'Hindi ito opisyal na app ng PAGASA.',
      follow:
        'Ipinaaabot nito ang inilalabas ng mga ahensiya, at maaaring mahuli o magkamali. Sa oras ng sakuna, sundin ang PAGASA at ang inyong lokal na pamahalaan, at tumawag sa 911.',
      sources: 'Mga pinagkunan',
      licences: 'Mga lisensiya',
      privacy: 'Privacy',
      privacyText:
        'Walang account at walang pagsubaybay. Nira-round off nang mga 1 km ang lokasyon mo bago ito lumabas sa device. Nananatili rito ang mga naka-save na lugar, maliban sa posisyon at pangalan ng mga may alerto kapag ang server ang nagpapadala ng alerto.',
      translation: 'Hindi pa nasusuri ng katutubong tagapagsalita ang tekstong Filipino.',
    },
    source: {
      pagasa:
        'Mga bulletin ng bagyo, babala, abiso sa baha (CC BY 4.0), taya ng panahon, radar, istasyon ng panahon at posisyon ng mga ito, at panukat, na ang ilan ay sa MMDA.',
      noaa: 'Mga model run ng GEFS at GFS na pinroseso namin. Gabay ng modelo ang mga ito, hindi taya ng PAGASA. Hindi ineendorso ng NOAA ang app na ito.',
      jma: 'Datos ng satellite na Himawari, ipinamamahagi ng NOAA at pinroseso namin.',
      namria:
        'Mga panukat ng taas ng dagat, sa pamamagitan ng IOC Sea Level Station Monitoring Facility. Hindi para sa komersiyal na gamit.',
      psa: 'Mga pangalan at code ng mga lungsod, bayan at barangay (PSGC).',
    },
    licence: {
      app: 'Ang app na ito at ang mga open-source na library nito: MIT at mga katulad na lisensiya.',
      geonames: 'Posisyon at taas ng mga bayan. CC BY 4.0.',
      boundaries: 'Mga hangganan ng mga lungsod at bayan. MIT.',
      naturalEarth: 'Mga baybayin. Public domain.',
      lucide: 'Mga icon. ISC.',
      roboto: 'Tipo ng letra. SIL Open Font License.',
    },
  },
);
