// It takes in the outlines, so the app imports it lazily if at all.
import generated from './boundaries/outlines.generated.json' with { type: 'json' };
import type { PackedOutlines } from './boundaries/packed';

/** Every town with its bounds: west, south, east and north, in degrees. */
export const TOWN_BOXES = (generated as PackedOutlines).towns.map(
  ({ id, name, province, box, coast }) => ({ id, name, province, box, isCoastal: coast !== '[]' }),
);
