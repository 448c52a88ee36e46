export interface ChartRange {
  min: number;
  max: number;
}

const ROUND_TOPS = [1, 2, 3, 4, 6, 8, 10];

/** From zero to a round top that halves neatly. `leastTop` keeps drizzle from looking like a flood. */
export const amountRange = (values: readonly number[], leastTop: number): ChartRange => {
  const highest = Math.max(leastTop, ...values);
  const power = 10 ** Math.floor(Math.log10(highest));
  const top = ROUND_TOPS.find((round) => round * power >= highest) ?? 10;
  return { min: 0, max: Number((top * power).toPrecision(2)) };
};

/** Even degrees a little beyond the values, so that the middle is a whole degree too. */
export const temperatureRange = (values: readonly number[]): ChartRange => ({
  min: 2 * Math.floor((Math.min(...values) - 0.5) / 2),
  max: 2 * Math.ceil((Math.max(...values) + 0.5) / 2),
});
