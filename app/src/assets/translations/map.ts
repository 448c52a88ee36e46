import { wording } from './wording';

export const map = wording(
  {
    label: 'Weather map',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showAll: 'Show the whole country',
    locate: 'Show where I am',
    you: 'You are here',
    awaitingGauges:
      'No picture yet. It needs gauge readings for the whole period, and the server has not collected them.',
    coneCaution:
      'The cone is this app’s own estimate. The centre leaves it 3 times in 10, and harm reaches far outside it.',
    quick: {
      title: 'Quick choices',
      satellite: 'Satellite',
      radar: 'Radar',
      warnings: 'Warnings',
      rivers: 'Rivers',
    },
    key: { signals: 'Signal No.', doubt: 'May be included', slides: 'Landslides possible' },
    strip: {
      more: '+{{amount}} more',
      clear: 'No warning in force',
      checking: 'Checking for warnings',
    },
    town: {
      open: 'Opens this town’s warnings and forecast',
      close: 'Close this town',
      unavailable: 'The map of towns could not be loaded. Try again when you are online.',
      offMap: 'You are outside the area that this map covers.',
    },
    warnings: {
      note: 'Each town has the colour of its worst warning, as PAGASA named it. Tap a town to see what is in force there.',
      none: 'PAGASA has none of these warnings in force.',
      landslides:
        'A thick edge means that PAGASA’s text names landslides there. It is not a map of slopes.',
      unavailable: 'Layer unavailable: warnings',
      unread: 'Not known right now: {{products}}. Some may be missing.',
      strays: 'Some named places could not be drawn.',
      inProvince: 'Warnings in {{province}}',
      partial: 'Not every warning is drawn here. A blank town may still have one.',
      replaced: 'That warning has ended or been replaced. These are in force.',
      close: 'Back to the usual map',
    },
    unavailable: 'Layer unavailable',
    loadingPicture: 'Loading picture',
    savedPlace: 'Saved place: {{name}}',
    runAge: 'made {{age}}',
    validAt: 'Forecast for {{time}}',
    doppler: 'Doppler {{station}}',
    basis: { model: 'Model guidance', estimate: 'Rough estimate' },
    group: {
      par: 'PAR',
      overview: 'Overview',
      doppler: 'Doppler',
      sensors: 'Sensors',
      outlook: 'Outlook',
      hazards: 'Hazard Areas',
    },
    layer: {
      par: 'PAR boundary',
      'satellite-opaque': 'Satellite, opaque',
      'satellite-transparent': 'Satellite, transparent',
      'rain-rate': 'Rain rate',
      'rainfall-contour': 'Rainfall contour, last hour',
      'rainfall-3h': '3-hour rainfall',
      'rainfall-6h': '6-hour rainfall',
      'rainfall-12h': '12-hour rainfall',
      'rainfall-24h': '24-hour rainfall',
      temperature: 'Temperature contour',
      pressure: 'Sea-level pressure contour',
      humidity: 'Humidity contour',
      'chance-of-rain': 'Chance of rain',
      'rain-forecast': 'Rain forecast, next 24 hours',
      'weather-stations': 'Weather stations',
      'stream-gauges': 'Stream gauges',
      'rain-gauges': 'Rain gauges',
      'tide-levels': 'Tide levels',
      'weather-outlook': 'Weather outlook',
      'cyclone-update': 'Cyclone update',
      'flood-areas': 'Flood areas',
      'landslide-areas': 'Landslide areas',
      'wind-signals': 'Wind signals',
      'other-warnings': 'Storm surge and rain advisories',
    },
    scale: {
      cloud: {
        title: 'Cloud-top temperature, {{unit}} (not rain)',
        meaning:
          'An infrared picture, by day and night. The colder a cloud top, the taller the cloud, and the tallest are often storms. It does not measure rain: low, warm cloud can rain hard. A sand-coloured veil means no data.',
      },
      sunlight: {
        title: 'Sunlight reflected, {{unit}} (not rain)',
        meaning:
          'A picture in visible light, evened out for the height of the sun. The thicker the cloud, the whiter it is. It does not measure rain. A sand-coloured veil means no data.',
      },
      radar: {
        title: 'National mosaic. Blank can mean no radar.',
        meaning:
          "Cut from PAGASA's national radar mosaic, so other stations' echoes show too. A blank area may be dry, or its radar may be off or blocked by mountains. The colours run from light to heavy and have no figures.",
      },
      gauges: {
        title: 'Rainfall, {{unit}}. Blank can mean no gauge.',
        meaning:
          'Rain measured by gauges and filled in between them. It is left blank far from any gauge, which does not mean that it was dry there. Stripes mean at least this much: a gauge missed part of the time.',
      },
      'rain-rate': {
        title: 'Rain rate from satellite, {{unit}}',
        meaning:
          'A rough estimate from how cold the cloud tops are. It misses rain from low cloud and can overstate it under high cloud.',
      },
      temperature: {
        title: 'Air temperature, {{unit}}',
        meaning: 'The temperature near the ground. Mountains are colder than the model shows.',
      },
      pressure: {
        title: 'Sea-level pressure, {{unit}}',
        meaning: "Low pressure goes with storms. The model smooths out a typhoon's deep centre.",
      },
      humidity: {
        title: 'Relative humidity, {{unit}}',
        meaning: 'How close the air near the ground is to saturation.',
      },
      'chance-of-rain': {
        title: 'Chance of rain in 3 hours, {{unit}}',
        meaning:
          "The share of the model's runs that give 1 mm of rain or more in the 3 hours from the time shown.",
      },
      'rain-forecast': {
        title: 'Rain in 24 hours, {{unit}}',
        meaning:
          "The average of the model's runs for the 24 hours from the time shown. Local downpours can be far heavier.",
      },
    },
    legend: {
      light: 'Light',
      heavy: 'Heavy',
      caution: {
        cloud: 'Cloud tops, not rain',
        sunlight: 'Cloud, not rain',
        radar: 'Blank can mean no radar',
        gauges: 'Blank can mean no gauge',
      },
      spoken: 'Legend: {{title}}. From {{from}} to {{to}}. Source: {{credit}}.',
    },
    picker: {
      title: 'Layers',
      opacity: 'Opacity',
      onePicture: 'One picture at a time. Tap it again to turn it off.',
      mosaic: "Cut from PAGASA's national mosaic.",
      unavailable: 'The list of layers is unavailable',
    },
    loop: {
      button: {
        play: 'Play',
        download: 'Play, {{megabytes}} MB to download',
        pause: 'Pause',
        loading: 'Pause, {{done}} of {{total}} frames loaded',
      },
      size: '{{megabytes}} MB',
      progress: '{{done}}/{{total}}',
      ruler: 'Time of the picture',
      settings: 'Loop settings',
      speed: 'Speed',
      frameCount: 'Frames',
      step: 'Time between frames',
      summary: '{{total}} frames, {{from}} to {{to}}. {{megabytes}} MB to download.',
      summaryHeld: '{{total}} frames, {{from}} to {{to}}. All are on this device.',
    },
    closeUp: {
      title: 'Storm close-up',
      of: 'Storm close-up: {{cyclone}}',
      taken: 'Satellite picture of {{time}}',
      none: 'No satellite close-up of this storm',
      why: 'It is outside the area that our pictures cover, or its first one has not arrived yet.',
      unavailable: 'The satellite close-up is unavailable',
      views: 'Satellite views, with the size of each loop',
      view: { 'close-up': 'Close-up', rapid: 'Rapid scan', daylight: 'Daylight' },
      viewOf: { rapid: 'Rapid scan: {{cyclone}}', daylight: 'By daylight: {{cyclone}}' },
      size: '{{kilobytes}} kB',
      about: {
        rapid: 'The satellite takes this picture every 2½ minutes.',
        daylight: 'This is the storm in sunlight, in twice the detail.',
      },
      missing: {
        elsewhere: {
          brief: 'Elsewhere',
          said: 'The satellite’s rapid scan is aimed elsewhere, so this is the close-up.',
        },
        night: { brief: 'Night', said: 'It is too dark over the storm, so this is the close-up.' },
        unavailable: {
          brief: 'Unavailable',
          said: 'No recent picture of this kind has arrived, so this is the close-up.',
        },
      },
    },
    info: {
      title: 'About this map',
      shapes: 'Lines and markers',
      par: 'The large outline is the Philippine Area of Responsibility (PAR), in which PAGASA names and tracks cyclones.',
      cone: 'The pale cone is where the centre is likely to go. It is this app’s own, worked out from the errors of PAGASA’s past forecasts. The centre leaves it 3 times in 10, and wind, rain and floods reach far outside it.',
      winds: 'The red ring is how far strong winds reach from the centre, by PAGASA’s bulletin.',
      faded: 'The picture fades at this zoom, where it has no more detail to show.',
      edge: 'The picture ends at the thin grey frame. Nothing is known beyond it.',
      range: 'The dashed ring is {{km}} km from the radar station.',
      model: "This is guidance from a global computer model, not PAGASA's forecast.",
      ruler:
        'Drag the ruler to go through the frames. Its bar is coloured where they are on this device, and a small ring marks a missing frame.',
      credit: 'Sources: {{credit}}',
      times: 'All times are Philippine time.',
    },
  },
  {
    label: 'Mapa ng panahon',
    zoomIn: 'Ilapit',
    zoomOut: 'Ilayo',
    showAll: 'Ipakita ang buong bansa',
    locate: 'Ipakita kung nasaan ako',
    you: 'Narito ka',
    awaitingGauges:
      'Wala pang larawan. Kailangan nito ng sukat ng ulan sa buong panahon, at hindi pa ito naiipon ng server.',
    coneCaution:
      'Sariling tantiya ng app ang cone. Lumalabas dito ang sentro nang 3 sa bawat 10 beses, at umaabot ang pinsala nang malayo sa labas nito.',
    quick: {
      title: 'Mabilisang pili',
      satellite: 'Satellite',
      radar: 'Radar',
      warnings: 'Babala',
      rivers: 'Mga ilog',
    },
    key: { signals: 'Signal No.', doubt: 'Maaaring kasama', slides: 'Posibleng gumuho ang lupa' },
    strip: {
      more: '+{{amount}} pa',
      clear: 'Walang babala',
      checking: 'Tinitingnan ang mga babala',
    },
    town: {
      open: 'Binubuksan ang mga babala at taya ng panahon ng bayang ito',
      close: 'Isara ang bayang ito',
      unavailable: 'Hindi makuha ang mapa ng mga bayan. Subukan ulit kapag online ka na.',
      offMap: 'Nasa labas ka ng sakop ng mapang ito.',
    },
    warnings: {
      note: 'Kulay ng pinakamatinding babala ng PAGASA ang bawat bayan. I-tap ang bayan para makita ang mga babala roon.',
      none: 'Walang nakataas na ganitong babala ang PAGASA.',
      landslides:
        'Ang makapal na gilid ay nangangahulugang binanggit ng PAGASA ang pagguho ng lupa roon. Hindi ito mapa ng mga dalisdis.',
      unavailable: 'Hindi makuha ang layer: mga babala',
      unread: 'Hindi alam sa ngayon: {{products}}. Maaaring may kulang.',
      strays: 'May mga binanggit na lugar na hindi maiguhit.',
      inProvince: 'Mga babala sa {{province}}',
      partial:
        'Hindi lahat ng babala ay nakaguhit dito. Maaaring may babala pa rin ang bayang walang kulay.',
      replaced: 'Tapos na o napalitan na ang babalang iyon. Ito ang mga nakataas.',
      close: 'Bumalik sa karaniwang mapa',
    },
    unavailable: 'Hindi makuha ang layer',
    loadingPicture: 'Kinukuha ang larawan',
    savedPlace: 'Naka-save na lugar: {{name}}',
    runAge: 'kinalkula, {{age}}',
    validAt: 'Taya para sa {{time}}',
    doppler: 'Doppler {{station}}',
    basis: { model: 'Gabay mula sa modelo', estimate: 'Tantiya lamang' },
    group: {
      par: 'PAR',
      overview: 'Pangkalahatan',
      doppler: 'Doppler',
      sensors: 'Mga sensor',
      outlook: 'Inaasahang panahon',
      hazards: 'Mga lugar na nanganganib',
    },
    layer: {
      par: 'Hangganan ng PAR',
      'satellite-opaque': 'Satellite, buo',
      'satellite-transparent': 'Satellite, aninag',
      'rain-rate': 'Lakas ng ulan',
      'rainfall-contour': 'Ulan sa nakaraang oras',
      'rainfall-3h': 'Ulan sa 3 oras',
      'rainfall-6h': 'Ulan sa 6 na oras',
      'rainfall-12h': 'Ulan sa 12 oras',
      'rainfall-24h': 'Ulan sa 24 na oras',
      temperature: 'Temperatura',
      pressure: 'Presyon sa antas ng dagat',
      humidity: 'Halumigmig',
      'chance-of-rain': 'Tsansa ng ulan',
      'rain-forecast': 'Taya ng ulan, susunod na 24 na oras',
      'weather-stations': 'Mga istasyon ng panahon',
      'stream-gauges': 'Mga panukat ng ilog',
      'rain-gauges': 'Mga panukat ng ulan',
      'tide-levels': 'Taas ng dagat',
      'weather-outlook': 'Panahon sa mga lungsod',
      'cyclone-update': 'Ulat sa bagyo',
      'flood-areas': 'Mga lugar na maaaring bahain',
      'landslide-areas': 'Mga lugar na maaaring gumuho',
      'wind-signals': 'Mga wind signal',
      'other-warnings': 'Daluyong at mga abiso sa ulan',
    },
    scale: {
      cloud: {
        title: 'Lamig ng tuktok ng ulap, {{unit}} (hindi ulan)',
        meaning:
          'Larawang infrared, araw man o gabi. Kapag mas malamig ang tuktok, mas mataas ang ulap, at madalas na may unos ang pinakamatataas. Hindi nito sinusukat ang ulan: maaaring bumuhos nang malakas ang mababang ulap. Walang datos ang bahaging kulay-buhangin.',
      },
      sunlight: {
        title: 'Sinag na tumatalbog, {{unit}} (hindi ulan)',
        meaning:
          'Larawang kuha sa liwanag ng araw, na iniayon sa taas ng araw. Kapag mas makapal ang ulap, mas maputi ito. Hindi nito sinusukat ang ulan. Walang datos ang bahaging kulay-buhangin.',
      },
      radar: {
        title: 'Pambansang mosaic. Ang blangko ay maaaring walang radar.',
        meaning:
          'Hinango sa pambansang radar mosaic ng PAGASA, kaya kita rin ang sagap ng ibang istasyon. Ang blangkong lugar ay maaaring walang ulan, o maaaring patay o nahaharangan ng bundok ang radar. Mula mahina hanggang malakas ang mga kulay, at walang katumbas na bilang.',
      },
      gauges: {
        title: 'Ulan, {{unit}}. Ang blangko ay maaaring walang panukat.',
        meaning:
          'Ulan na nasukat ng mga panukat at tinantiya sa pagitan nila. Blangko ang malayo sa alinmang panukat, at hindi ibig sabihin nito na hindi umulan doon. Kung may guhit-guhit, hindi bababa rito ang ulan: may mga oras na hindi nasukat.',
      },
      'rain-rate': {
        title: 'Lakas ng ulan mula sa satellite, {{unit}}',
        meaning:
          'Tantiya lamang mula sa lamig ng tuktok ng ulap. Hindi nito nakikita ang ulan mula sa mababang ulap, at maaaring sumobra sa ilalim ng mataas na ulap.',
      },
      temperature: {
        title: 'Temperatura ng hangin, {{unit}}',
        meaning:
          'Ang temperatura malapit sa lupa. Mas malamig sa bundok kaysa sa ipinapakita ng modelo.',
      },
      pressure: {
        title: 'Presyon sa antas ng dagat, {{unit}}',
        meaning:
          'Kasama ng masamang panahon ang mababang presyon. Mas mababa ang tunay na presyon sa gitna ng bagyo kaysa sa modelo.',
      },
      humidity: {
        title: 'Halumigmig, {{unit}}',
        meaning: 'Kung gaano kabasa ang hangin malapit sa lupa.',
      },
      'chance-of-rain': {
        title: 'Tsansa ng ulan sa 3 oras, {{unit}}',
        meaning:
          'Ang bahagi ng mga kalkulasyon ng modelo na may 1 mm o higit pang ulan sa loob ng 3 oras mula sa oras na nakasaad.',
      },
      'rain-forecast': {
        title: 'Ulan sa 24 na oras, {{unit}}',
        meaning:
          'Ang average ng mga kalkulasyon ng modelo para sa 24 na oras mula sa oras na nakasaad. Maaaring mas malakas pa ang buhos sa ilang lugar.',
      },
    },
    legend: {
      light: 'Mahina',
      heavy: 'Malakas',
      caution: {
        cloud: 'Ulap, hindi ulan',
        sunlight: 'Ulap, hindi ulan',
        radar: 'Blangko: baka walang radar',
        gauges: 'Blangko: baka walang panukat',
      },
      spoken: 'Gabay sa kulay: {{title}}. Mula {{from}} hanggang {{to}}. Pinagkunan: {{credit}}.',
    },
    picker: {
      title: 'Mga layer',
      opacity: 'Tingkad',
      onePicture: 'Isang larawan lang ang maipapakita. I-tap ulit para alisin.',
      mosaic: 'Hinango sa pambansang mosaic ng PAGASA.',
      unavailable: 'Hindi makuha ang listahan ng mga layer',
    },
    loop: {
      button: {
        play: 'I-play',
        download: 'I-play, {{megabytes}} MB ang ida-download',
        pause: 'Ihinto',
        loading: 'Ihinto, {{done}} sa {{total}} larawan ang nakuha na',
      },
      size: '{{megabytes}} MB',
      progress: '{{done}}/{{total}}',
      ruler: 'Oras ng larawan',
      settings: 'Mga setting ng animasyon',
      speed: 'Bilis',
      frameCount: 'Bilang ng larawan',
      step: 'Pagitan ng mga larawan',
      summary: '{{total}} larawan, {{from}} hanggang {{to}}. {{megabytes}} MB ang ida-download.',
      summaryHeld: '{{total}} larawan, {{from}} hanggang {{to}}. Nasa device na ang lahat.',
    },
    closeUp: {
      title: 'Malapitang kuha ng bagyo',
      of: 'Malapitang kuha: {{cyclone}}',
      taken: 'Kuha ng satellite noong {{time}}',
      none: 'Walang malapitang kuha ng satellite sa bagyong ito',
      why: 'Nasa labas ito ng sakop ng aming mga larawan, o wala pa ang unang kuha nito.',
      unavailable: 'Hindi makuha ang malapitang kuha ng satellite',
      views: 'Mga kuha ng satellite, at ang laki ng bawat loop',
      view: { 'close-up': 'Malapitan', rapid: 'Mabilisan', daylight: 'Sa liwanag' },
      viewOf: { rapid: 'Mabilisang kuha: {{cyclone}}', daylight: 'Kuha sa liwanag: {{cyclone}}' },
      size: '{{kilobytes}} kB',
      about: {
        rapid: 'Kinukunan ito ng satellite tuwing 2½ minuto.',
        daylight: 'Ito ang bagyo sa liwanag ng araw, na doble ang linaw.',
      },
      missing: {
        elsewhere: {
          brief: 'Nasa iba',
          said: 'Sa ibang lugar nakatutok ang mabilisang kuha ng satellite, kaya malapitang kuha ito.',
        },
        night: {
          brief: 'Gabi',
          said: 'Madilim sa kinaroroonan ng bagyo, kaya malapitang kuha ito.',
        },
        unavailable: {
          brief: 'Wala pa',
          said: 'Walang dumating na bagong kuha na ganito, kaya malapitang kuha ito.',
        },
      },
    },
    info: {
      title: 'Tungkol sa mapang ito',
      shapes: 'Mga linya at pananda',
      par: 'Ang malaking guhit ay ang Philippine Area of Responsibility (PAR), kung saan pinapangalanan at sinusubaybayan ng PAGASA ang mga bagyo.',
      cone: 'Ang maputlang cone ang malamang na daanan ng sentro. Sariling tantiya ito ng app, batay sa mga sablay ng mga nakaraang taya ng PAGASA. Lumalabas dito ang sentro nang 3 sa bawat 10 beses, at umaabot ang hangin, ulan at baha nang malayo sa labas nito.',
      winds:
        'Ang pulang bilog ang abot ng malakas na hangin mula sa sentro, ayon sa bulletin ng PAGASA.',
      faded: 'Pinapusyaw ang larawan sa ganitong lapit, dahil wala na itong mas pinong detalye.',
      edge: 'Hanggang sa manipis na abuhing guhit lang ang larawan. Walang datos sa labas nito.',
      range: 'Ang putol-putol na bilog ay {{km}} km mula sa istasyon ng radar.',
      model: 'Gabay ito mula sa pandaigdigang modelo ng kompyuter, hindi taya ng PAGASA.',
      ruler:
        'Hilahin ang ruler para isa-isahin ang mga larawan. May kulay ang guhit kung nasa device na ang larawan, at maliit na bilog ang tanda ng nawawalang larawan.',
      credit: 'Mga pinagkunan: {{credit}}',
      times: 'Oras sa Pilipinas ang lahat ng oras.',
    },
  },
);
