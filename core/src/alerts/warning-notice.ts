import type { Speaker } from '../format';
import type { Warning } from '../schemas/warnings';
import type { Language } from '../settings';
import { isSevere } from '../warnings/severity';
import { headlineOf, meaningOf, nameOf } from '../warnings/words';

const ENGLISH = {
  two: (first: string, second: string) => `${first} and ${second}`,
  many: (first: string, others: number) => `${first} and ${others} more places`,
  all: (names: string) => `Your places under it: ${names}.`,
  raised: (signal: string, places: string) => `${signal} raised over ${places}`,
  inForce: (signal: string, places: string) => `${signal} in force over ${places}`,
  surge: (name: string, places: string) => `${name} for ${places}`,
  alarm: (gauge: string) => `Alarm water level at ${gauge}`,
  critical: (gauge: string) => `Critical water level at ${gauge}`,
  river: 'The gauge has reached this level on two readings running.',
  severeSurge: 'This can be a danger to life.',
  advice: 'Follow your local officials.',
};

const WORDS: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  fil: {
    two: (first, second) => `${first} at ${second}`,
    many: (first, others) => `${first} at ${others} pang lugar`,
    all: (names) => `Mga lugar mong sakop nito: ${names}.`,
    raised: (signal, places) => `Itinaas ang ${signal} sa ${places}`,
    inForce: (signal, places) => `Nakataas ang ${signal} sa ${places}`,
    surge: (name, places) => `${name} sa ${places}`,
    alarm: (gauge) => `Nasa alarm level ang tubig sa ${gauge}`,
    critical: (gauge) => `Nasa critical level ang tubig sa ${gauge}`,
    river: 'Umabot dito ang dalawang magkasunod na sukat.',
    severeSurge: 'Maaari itong maging panganib sa buhay.',
    advice: 'Sundin ang mga lokal na opisyal.',
  },
};

/** Words one warning for the places of one device. `zone` follows the time. */
export type WarningWording = (
  names: readonly string[],
  isRaised: boolean,
  zone: string,
) => { title: string; body: string };

/** The first line says the level, the place and the time. The slow parts are worded once. */
export const wordingOf = (warning: Warning, speaker: Speaker): WarningWording => {
  const { language, format, nowMs } = speaker;
  const words = WORDS[language];
  const { product, sustained } = warning;
  const name = nameOf(warning, language);
  const time = warning.timeInDoubt
    ? format.time(nowMs)
    : format.when(Date.parse(warning.issuedAt), nowMs);
  const meaning = product === 'river' ? [words.river] : meaningOf(warning, speaker);
  const isSevereSurge = product === 'storm-surge' && isSevere(warning);
  const body = [...meaning, ...(isSevereSurge ? [words.severeSurge] : []), words.advice].join(' ');

  const headline = (places: string, isRaised: boolean): string => {
    if (product === 'wind-signal') return (isRaised ? words.raised : words.inForce)(name, places);
    if (product === 'storm-surge') return words.surge(name, places);
    // Not its label, which follows the last reading alone.
    if (product === 'river') return words[sustained === 'critical' ? sustained : 'alarm'](places);
    return headlineOf(warning, places, language);
  };

  return (names, isRaised, zone) => {
    const [first, second] = names;
    const isMany = names.length > 2;
    const few = second === undefined ? first : words.two(first, second);
    const places = isMany ? words.many(first, names.length - 1) : few;
    return {
      title: `${headline(places, isRaised)}, ${time}${zone}`,
      body: isMany ? `${body} ${words.all(names.join(', '))}` : body,
    };
  };
};
