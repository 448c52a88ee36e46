import { wording } from './wording';

export const sensors = wording(
  {
    type: {
      weather: 'Weather station',
      stream: 'Stream gauge',
      rain: 'Rain gauge',
      tide: 'Tide gauge',
    },
    status: { normal: 'Normal', alert: 'Alert', alarm: 'Alarm', critical: 'Critical' },
    state: {
      normal: 'Status: Normal',
      alert: 'Status: Alert',
      alarm: 'Status: Alarm',
      critical: 'Status: Critical',
      unrated: 'No status: this gauge has no alert levels',
      silent: 'No reading in the last 2 hours',
    },
    marker: {
      silent: 'No reading',
      label: '{{name}}. {{type}}. {{summary}}',
      lastHour: '{{amount}} in the last hour',
      group: '{{amount}} sensors. Zoom in',
      groupWorst: '{{amount}} sensors, the worst at {{status}}. Zoom in',
      groupUnknown: '{{amount}} sensors, not all with a known status. Zoom in',
    },
    layerUnavailable: {
      weather: 'Layer unavailable: weather stations',
      stream: 'Layer unavailable: stream gauges',
      rain: 'Layer unavailable: rain gauges',
      tide: 'Layer unavailable: tide levels',
    },
    unread: {
      'rain-gauges': 'Most rain gauges in Metro Manila and Rizal could not be read.',
      stations: 'Rain gauges outside Metro Manila and Rizal could not be read.',
    },
    note: {
      weather:
        'Weather stations show their temperature. Most are drawn at the centre of their town.',
      stream:
        'Open stream gauges exist only for Metro Manila and Rizal. Elsewhere, no marker does not mean no flood.',
      marks:
        'A group of stream gauges shows the worst among them: ! is Alert, !! is Alarm, !!! is Critical and ? is not known.',
      rain: 'Rain gauges show the last hour of rain.',
      tide: 'Each tide gauge has a zero of its own, so their levels cannot be compared.',
      grey: 'A grey sensor has sent no reading in the last 2 hours, or has no alert levels.',
    },
    latest: {
      level: 'Water level',
      rain: 'Rain in {{minutes}} minutes',
      temperature: 'Temperature',
      humidity: 'Humidity',
      pressure: 'Pressure',
    },
    chart: {
      level: 'Water level, m',
      rain: 'Rain per {{minutes}} minutes, {{unit}}',
      temperature: 'Temperature, {{unit}}',
      humidity: 'Humidity, %',
      pressure: 'Pressure at the station, hPa',
      summary: '{{title}}. In the last 24 hours, lowest {{low}} and highest {{high}}.',
      empty: 'No readings in the last 24 hours.',
    },
    rise: {
      up: 'Up {{amount}} in the last hour',
      down: 'Down {{amount}} in the last hour',
      steady: 'No change in the last hour',
      unknown: 'The change in the last hour is not known',
    },
    next: {
      below: '{{amount}} below {{status}}',
      above: '{{amount}} above {{status}}',
      at: 'At the {{status}} level',
    },
    lastDay: 'Last 24 hours',
    total: '24-hour rainfall: {{amount}}',
    incomplete: 'incomplete',
    whyIncomplete: 'More than a quarter of the readings are missing.',
    about: {
      title: 'About these readings',
      gaps: 'A break in a line is a time with no reading. Readings are shown as the sensor sent them, and a faulty sensor can be wrong.',
      weather:
        'Pressure is measured at the height of the station, so it is lower in the mountains.',
      stream:
        'The level is the height of the water above a fixed mark, not its depth. The agency sets the alert, alarm and critical levels.',
      rain: 'The total adds up the readings of the last 24 hours.',
      tide: 'The level is measured from a zero of this gauge, not from mean sea level.',
    },
    approximate: 'The position on the map is approximate: it is the centre of the town.',
    source: 'Source: {{credit}}',
    unavailable: 'Sensor unavailable',
    readingsUnavailable: 'Readings unavailable',
  },
  {
    type: {
      weather: 'Istasyon ng panahon',
      stream: 'Panukat ng ilog',
      rain: 'Panukat ng ulan',
      tide: 'Panukat ng taas ng dagat',
    },
    status: { normal: 'Normal', alert: 'Alerto', alarm: 'Alarma', critical: 'Kritikal' },
    state: {
      normal: 'Kalagayan: Normal',
      alert: 'Kalagayan: Alerto',
      alarm: 'Kalagayan: Alarma',
      critical: 'Kalagayan: Kritikal',
      unrated: 'Hindi matukoy ang kalagayan: walang antas ng alerto ang panukat na ito',
      silent: 'Walang sukat sa nakaraang 2 oras',
    },
    marker: {
      silent: 'Walang sukat',
      label: '{{name}}. {{type}}. {{summary}}',
      lastHour: '{{amount}} sa nakaraang oras',
      group: '{{amount}} sensor. Lumapit',
      groupWorst: '{{amount}} sensor, {{status}} ang pinakamalala. Lumapit',
      groupUnknown: '{{amount}} sensor, may hindi alam ang kalagayan. Lumapit',
    },
    layerUnavailable: {
      weather: 'Hindi makuha ang layer: mga istasyon ng panahon',
      stream: 'Hindi makuha ang layer: mga panukat ng ilog',
      rain: 'Hindi makuha ang layer: mga panukat ng ulan',
      tide: 'Hindi makuha ang layer: taas ng dagat',
    },
    unread: {
      'rain-gauges': 'Hindi mabasa ang karamihan ng panukat ng ulan sa Metro Manila at Rizal.',
      stations: 'Hindi mabasa ang mga panukat ng ulan sa labas ng Metro Manila at Rizal.',
    },
    note: {
      weather:
        'Temperatura ang ipinapakita ng mga istasyon ng panahon. Karamihan ay nakaguhit sa sentro ng kanilang bayan.',
      stream:
        'Sa Metro Manila at Rizal lang may bukas na datos ng mga panukat ng ilog. Sa ibang lugar, maaaring may baha kahit walang marka.',
      marks:
        'Ipinapakita ng grupo ng mga panukat ng ilog ang pinakamalala sa kanila: ang ! ay Alerto, ang !! ay Alarma, ang !!! ay Kritikal at ang ? ay hindi alam.',
      rain: 'Ulan sa nakaraang oras ang ipinapakita ng mga panukat ng ulan.',
      tide: 'May sariling zero ang bawat panukat ng dagat, kaya hindi mapaghahambing ang kanilang mga sukat.',
      grey: 'Ang kulay-abong sensor ay walang sukat sa nakaraang 2 oras, o walang antas ng alerto.',
    },
    latest: {
      level: 'Taas ng tubig',
      rain: 'Ulan sa loob ng {{minutes}} minuto',
      temperature: 'Temperatura',
      humidity: 'Halumigmig',
      pressure: 'Presyon',
    },
    chart: {
      level: 'Taas ng tubig, m',
      rain: 'Ulan bawat {{minutes}} minuto, {{unit}}',
      temperature: 'Temperatura, {{unit}}',
      humidity: 'Halumigmig, %',
      pressure: 'Presyon sa istasyon, hPa',
      summary:
        '{{title}}. Sa nakaraang 24 na oras, pinakamababa ang {{low}} at pinakamataas ang {{high}}.',
      empty: 'Walang sukat sa nakaraang 24 na oras.',
    },
    rise: {
      up: 'Tumaas nang {{amount}} sa nakaraang oras',
      down: 'Bumaba nang {{amount}} sa nakaraang oras',
      steady: 'Walang pagbabago sa nakaraang oras',
      unknown: 'Hindi alam ang pagbabago sa nakaraang oras',
    },
    next: {
      below: '{{amount}} na lang bago ang {{status}}',
      above: 'Lampas nang {{amount}} sa {{status}}',
      at: 'Nasa antas na {{status}}',
    },
    lastDay: 'Nakaraang 24 na oras',
    total: 'Ulan sa loob ng 24 na oras: {{amount}}',
    incomplete: 'hindi kumpleto',
    whyIncomplete: 'Mahigit sangkapat ng mga sukat ang nawawala.',
    about: {
      title: 'Tungkol sa mga sukat na ito',
      gaps: 'Ang putol sa guhit ay panahong walang sukat. Ipinapakita ang mga sukat ayon sa ipinadala ng sensor, at maaaring magkamali ang sirang sensor.',
      weather: 'Sinusukat ang presyon sa kinalalagyan ng istasyon, kaya mas mababa ito sa bundok.',
      stream:
        'Ang sukat ay taas ng tubig mula sa isang takdang marka, hindi ang lalim nito. Ang ahensiya ang nagtatakda ng antas ng alerto, alarma at kritikal.',
      rain: 'Ang kabuuan ay ang pinagsamang mga sukat sa nakaraang 24 na oras.',
      tide: 'Sinusukat ang taas mula sa sariling zero ng panukat, hindi mula sa karaniwang antas ng dagat.',
    },
    approximate: 'Tantiya lang ang posisyon sa mapa: ito ang sentro ng bayan.',
    source: 'Pinagkunan: {{credit}}',
    unavailable: 'Hindi makuha ang sensor',
    readingsUnavailable: 'Hindi makuha ang mga sukat',
  },
);
