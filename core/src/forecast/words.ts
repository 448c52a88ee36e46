import type { Language } from '../settings';
import type { RainClass } from './rain-class';
import type { SkyKind } from './sky';

const SKY_EN: Record<SkyKind, string> = {
  clear: 'Clear',
  'partly-cloudy': 'Partly cloudy',
  cloudy: 'Cloudy',
  showers: 'Chance of rain',
  light: 'Light rain',
  moderate: 'Moderate rain',
  heavy: 'Heavy rain',
  intense: 'Intense rain',
  torrential: 'Torrential rain',
  dry: 'Little or no rain',
  unknown: 'Weather not known',
};

const ENGLISH = {
  sky: SKY_EN,
  skyForecast: (sky: string): string => `Forecast: ${sky.toLowerCase()}`,
  noRainMeasured: 'No rain measured',
  guidance: (model: string): string =>
    `Model guidance from NOAA ${model}, not an official forecast.`,

  today: (hour: string): string => `${hour} today`,
  tomorrow: (hour: string): string => `${hour} tomorrow`,
  onWeekday: (hour: string, weekday: string): string => `${hour} on ${weekday}`,
  now: 'now',
  nowUntil: (until: string): string => `now until ${until}`,
  until: (until: string): string => `until ${until}`,
  from: (from: string): string => `from ${from}`,
  between: (from: string, until: string): string => `from ${from} to ${until}`,

  rain: 'Rain',
  atTimes: {
    moderate: 'Rain, moderate at times,',
    heavy: 'Rain, heavy at times,',
    intense: 'Rain, intense at times,',
    torrential: 'Rain, torrential at times,',
  } satisfies Record<Exclude<RainClass, 'light'>, string>,
  prospect: { likely: 'likely', possible: 'possible' },
  manner: { again: 'again', onAndOff: 'on and off', otherTimes: 'at other times' },
  about: (amount: string): string => `about ${amount}`,
  orMore: (amount: string): string => `${amount} or more`,
  heaviest: (time: string): string => `Heaviest around ${time}.`,
  partlyUnknown: 'Part of the next 24 hours is not known.',
  dry: 'No rain expected in the next 24 hours.',
  trace: 'Little or no rain expected in the next 24 hours.',
  dryThenUnknown: (until: string): string =>
    `Little or no rain until ${until}. After that it is not known.`,
  unknown: 'It is not known whether it will rain.',
  runOut: 'This forecast has run out, so the rain is not known.',
  raining: 'It is raining nearby.',
  alreadyRaining: 'It is already raining nearby.',
  wasRaining: (time: string): string => `It was raining nearby at ${time}.`,

  wind: {
    signalBetween: (signal: number, from: string, to: string): string =>
      `Signal No.\u00A0${signal} warns of winds of ${from} to ${to}.`,
    signalFrom: (signal: number, from: string): string =>
      `Signal No.\u00A0${signal} warns of winds of ${from} or more.`,
    around: (time: string): string => `around ${time}`,
    gusts: (start: string): string => `Strong gusts ${start}`,
    gustsAtTimes: (start: string): string => `Strong gusts on and off ${start}`,
    peak: (when: string): string => `peaking ${when}`,
    peakAt: (when: string, speed: string): string => `peaking ${when} at ${speed} or more`,
    ease: (time: string): string => `easing by ${time}`,
    windiest: (when: string): string => `Windiest ${when}.`,
  },
};

/** What the app and the server's own pages say of a forecast. */
export const FORECAST_WORDS: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  fil: {
    sky: {
      clear: 'Maaliwalas',
      'partly-cloudy': 'Bahagyang maulap',
      cloudy: 'Maulap',
      showers: 'Posibleng umulan',
      light: 'Mahinang ulan',
      moderate: 'Katamtamang ulan',
      heavy: 'Malakas na ulan',
      intense: 'Matinding ulan',
      torrential: 'Napakatinding ulan',
      dry: 'Halos walang ulan',
      unknown: 'Hindi alam ang panahon',
    },
    skyForecast: (sky) => `Taya: ${sky.toLowerCase()}`,
    noRainMeasured: 'Walang nasukat na ulan',
    guidance: (model) => `Gabay mula sa modelong NOAA ${model}, hindi opisyal na taya.`,

    today: (hour) => `${hour} ngayong araw`,
    tomorrow: (hour) => `${hour} bukas`,
    onWeekday: (hour, weekday) => `${hour} sa ${weekday}`,
    now: 'ngayon',
    nowUntil: (until) => `ngayon hanggang ${until}`,
    until: (until) => `hanggang ${until}`,
    from: (from) => `mula ${from}`,
    between: (from, until) => `mula ${from} hanggang ${until}`,

    rain: 'Ulan',
    atTimes: {
      moderate: 'Ulang minsan ay katamtaman',
      heavy: 'Ulang minsan ay malakas',
      intense: 'Ulang minsan ay matindi',
      torrential: 'Ulang minsan ay napakatindi',
    },
    prospect: { likely: 'ang inaasahan', possible: 'ang posible' },
    manner: { again: 'ulit', onAndOff: 'nang patigil-tigil', otherTimes: 'sa ibang oras' },
    about: (amount) => `mga ${amount}`,
    orMore: (amount) => `${amount} o higit pa`,
    heaviest: (time) => `Pinakamalakas bandang ${time}.`,
    partlyUnknown: 'Hindi alam ang ilang bahagi ng susunod na 24 na oras.',
    dry: 'Walang inaasahang ulan sa susunod na 24 na oras.',
    trace: 'Halos walang inaasahang ulan sa susunod na 24 na oras.',
    dryThenUnknown: (until) => `Halos walang ulan hanggang ${until}. Hindi alam pagkatapos nito.`,
    unknown: 'Hindi alam kung uulan.',
    runOut: 'Lipas na ang tayang ito, kaya hindi alam kung uulan.',
    raining: 'Umuulan sa malapit.',
    alreadyRaining: 'Umuulan na sa malapit.',
    wasRaining: (time) => `Umuulan sa malapit noong ${time}.`,

    wind: {
      signalBetween: (signal, from, to) =>
        `Babala ng Signal No.\u00A0${signal} ang hanging ${from} hanggang ${to}.`,
      signalFrom: (signal, from) =>
        `Babala ng Signal No.\u00A0${signal} ang hanging ${from} o higit pa.`,
      around: (time) => `bandang ${time}`,
      gusts: (start) => `Malalakas na bugso ng hangin ${start}`,
      gustsAtTimes: (start) => `Patigil-tigil na malalakas na bugso ng hangin ${start}`,
      peak: (when) => `pinakamalakas ${when}`,
      peakAt: (when, speed) => `pinakamalakas ${when} sa ${speed} o higit pa`,
      ease: (time) => `at hihina pagsapit ng ${time}`,
      windiest: (when) => `Pinakamahangin ${when}.`,
    },
  },
};
