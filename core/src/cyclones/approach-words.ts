import { type Speaker, unbroken } from '../format';
import type { Language } from '../settings';
import { nearestHourMs } from '../time';
import { type Approach, shownDistanceKm } from './approach';

const ENGLISH = {
  within: (toKm: number): string => `within ${toKm} km`,
  between: (fromKm: number, toKm: number): string => `${fromKm} to ${toKm} km away`,
  passes: (range: string, time: string): string => `Closest: likely ${range}, around ${time}.`,
  'still-closing': (range: string, time: string): string =>
    `It is still closing in when the forecast ends: ${range}, ${time}.`,
  'moving-away': 'It is forecast to come no closer.',
  awayStale: 'It was forecast to come no closer, but it may have turned since.',
  'no-forecast': 'There is no current forecast track.',
  unplaced: 'The bulletin gives no position for the centre.',
};

const WORDS: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  fil: {
    within: (toKm) => `sa loob ng ${toKm} km`,
    between: (fromKm, toKm) => `${fromKm} hanggang ${toKm} km ang layo`,
    passes: (range, time) => `Pinakamalapit: malamang ${range}, bandang ${time}.`,
    'still-closing': (range, time) => `Papalapit pa rin ito sa dulo ng taya: ${range}, ${time}.`,
    'moving-away': 'Ayon sa taya, hindi na ito lalapit pa.',
    awayStale: 'Hindi na ito lalapit ayon sa lumang taya, pero maaaring lumihis na ito.',
    'no-forecast': 'Walang kasalukuyang taya ng daraanan.',
    unplaced: 'Walang ibinigay na posisyon ng sentro ang bulletin.',
  },
};

/** How close a cyclone comes to a place. A stale track reassures nobody. */
export const closestInWords = (
  { closest }: Approach,
  stale: boolean,
  { language, format }: Pick<Speaker, 'language' | 'format'>,
): string => {
  const words = WORDS[language];
  if (!('timeMs' in closest)) {
    return words[stale && closest.kind === 'moving-away' ? 'awayStale' : closest.kind];
  }
  const [fromKm, toKm] = [closest.fromKm, closest.toKm].map(shownDistanceKm);

  return words[closest.kind](
    closest.fromKm < 10 ? words.within(toKm) : words.between(fromKm, toKm),
    unbroken(format.dayHour(nearestHourMs(closest.timeMs))),
  );
};

/** For a cyclone that has no `Approach`. */
export const unplacedInWords = (language: Language): string => WORDS[language].unplaced;
