import type { Language } from '../settings';
import type { WarningProduct } from './products';
import type { Severity } from './severity';

type BySeverity = Partial<Record<Severity, string>>;

const ENGLISH = {
  /** Where a product has no entry, its name is the label that PAGASA gave it. */
  names: {} as Partial<Record<WarningProduct, string | BySeverity>>,
  inTown: (what: string, town: string): string => `${what} in ${town}`,
  forTown: (what: string, town: string): string => `${what} for ${town}`,
  onCoasts: (what: string, town: string): string =>
    `${what} for low-lying and exposed coasts of ${town}`,
  mayApply: (what: string, town: string): string => `${what} may include ${town}`,
  andMore: (what: string, amount: number): string => `${what} (+${amount} more)`,
  possibly: (what: string): string => `Possibly: ${what}`,
  doubt: (town: string): string =>
    `PAGASA’s text names a place that may be ${town}. Read the text to be sure.`,
  island: (town: string): string => `This names only a part of ${town}.`,
  nearby: 'Your position is approximate, so you may be there.',

  winds: (from: string, to: string, hours: number): string =>
    `Winds of ${from} to ${to}, within ${hours} hours of when it was first raised.`,
  windsFrom: (from: string, hours: number): string =>
    `Winds of ${from} or more, within ${hours} hours of when it was first raised.`,
  impacts: [
    'Minimal to minor threat to life and property.',
    'Minor to moderate threat to life and property.',
    'Moderate to significant threat to life and property.',
    'Significant to severe threat to life and property.',
    'Extreme threat to life and property.',
  ],
  flooding: {
    moderate: 'Flooding is possible.',
    severe: 'Flooding is threatening.',
    extreme: 'Serious flooding is expected.',
  } as BySeverity,
  landslides: 'PAGASA also warns of landslides.',
  rivers: 'Rivers and streams may overflow.',
  surge: 'The sea may flood low ground along the shore.',
  phase: {
    expected: 'PAGASA expects this rain soon.',
    occurring: 'PAGASA says that this rain is falling.',
  },
  phaseUntil: {
    expected: (time: string): string => `PAGASA expects it by ${time}.`,
    occurring: (time: string): string =>
      `PAGASA says that it has begun, and may last until ${time}.`,
  },
  coasts: 'For low-lying and exposed coasts',
  gauge: 'Measured at a river gauge nearby.',

  asIssued: 'As issued by PAGASA',
  raised: 'Gone up since the last bulletin',
  issued: (time: string): string => `Issued ${time}`,
  measured: (time: string): string => `Measured ${time}`,
  timeInDoubt: (time: string): string => `Dated ${time}, which may be a misprint`,
  until: (time: string): string => `until ${time}`,
  nextBulletin: (time: string): string => `next bulletin ${time}`,
  window: (from: string, to: string): string => `${from} to ${to}`,
  tag: {
    'renewal-awaited': 'update is late',
    unconfirmed: 'unconfirmed',
    expired: 'expired',
  },
  caveat: {
    'renewal-awaited': (time: string): string =>
      `PAGASA’s update was due at ${time} and has not come. Treat this as still in force.`,
    unconfirmed: (): string =>
      'PAGASA’s page has stopped showing this, but has not lifted it. Treat it as still in force.',
    expired: (time: string): string =>
      `Expired at ${time}. It may have been renewed or raised, so listen to the radio.`,
  },

  clear: (town: string, time: string): string => `No PAGASA warning for ${town} as of ${time}.`,
  clearOfSignals: (town: string, time: string): string =>
    `No wind signal or warning in ${town} as of ${time}.`,
  noSignal: (town: string, time: string): string => `No wind signal in ${town} as of ${time}.`,
  notKnown: 'Warnings not known',
  someNotKnown: 'Some warnings not known',
  allUnknown: (town: string): string => `Current warnings for ${town} are not known.`,
  lastChecked: (time: string): string => `They were last checked at ${time}.`,
  someUnknown: (town: string, products: string): string =>
    `Not known for ${town} right now: ${products}.`,
  products: {
    'wind-signal': 'wind signals',
    'storm-surge': 'storm surge',
    'rainfall-warning': 'rainfall warnings',
    river: 'river levels',
    'flood-advisory': 'flood advisories',
    'rain-advisory': 'thunderstorm advisories',
    'rain-outlook': 'the heavy rain outlook',
  } satisfies Record<WarningProduct, string>,
  otherProducts: 'other warnings',
};

export const PHRASES: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  fil: {
    names: {
      'storm-surge': 'Babala sa storm surge',
      'flood-advisory': {
        minor: 'Abiso sa baha',
        moderate: 'Abiso sa katamtamang baha',
        severe: 'Abiso sa malubhang baha',
        extreme: 'Abiso sa napakalubhang baha',
      },
      river: {
        moderate: 'Ilog sa alert level',
        severe: 'Ilog sa alarm level',
        extreme: 'Ilog sa critical level',
      },
      'rainfall-warning': {
        moderate: 'Dilaw na babala sa ulan',
        severe: 'Kahel na babala sa ulan',
        extreme: 'Pulang babala sa ulan',
      },
      'rain-outlook': {
        minor: 'Inaasahang ulan na 50–100 mm',
        moderate: 'Inaasahang ulan na 100–200 mm',
        severe: 'Inaasahang ulan na higit sa 200 mm',
      },
    },
    inTown: (what, town) => `${what} sa ${town}`,
    forTown: (what, town) => `${what} para sa ${town}`,
    onCoasts: (what, town) => `${what} sa mabababa at lantad na baybayin ng ${town}`,
    mayApply: (what, town) => `${what}: maaaring kasama ang ${town}`,
    andMore: (what, amount) => `${what} (+${amount} pa)`,
    possibly: (what) => `Posible: ${what}`,
    doubt: (town) =>
      `May lugar sa teksto ng PAGASA na maaaring ang ${town}. Basahin ang teksto para makasiguro.`,
    island: (town) => `Isang bahagi lang ng ${town} ang binanggit dito.`,
    nearby: 'Tantiya lang ang lokasyon mo, kaya maaaring naroon ka.',

    winds: (from, to, hours) =>
      `Hanging ${from} hanggang ${to}, sa loob ng ${hours} oras mula nang unang itaas.`,
    windsFrom: (from, hours) =>
      `Hanging ${from} o higit pa, sa loob ng ${hours} oras mula nang unang itaas.`,
    impacts: [
      'Napakaliit hanggang maliit na banta sa buhay at ari-arian.',
      'Maliit hanggang katamtamang banta sa buhay at ari-arian.',
      'Katamtaman hanggang malaking banta sa buhay at ari-arian.',
      'Malaki hanggang matinding banta sa buhay at ari-arian.',
      'Napakatinding banta sa buhay at ari-arian.',
    ],
    flooding: {
      moderate: 'Posible ang pagbaha.',
      severe: 'Nagbabanta ang pagbaha.',
      extreme: 'Inaasahan ang malubhang pagbaha.',
    },
    landslides: 'Nagbababala rin ang PAGASA sa pagguho ng lupa.',
    rivers: 'Maaaring umapaw ang mga ilog at sapa.',
    surge: 'Maaaring bahain ng dagat ang mabababang lugar sa tabing-dagat.',
    phase: {
      expected: 'Inaasahan ng PAGASA ang ulang ito sa lalong madaling panahon.',
      occurring: 'Ayon sa PAGASA, bumubuhos na ang ulang ito.',
    },
    phaseUntil: {
      expected: (time) => `Inaasahan ito ng PAGASA bago mag-${time}.`,
      occurring: (time) => `Ayon sa PAGASA, nagsimula na ito at maaaring tumagal hanggang ${time}.`,
    },
    coasts: 'Para sa mabababa at lantad na baybayin',
    gauge: 'Sinukat sa isang kalapit na ilog.',

    asIssued: 'Ayon sa inilabas ng PAGASA',
    raised: 'Tumaas mula sa huling bulletin',
    issued: (time) => `Inilabas ${time}`,
    measured: (time) => `Sinukat ${time}`,
    timeInDoubt: (time) => `May petsang ${time}, na maaaring mali`,
    until: (time) => `hanggang ${time}`,
    nextBulletin: (time) => `susunod na bulletin ${time}`,
    window: (from, to) => `${from} hanggang ${to}`,
    tag: {
      'renewal-awaited': 'huli ang update',
      unconfirmed: 'hindi kumpirmado',
      expired: 'lipas na',
    },
    caveat: {
      'renewal-awaited': (time) =>
        `Wala pa ang update ng PAGASA na nakatakda noong ${time}. Ituring na umiiral pa ito.`,
      unconfirmed: () =>
        'Wala na ito sa pahina ng PAGASA, pero hindi pa binabawi. Ituring na umiiral pa ito.',
      expired: (time) =>
        `Lumipas noong ${time}. Maaaring pinalawig o itinaas ito, kaya makinig sa radyo.`,
    },

    clear: (town, time) => `Walang babala ang PAGASA para sa ${town} noong ${time}.`,
    clearOfSignals: (town, time) => `Walang wind signal o babala sa ${town} noong ${time}.`,
    noSignal: (town, time) => `Walang wind signal sa ${town} noong ${time}.`,
    notKnown: 'Hindi alam ang mga babala',
    someNotKnown: 'May mga babalang hindi alam',
    allUnknown: (town) => `Hindi alam ang mga kasalukuyang babala para sa ${town}.`,
    lastChecked: (time) => `Huling nasuri ang mga ito noong ${time}.`,
    someUnknown: (town, products) => `Hindi alam sa ngayon para sa ${town}: ${products}.`,
    products: {
      'wind-signal': 'mga wind signal',
      'storm-surge': 'storm surge',
      'rainfall-warning': 'mga babala sa ulan',
      river: 'taas ng mga ilog',
      'flood-advisory': 'mga abiso sa baha',
      'rain-advisory': 'mga abiso sa kulog at kidlat',
      'rain-outlook': 'taya ng malakas na ulan',
    },
    otherProducts: 'iba pang babala',
  },
};
