import { shownChancePct, WET_SLOT_MM } from '../forecast/chance';
import { SLOT_MS } from '../forecast/timeline';
import type { LeadScore, ReliabilityRow, Score } from '../schemas/score';
import { DAY_MS, floorTo, phDayStartMs, toIso } from '../time';
import { roundTo } from '../units';

export const LEAD_DAYS = [1, 3, 5] as const;
export const SCORED_DAYS = 30;

const SHOWN_CHANCES_PCT = Array.from({ length: 11 }, (_, tenths) => tenths * 10);
/** The example by which the app explains a chance. */
const QUOTED_CHANCE_PCT = 70;
const ENOUGH_CASES = 100;
/** One storm can wet a hundred stations in a slot, and is still one trial. */
const ENOUGH_DAYS = 7;

/** What was forecast for one station and slot, and what the station then measured. */
export interface ForecastCase {
  startMs: number;
  chancePct: number | null;
  rainMm: number | null;
  tempC: number | null;
  measuredRainMm: number | null;
  measuredTempC: number | null;
}

/** The slot that stands for a lead: the last of a forecast's first, third or fifth 24 hours. */
export const leadSlotStartMs = (leadDays: number, nowMs: number): number =>
  floorTo(nowMs, SLOT_MS) + leadDays * DAY_MS - SLOT_MS;

/** The start of the oldest slot that counts. */
export const scoredFromMs = (nowMs: number): number =>
  floorTo(nowMs, SLOT_MS) - SCORED_DAYS * DAY_MS;

const meanOf = (total: number, count: number, decimals: number): number | null =>
  count === 0 ? null : roundTo(total / count, decimals);

const errorTally = () => {
  let [count, total, totalSize] = [0, 0, 0];
  return {
    add: (forecast: number | null, measured: number | null): void => {
      if (forecast === null || measured === null) return;
      count += 1;
      total += forecast - measured;
      totalSize += Math.abs(forecast - measured);
    },
    result: () => ({ count, bias: meanOf(total, count, 2), error: meanOf(totalSize, count, 2) }),
  };
};

const leadScoreOf = (leadDays: number, cases: Iterable<ForecastCase>): LeadScore => {
  const [temperature, amount] = [errorTally(), errorTally()];
  const rows = SHOWN_CHANCES_PCT.map(() => ({ count: 0, wet: 0, days: new Set<number>() }));
  let [count, wet, squares] = [0, 0, 0];
  for (const { startMs, chancePct, rainMm, tempC, measuredRainMm, measuredTempC } of cases) {
    temperature.add(tempC, measuredTempC);
    amount.add(rainMm, measuredRainMm);
    if (chancePct === null || measuredRainMm === null) continue;
    const outcome = measuredRainMm >= WET_SLOT_MM ? 1 : 0;
    count += 1;
    wet += outcome;
    squares += (chancePct / 100 - outcome) ** 2;
    const row = rows[SHOWN_CHANCES_PCT.indexOf(shownChancePct(chancePct))];
    row.count += 1;
    row.wet += outcome;
    row.days.add(phDayStartMs(startMs));
  }

  // What always forecasting the sample's own frequency would have scored.
  const referenceSquares = (wet * (count - wet)) / count;
  const [temperatureErrors, amountErrors] = [temperature.result(), amount.result()];
  return {
    leadDays,
    count,
    rainedPct: meanOf(100 * wet, count, 1),
    brier: meanOf(squares, count, 4),
    brierSkill: referenceSquares > 0 ? roundTo(1 - squares / referenceSquares, 3) : null,
    reliability: rows.map((row, nth) => ({
      chancePct: SHOWN_CHANCES_PCT[nth],
      count: row.count,
      days: row.days.size,
      rainedPct: meanOf(100 * row.wet, row.count, 1),
    })),
    temperature: {
      count: temperatureErrors.count,
      biasC: temperatureErrors.bias,
      errorC: temperatureErrors.error,
    },
    amount: { count: amountErrors.count, biasMm: amountErrors.bias, errorMm: amountErrors.error },
  };
};

/** Chosen by the chance alone, never by how well it came out. */
const headlineOf = (rows: readonly ReliabilityRow[]): ReliabilityRow | null => {
  const gapOf = ({ chancePct }: ReliabilityRow): number => Math.abs(chancePct - QUOTED_CHANCE_PCT);
  const enough = rows.filter(({ count, days }) => count >= ENOUGH_CASES && days >= ENOUGH_DAYS);
  return enough.sort((a, b) => gapOf(a) - gapOf(b))[0] ?? null;
};

/** `casesOf` gives one lead's cases from a time on. A figure that lacks either side is left out. */
export const scoreOf = (
  casesOf: (leadDays: number, fromMs: number) => Iterable<ForecastCase>,
  nowMs: number,
): Score => {
  const fromMs = scoredFromMs(nowMs);
  const leads = LEAD_DAYS.map((leadDays) => leadScoreOf(leadDays, casesOf(leadDays, fromMs)));
  return {
    from: toIso(fromMs),
    to: toIso(floorTo(nowMs, SLOT_MS)),
    leads,
    headline: headlineOf(leads[0].reliability),
  };
};
