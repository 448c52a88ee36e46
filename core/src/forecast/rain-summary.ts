import type { Slot } from '../schemas/forecast';
import { DAY_MS } from '../time';
import { isWet, type RainClass, rainProspect, rainRank, slotRainClass } from './rain-class';
import { endMsOf, slotsAhead, startMsOf } from './timeline';

/** Less than this in a day prints as zero. */
const TRACE_MM = 0.05;

export interface Rain {
  prospect: 'likely' | 'possible';
  /** Null when its amount is missing. */
  rainClass: RainClass | null;
  fromMs: number;
}

export interface RainSpell extends Rain {
  kind: 'rain';
  underWay: boolean;
  /** Null when the forecast does not see it end. */
  untilMs: number | null;
  rainMm: number | null;
  /** `rainClass` is that of its peak, and is not true of most of it. */
  atTimes: boolean;
  /** When that peak comes, unless the spell opens with it. */
  peakMs: number | null;
  /** Heavier or surer rain after it, which the spell's own words would hide. */
  later: Rain | null;
}

export type RainSummary =
  | RainSpell
  /** For the next 24 hours. `trace` is a little rain, or a little chance of it. */
  | { kind: 'dry'; trace: boolean; later: Rain | null }
  /** Dry for as long as is known, which is less than 24 hours. */
  | { kind: 'dry-then-unknown'; untilMs: number }
  | { kind: 'unknown' }
  | { kind: 'run-out' };

const isLikely = (slot: Slot): boolean => rainProspect(slot) === 'likely';

const rainOf = (slot: Slot): Rain => ({
  prospect: isLikely(slot) ? 'likely' : 'possible',
  rainClass: slotRainClass(slot),
  fromMs: startMsOf(slot),
});

const leadingRun = (slots: Slot[], belongs: (slot: Slot) => boolean): Slot[] => {
  const end = slots.findIndex((slot) => !belongs(slot));
  return end < 0 ? slots : slots.slice(0, end);
};

/** Heaviness first, then how sure it is. */
const seriousness = (slot: Slot): number =>
  2 * Math.max(0, rainRank(slotRainClass(slot))) + Number(isLikely(slot));

/** The earliest of the most serious. There must be at least one. */
export const worstSlot = (slots: readonly Slot[]): Slot =>
  slots.reduce((worst, slot) => (seriousness(slot) > seriousness(worst) ? slot : worst));

const totalMm = (slots: Slot[]): number | null =>
  slots.some(({ rainMm }) => rainMm === null)
    ? null
    : slots.reduce((sum, { rainMm }) => sum + (rainMm ?? 0), 0);

/** `slots` begins with a wet one. */
const spellOf = (slots: Slot[], nowMs: number): RainSpell => {
  // A doubtful edge that leads straight into likely rain is not a spell of its own.
  const isEdge =
    slots.length > 1 &&
    !isLikely(slots[0]) &&
    isLikely(slots[1]) &&
    seriousness(slots[1]) > seriousness(slots[0]);
  const rest = isEdge ? slots.slice(1) : slots;
  const spell = leadingRun(rest, (slot) => rainProspect(slot) === rainProspect(rest[0]));
  const after = rest.slice(spell.length);
  const fromMs = startMsOf(spell[0]);
  const underWay = fromMs <= nowMs;

  const peak = spell.reduce((top, slot) => ((slot.rainMm ?? -1) > (top.rainMm ?? -1) ? slot : top));
  const { prospect, rainClass } = rainOf(peak);
  const alike = spell.filter((slot) => slotRainClass(slot) === rainClass);
  // Drizzle now must not be called torrential, nor a long wet day named after one burst.
  const namesSpell =
    2 * alike.length >= spell.length && spell.indexOf(alike[0]) <= (underWay ? 0 : 1);
  const atTimes = !namesSpell && rainClass !== 'light';

  const worst = worstSlot([
    peak,
    ...after.filter((slot) => isWet(slot) && startMsOf(slot) < nowMs + DAY_MS),
  ]);
  return {
    kind: 'rain',
    prospect,
    rainClass,
    fromMs,
    underWay,
    untilMs: after.length > 0 && rainProspect(after[0]) !== 'unknown' ? startMsOf(after[0]) : null,
    rainMm: totalMm(spell),
    atTimes,
    peakMs: atTimes && peak !== spell[0] ? startMsOf(peak) : null,
    later: worst === peak ? null : rainOf(worst),
  };
};

/** What the one plain sentence says: when rain starts or stops, how heavy it is, and how much. */
export const summariseRain = (allSlots: readonly Slot[], nowMs: number): RainSummary => {
  const slots = slotsAhead(allSlots, nowMs);
  if (slots.length === 0) return { kind: 'run-out' };

  const firstWet = slots.findIndex(isWet);
  const dry = leadingRun(slots, (slot) => rainProspect(slot) === 'dry');
  const dryUntilMs =
    dry.length > 0 && startMsOf(dry[0]) <= nowMs ? endMsOf(dry[dry.length - 1]) : null;

  if (dryUntilMs !== null && dryUntilMs >= nowMs + DAY_MS) {
    const day = dry.filter((slot) => startMsOf(slot) < nowMs + DAY_MS);
    return {
      kind: 'dry',
      trace: (totalMm(day) ?? 0) >= TRACE_MM || day.some(({ chancePct }) => (chancePct ?? 0) >= 5),
      later: firstWet < 0 ? null : rainOf(slots[firstWet]),
    };
  }
  if (firstWet >= 0 && startMsOf(slots[firstWet]) < nowMs + DAY_MS) {
    return spellOf(slots.slice(firstWet), nowMs);
  }
  return dryUntilMs === null
    ? { kind: 'unknown' }
    : { kind: 'dry-then-unknown', untilMs: dryUntilMs };
};
