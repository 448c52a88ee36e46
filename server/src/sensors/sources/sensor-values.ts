/** What an instrument in the Philippines can report. Anything outside is a fault, not weather. */
const POSSIBLE = {
  /** Metres above a datum. The flood system writes 0.00 for no reading. */
  streamLevelM: [0.01, 500],
  tideLevelM: [-30, 30],
  tenMinuteRainMm: [0, 100],
  hourRainMm: [0, 300],
  /** Stations write 0 for a missing temperature or humidity. */
  tempC: [1, 45],
  humidityPct: [1, 100],
  /** At the station's own height, which reaches about 2,300 m. */
  pressureHpa: [750, 1050],
  windKph: [0, 400],
} as const;

export type Quantity = keyof typeof POSSIBLE;

const DECIMAL = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d{1,2})?$/i;

/** A plain decimal, or null. `Number` alone would read a blank as zero. */
export const decimalOf = (value: unknown): number | null => {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && DECIMAL.test(value.trim()) ? Number(value) : null;
};

export const possibleValue = (quantity: Quantity, value: unknown): number | null => {
  const number = decimalOf(value);
  const [min, max] = POSSIBLE[quantity];
  return number !== null && number >= min && number <= max ? number : null;
};

export type JsonRow = Record<string, unknown>;

/** The rows of a JSON array. `what` names the reply in the error. */
export const jsonRows = (bytes: Uint8Array, what: string): JsonRow[] => {
  let rows: unknown;
  try {
    rows = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Error(`this is not ${what}: it is not JSON`);
  }
  if (!Array.isArray(rows) || !rows.every((row) => row !== null && typeof row === 'object')) {
    throw new Error(`this is not ${what}: it is not a list of rows`);
  }
  return rows;
};

export const textOf = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
