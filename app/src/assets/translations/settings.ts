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
    clearOnlyCopy:
      'You are offline, or the server is not answering. What you clear cannot be loaded again for now.',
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
      privacyText: {
        none: 'There are no accounts and no tracking. The server sees your internet address with each request. It logs no places or searches.',
        places:
          'To fetch forecasts and readings, the app sends the server the position or station of each place that you open or have saved, also at launch and in the background. Your own location is rounded to about 1 km first.',
        search: 'What you type in Search is sent to the server, to find barangays.',
        alerts:
          'With alerts on, an iPhone also sends its push token, the names, towns and positions of those places, which alerts it has had, and your alert settings, units, language and time zone. The server keeps them to send your alerts, and deletes the last of them 3 days after you turn alerts off.',
        map: 'On a phone, the base map comes from Google or Apple, who see the area that you look at.',
      },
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
    clearOnlyCopy:
      'Offline ka, o hindi sumasagot ang server. Hindi muna mailo-load muli ang buburahin mo.',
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
      privacyText: {
        none: 'Walang account at walang pagsubaybay. Nakikita ng server ang internet address mo sa bawat hiling. Hindi nito itinatala sa log ang mga lugar o hinahanap mo.',
        places:
          'Para makuha ang mga taya at sukat, ipinapadala ng app sa server ang posisyon o istasyon ng bawat lugar na binubuksan o naka-save mo, pati sa pagbukas ng app at sa background. Nira-round off muna nang mga 1 km ang sarili mong lokasyon.',
        search:
          'Ipinapadala sa server ang tina-type mo sa paghahanap, para makahanap ng mga barangay.',
        alerts:
          'Kapag may naka-on na alerto, ipinapadala rin ng iPhone ang push token nito, ang pangalan, bayan at posisyon ng mga lugar na iyon, ang mga alertong natanggap na nito, at ang iyong mga setting ng alerto, yunit, wika at time zone. Itinatabi ng server ang mga ito para maipadala ang mga alerto, at burado na ang lahat 3 araw matapos mong patayin ang mga alerto.',
        map: 'Sa telepono, galing sa Google o Apple ang mapa, at nakikita nila ang lugar na tinitingnan mo.',
      },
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
