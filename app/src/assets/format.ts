import type { Settings } from '@tfm/core/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, phDate, phTime } from '@tfm/core/time';
import { rainIn, temperatureIn, windIn } from '@tfm/core/units';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/store/settings';

export const DASH = '–';

/** Keeps a figure and its unit on one line. */
export const unbroken = (text: string): string => text.replace(/ /g, '\u00A0');

type Units = Pick<Settings, 'temperatureUnit' | 'windUnit' | 'rainUnit'>;
type Measure = number | null | undefined;

/** Times are Philippine, figures are in the user's units, and a missing figure is a dash. */
export interface Format {
  /** `2:10 PM` */
  time(ms: number): string;
  /** `2 PM` */
  hour(ms: number): string;
  /** `Wednesday` */
  weekday(ms: number): string;
  /** `Wed` */
  shortWeekday(ms: number): string;
  /** `6 Jan` */
  date(ms: number): string;
  /** `6 January` */
  longDate(ms: number): string;
  /** `Wed 2:10 PM` */
  dayTime(ms: number): string;
  /** `Wed 6 Jan 2027, 2:10 PM PHT` */
  full(ms: number): string;
  /** `2:10 PM` today, else `5 Jan, 2:10 PM` */
  when(ms: number, nowMs: number): string;
  /** `12 min ago` */
  age(ageMs: number): string;
  /** `27°` */
  temperature(tempC: Measure): string;
  /** `45 km/h` */
  wind(windKph: Measure): string;
  /** `0.9 mm` */
  rain(rainMm: Measure): string;
  /** `80%` */
  percent(pct: Measure): string;
}

const orDash =
  (write: (value: number) => string) =>
  (value: Measure): string =>
    value === null || value === undefined ? DASH : write(value);

export const createFormat = (
  t: TFunction,
  { temperatureUnit, windUnit, rainUnit }: Units,
): Format => {
  const weekdays = t('weekdays').split(' ');
  const months = t('months').split(' ');
  const time = (ms: number): string => phTime(ms).format('h:mm A');
  const weekday = (ms: number): string => weekdays[phTime(ms).day()];
  const shortWeekday = (ms: number): string => weekday(ms).slice(0, 3);
  const month = (ms: number): string => months[phTime(ms).month()];
  const date = (ms: number): string => `${phTime(ms).date()} ${month(ms).slice(0, 3)}`;
  return {
    time,
    weekday,
    shortWeekday,
    date,
    hour: (ms) => phTime(ms).format('h A'),
    longDate: (ms) => `${phTime(ms).date()} ${month(ms)}`,
    dayTime: (ms) => `${shortWeekday(ms)} ${time(ms)}`,
    full: (ms) => `${shortWeekday(ms)} ${date(ms)} ${phTime(ms).year()}, ${time(ms)} PHT`,
    when: (ms, nowMs) => (phDate(ms) === phDate(nowMs) ? time(ms) : `${date(ms)}, ${time(ms)}`),
    age: (ageMs) => {
      if (ageMs < MINUTE_MS) return t('age.now');
      if (ageMs < 2 * HOUR_MS) return t('age.minutes', { amount: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < 2 * DAY_MS) return t('age.hours', { amount: Math.floor(ageMs / HOUR_MS) });
      return t('age.days', { amount: Math.floor(ageMs / DAY_MS) });
    },
    temperature: orDash((tempC) => `${temperatureIn(temperatureUnit, tempC)}°`),
    wind: orDash((windKph) => `${windIn(windUnit, windKph)} ${t(`unit.${windUnit}`)}`),
    rain: orDash((rainMm) => `${rainIn(rainUnit, rainMm)} ${t(`unit.${rainUnit}`)}`),
    percent: orDash((pct) => `${Math.round(pct)}%`),
  };
};

export const useFormat = (): Format => {
  const { t } = useTranslation();
  const temperatureUnit = useSetting('temperatureUnit');
  const windUnit = useSetting('windUnit');
  const rainUnit = useSetting('rainUnit');
  return useMemo(
    () => createFormat(t, { temperatureUnit, windUnit, rainUnit }),
    [t, temperatureUnit, windUnit, rainUnit],
  );
};
