/** A line of a GRIB file's `.idx`, which says where each message lies. */
export interface InventoryEntry {
  /** The run, as `YYYYMMDDHH`. */
  run: string;
  /** Variable, level and time: `APCP:surface:6-9 hour acc fcst`. */
  name: string;
  /** Inclusive. The file's last message has no known end. */
  range: { first: number; last?: number };
}

const LINE = /^[\d.]+:(\d{1,12}):d=(\d{10}):([^:]+:[^:]+:[^:]+):/;

export const readInventory = (bytes: Buffer): InventoryEntry[] => {
  const lines = bytes.toString().trim().split('\n');
  const entries = lines.map((line, index): InventoryEntry => {
    const [, offset, run, name] = LINE.exec(line) ?? [];
    if (!name) throw new Error(`not a GRIB index: line ${index + 1} cannot be read`);
    return { run, name, range: { first: Number(offset) } };
  });
  // Fields of one message share an offset, and so share an end.
  for (let index = entries.length - 2; index >= 0; index -= 1) {
    const [{ range }, { range: next }] = [entries[index], entries[index + 1]];
    if (next.first < range.first) throw new Error('not a GRIB index: its offsets run backwards');
    range.last = next.first === range.first ? next.last : next.first - 1;
  }
  return entries;
};
