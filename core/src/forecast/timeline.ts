import type { CityOutlook, Day, Forecast, Slot } from '../schemas/forecast';
import { DAY_MS, HOUR_MS, phDate } from '../time';
import { soundRainMm } from './rain-class';

export const SLOT_MS = 3 * HOUR_MS;
export const SLOTS_A_DAY = DAY_MS / SLOT_MS;

/** PAGASA's outlook day runs from 8 AM to 8 AM. */
const OUTLOOK_DAY_OFFSET_MS = 8 * HOUR_MS;

export const startMsOf = (slot: Slot): number => Date.parse(slot.start);
export const endMsOf = (slot: Slot): number => Date.parse(slot.end);
export const midnightMsOf = (date: string): number => Date.parse(`${date}T00:00:00+08:00`);

/** What is left of a forecast, however old its copy: the slot in progress leads. */
export const slotsAhead = (slots: readonly Slot[], nowMs: number): Slot[] =>
  slots
    .filter((slot) => endMsOf(slot) > nowMs)
    .map((slot) => ({ ...slot, rainMm: soundRainMm(slot.rainMm) }));

export const leadingRun = (slots: readonly Slot[], belongs: (slot: Slot) => boolean): Slot[] => {
  const end = slots.findIndex((slot) => !belongs(slot));
  return slots.slice(0, end < 0 ? undefined : end);
};

export interface DayAhead extends Day {
  midnightMs: number;
  /** Those that start in the day and have not ended. Today's also has the one in progress. */
  slots: Slot[];
}

/** Today, on the Philippine calendar, and the days after it. */
export const daysAhead = (
  { days, slots }: Pick<Forecast, 'days' | 'slots'>,
  nowMs: number,
): DayAhead[] => {
  const ahead = slotsAhead(slots, nowMs);
  return days
    .map((day) => ({
      ...day,
      rainMm: soundRainMm(day.rainMm),
      midnightMs: midnightMsOf(day.date),
      slots: ahead.filter((slot) => phDate(Math.max(startMsOf(slot), nowMs)) === day.date),
    }))
    .filter((day) => day.slots.length > 0);
};

/** The day's eight slots in their places, with null for one that is past or beyond the forecast. */
export const slotsByPlace = ({ midnightMs, slots }: DayAhead): (Slot | null)[] =>
  Array.from(
    { length: SLOTS_A_DAY },
    (_, place) =>
      slots.find((slot) => Math.floor((startMsOf(slot) - midnightMs) / SLOT_MS) === place) ?? null,
  );

export const outlookDaysAhead = ({ days }: CityOutlook, nowMs: number): CityOutlook['days'] =>
  days.filter(({ date }) => date >= phDate(nowMs - OUTLOOK_DAY_OFFSET_MS));
