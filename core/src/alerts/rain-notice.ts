import type { Language, Settings } from '../settings';
import { DAY_MS, HOUR_MS, PH_OFFSET_MS, zoneMark } from '../time';
import { rainIn } from '../units';
import type { KeyedPlace } from './last-alerts';
import { type AlertNotice, demoTitle, noticeIdOf, writeNoticeData } from './notice';
import type { RainAlert } from './rain-alert';

export interface NoticeOptions {
  language: Language;
  rainUnit: Settings['rainUnit'];
  demo: boolean;
  /** When it will be shown. */
  atMs: number;
  utcOffsetMin: number;
}

const ENGLISH = {
  city: (pct: number, name: string) => `${pct}% chance of rain in ${name}`,
  station: (pct: number, name: string) => `${pct}% chance of rain at ${name}`,
  later: (from: string, to: string) => `From ${from} to ${to}.`,
  underWay: (to: string) => `From now until ${to}.`,
  amount: (amount: string) => `About ${amount}.`,
  noAmount: 'The amount is not known.',
  atStation: 'This is rain forecast for that spot, not a reading from the station.',
  source: 'Model guidance, not a PAGASA warning.',
};

const WORDS: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  fil: {
    city: (pct, name) => `${pct}% tsansa ng ulan sa ${name}`,
    station: (pct, name) => `${pct}% tsansa ng ulan sa ${name}`,
    later: (from, to) => `Mula ${from} hanggang ${to}.`,
    underWay: (to) => `Mula ngayon hanggang ${to}.`,
    amount: (amount) => `Humigit-kumulang ${amount}.`,
    noAmount: 'Hindi alam kung gaano karami.',
    atStation: 'Taya ito ng ulan sa lugar na iyon, hindi sukat ng istasyon.',
    source: 'Taya ng modelo, hindi babala ng PAGASA.',
  },
};

/** Slots start on the hour. Plain arithmetic, since one sweep may word 300,000 of these. */
const phHour = (ms: number): string => {
  const hour = Math.floor(((ms + PH_OFFSET_MS) % DAY_MS) / HOUR_MS);
  return `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
};

/** A rain alert says where, when and how much. */
export const rainNotice = (
  place: KeyedPlace,
  { startMs, endMs, chancePct, rainMm }: RainAlert,
  { language, rainUnit, demo, atMs, utcOffsetMin }: NoticeOptions,
): AlertNotice => {
  const words = WORDS[language];
  const isStation = place.stationId !== null;
  const title = (isStation ? words.station : words.city)(chancePct, place.name);
  const end = phHour(endMs) + zoneMark(utcOffsetMin);
  const when = startMs <= atMs ? words.underWay(end) : words.later(phHour(startMs), end);
  const howMuch =
    rainMm === null ? words.noAmount : words.amount(`${rainIn(rainUnit, rainMm)} ${rainUnit}`);
  const caveat = isStation ? `${words.atStation} ${words.source}` : words.source;
  return {
    id: noticeIdOf('rain', place.key),
    channel: 'rain',
    title: demoTitle(title, demo, language),
    body: `${when} ${howMuch} ${caveat}`,
    data: writeNoticeData('rain', place.key, {
      lat: place.lat,
      lon: place.lon,
      atMs,
      untilMs: endMs,
      demo,
    }),
  };
};
