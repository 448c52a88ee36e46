import { type Speaker, unbroken } from '../format';
import { DAY_MS, phDate } from '../time';
import { FORECAST_WORDS } from './words';

/** `2 PM today`, `2 AM tomorrow`, `8 AM on Thursday` */
export const hourAndDay = (ms: number, { language, format, nowMs }: Speaker): string => {
  const words = FORECAST_WORDS[language];
  const hour = unbroken(format.hour(ms));
  if (phDate(ms) === phDate(nowMs)) return words.today(hour);
  if (phDate(ms) === phDate(nowMs + DAY_MS)) return words.tomorrow(hour);
  return words.onWeekday(hour, format.weekday(ms));
};

/** For where no other day has been named, so that today goes without saying. */
export const hourAndOtherDay = (ms: number, speaker: Speaker): string =>
  phDate(ms) === phDate(speaker.nowMs)
    ? unbroken(speaker.format.hour(ms))
    : hourAndDay(ms, speaker);

/** `now until 8 PM`, `from 5 AM to 8 AM tomorrow`. An end of null is left open. */
export const spanWords = (
  { fromMs, untilMs }: { fromMs: number; untilMs: number | null },
  speaker: Speaker,
  timeWords = hourAndOtherDay,
): string => {
  const words = FORECAST_WORDS[speaker.language];
  const underWay = fromMs <= speaker.nowMs;
  if (untilMs === null) return underWay ? words.now : words.from(timeWords(fromMs, speaker));
  const until = timeWords(untilMs, speaker);
  if (underWay) return words.nowUntil(until);
  const withinOneDay = phDate(fromMs) === phDate(untilMs);
  return words.between(
    withinOneDay ? unbroken(speaker.format.hour(fromMs)) : hourAndDay(fromMs, speaker),
    until,
  );
};
