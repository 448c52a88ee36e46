import { DEMO_LABEL, type Speaker } from '../format';
import type { Language } from '../settings';

/** What a shared picture, text or page says about itself, since it may be forwarded for days. */
export interface Caption {
  heading: string;
  lines: string[];
  time: string;
  smallPrint: string[];
}

export interface CaptionFacts {
  /** The layer, place, cyclone or station. */
  title: string;
  /** Cyclone and bulletin number, or the figures that a text share should carry. */
  lines: string[];
  dataTimeMs: number | null;
  credit: string;
}

const ENGLISH = {
  dataTime: (time: string): string => `Data as of ${time}`,
  stale: 'Stale: this was already out of date when it was shared.',
  noDataTime: 'The time of this data is not known.',
  credit: (credit: string): string => `Source: ${credit}`,
  unofficial: 'Typhoon Flood Monitor, not an official PAGASA app',
};

const WORDS: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  fil: {
    dataTime: (time) => `Datos noong ${time}`,
    stale: 'Luma na ang datos na ito nang ibahagi.',
    noDataTime: 'Hindi alam ang oras ng datos na ito.',
    credit: (credit) => `Pinagkunan: ${credit}`,
    unofficial: 'Typhoon Flood Monitor, hindi opisyal na app ng PAGASA',
  },
};

export const captionOf = (
  { title, lines, dataTimeMs, credit }: CaptionFacts,
  { demo, stale }: { demo: boolean; stale: boolean },
  { language, format }: Pick<Speaker, 'language' | 'format'>,
): Caption => {
  const words = WORDS[language];
  return {
    heading: demo ? `${DEMO_LABEL[language]} · ${title}` : title,
    lines: stale ? [words.stale, ...lines] : lines,
    time: dataTimeMs === null ? words.noDataTime : words.dataTime(format.full(dataTimeMs)),
    smallPrint: [...(credit ? [words.credit(credit)] : []), words.unofficial],
  };
};

export const captionText = ({ heading, lines, time, smallPrint }: Caption): string =>
  [heading, ...lines, time, ...smallPrint].join('\n');
