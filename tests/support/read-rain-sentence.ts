import type { Slot } from '@tfm/core/schemas/forecast';
import { DAY_MS, HOUR_MS, phDayStartMs } from '@tfm/core/time';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const TIME = String.raw`\d+ [AP]M(?: today| tomorrow| on \w+)?`;
const SPELL = new RegExp(
  String.raw`(likely|possible)(?: again)?( on and off| at other times)?(?: now| from (${TIME}))?(?: (?:to|until) (${TIME}))?(?:, about ([\d.]+) mm)?`,
  'g',
);

const timeOf = (words: string, nowMs: number, dayWords = words): number => {
  const [hour, half] = words.split(' ');
  const weekday = WEEKDAYS.findIndex((name) => dayWords.endsWith(name));
  const today = new Date(nowMs + 8 * HOUR_MS).getUTCDay();
  const days = weekday >= 0 ? (weekday - today + 7) % 7 : Number(dayWords.endsWith('tomorrow'));
  const hours = (Number(hour) % 12) + (half === 'PM' ? 12 : 0);
  return phDayStartMs(nowMs) + days * DAY_MS + hours * HOUR_MS;
};

/** The spells that a person would take from the English words. */
const spellsIn = (sentence: string, nowMs: number) =>
  [...sentence.replaceAll('\u00A0', ' ').matchAll(SPELL)].map(
    ([, prospect, broken, from, until, mm]) => ({
      prospect,
      broken: Boolean(broken),
      fromMs: from ? timeOf(from, nowMs, from.endsWith('M') ? (until ?? from) : from) : nowMs,
      untilMs: until ? timeOf(until, nowMs) : Infinity,
      mm: mm ? Number(mm) : null,
    }),
  );

/** The rule that docs/forecasts.md states, written apart from the code that follows it. */
const prospectOf = ({ rainMm, chancePct }: Slot) => {
  const mm = rainMm !== null && rainMm >= 0 ? rainMm : null;
  if (chancePct === null ? (mm ?? 0) >= 1 : chancePct >= 55) return 'likely';
  if ((chancePct ?? 0) >= 25 || (mm ?? 0) >= 0.5) return 'possible';
  return mm === null ? 'unknown' : 'dry';
};

/** Reads an English rain sentence back against its slots, and lists where it would mislead. */
export const faultsOfSentence = (sentence: string, slots: Slot[], nowMs: number): string[] => {
  const spells = spellsIn(sentence, nowMs);
  const ahead = slots
    .map((slot) => ({ ...slot, prospect: prospectOf(slot), endMs: Date.parse(slot.end) }))
    .filter(({ endMs }) => endMs > nowMs);
  const holds = (spell: (typeof spells)[number], { endMs }: (typeof ahead)[number]) =>
    endMs > spell.fromMs && endMs <= spell.untilMs;
  const faults: string[] = [];

  for (const slot of ahead) {
    const soon = Date.parse(slot.start) < nowMs + DAY_MS;
    const around = spells.filter((spell) => holds(spell, slot));
    const wet = slot.prospect === 'likely' || slot.prospect === 'possible';
    if (soon && wet && !around.some(({ prospect }) => prospect === slot.prospect)) {
      faults.push(`${slot.prospect} rain at ${slot.start} is not told`);
    }
    if (soon && slot.prospect === 'unknown' && !sentence.includes('not known')) {
      faults.push(`${slot.start} is not known, and passes for dry`);
    }
    const afterAnEnd = spells.some(({ untilMs }) => untilMs === Date.parse(slot.start));
    if (afterAnEnd && around.length === 0 && slot.prospect !== 'dry') {
      faults.push(`rain is said to stop at ${slot.start}, which is not dry`);
    }
    const firm = around.filter(({ broken, untilMs }) => !broken && untilMs < Infinity);
    if (firm.some(({ prospect }) => prospect !== slot.prospect)) {
      faults.push(`${slot.start} is ${slot.prospect}, and is told as something else`);
    }
  }
  for (const spell of spells) {
    const own = ahead.filter((slot) => holds(spell, slot) && slot.prospect === spell.prospect);
    const totalMm = own.reduce((sum, { rainMm }) => sum + (rainMm ?? 0), 0);
    if (spell.mm !== null && Math.abs(spell.mm - totalMm) > 0.501) {
      faults.push(`${spell.mm} mm is told of ${totalMm} mm`);
    }
  }
  return faults;
};
