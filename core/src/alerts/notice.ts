import type { Position } from '../geo/position';
import type { Language, Settings } from '../settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, PH_OFFSET_MS } from '../time';
import { rainIn } from '../units';
import type { AlertChannel, AlertKind } from './kinds';
import type { KeyedPlace } from './last-alerts';
import type { RainAlert } from './rain-alert';

/** One notification, the same whether the server or the phone raises it. */
export interface AlertNotice {
  /** A push and the phone's own alert share it, so the system shows one of them. */
  id: string;
  channel: AlertChannel;
  title: string;
  body: string;
  /** Text only, which is all that the notification systems carry. See `readNoticeData`. */
  data: Record<'key' | 'lat' | 'lon' | 'atMs' | 'untilMs' | 'demo', string> & {
    kind: AlertKind;
    sensorId?: string;
  };
}

export interface NoticeOptions {
  language: Language;
  rainUnit: Settings['rainUnit'];
  demo: boolean;
  /** When it will be shown. */
  atMs: number;
  utcOffsetMin: number;
}

const ENGLISH = {
  demo: 'Demo data',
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
    demo: 'Demo data',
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

/** Times are Philippine, and say so to a device that is abroad. */
export const zoneMark = (utcOffsetMin: number): string =>
  utcOffsetMin * MINUTE_MS === PH_OFFSET_MS ? '' : ' PHT';

export const demoTitle = (title: string, demo: boolean, language: Language): string =>
  demo ? `${WORDS[language].demo}: ${title}` : title;

/** Plain ASCII, within the 64 bytes that Apple's gateway allows. */
export const noticeIdOf = (kind: AlertKind, key: string): string =>
  `${kind}-${key.replace(/[^\w.-]/g, '_').slice(kind.length - 60)}`;

/** A rain alert says where, when and how much. */
export const wordNotice = (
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
    data: {
      kind: 'rain',
      key: place.key,
      lat: `${place.lat}`,
      lon: `${place.lon}`,
      atMs: `${atMs}`,
      untilMs: `${endMs}`,
      demo: `${demo}`,
    },
  };
};

export interface NoticeData extends Position {
  isRain: boolean;
  key: string;
  atMs: number;
  /** When what it tells of is over. */
  untilMs: number;
  demo: boolean;
  /** The gauge that a tap opens, in place of the town. */
  sensorId?: string;
}

/** Reads back the `data` of a notification; null if it is not an alert's. */
export const readNoticeData = (data: unknown): NoticeData | null => {
  // Notices that 0.1.0 left waiting have no kind and no end.
  const { kind = 'rain', key, demo, sensorId, ...texts } = (data ?? {}) as Record<string, unknown>;
  const [lat, lon, atMs] = [texts.lat, texts.lon, texts.atMs].map((text) => parseFloat(`${text}`));
  if (typeof key !== 'string' || ![lat, lon, atMs].every(Number.isFinite)) return null;
  return {
    ...{ isRain: kind === 'rain', key, lat, lon, atMs, demo: demo === 'true' },
    untilMs: Number(texts.untilMs ?? atMs + DAY_MS / 2),
    ...(typeof sensorId === 'string' && { sensorId }),
  };
};
