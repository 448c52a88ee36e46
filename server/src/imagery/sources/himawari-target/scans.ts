import { RAPID_STEP_MIN } from '@tfm/core/layers';
import { floorTo, MINUTE_MS } from '@tfm/core/time';

import { readAskedScan } from '../../../formats/himawari/asked';
import type { Scan } from '../../../formats/himawari/scan';
import { keyStart, type Satellite } from '../himawari/requests';
import { SCAN_EVERY_MS } from '../himawari/slots';
import { dueTimes, type Timetable } from '../himawari/timetable';

export const RAPID_EVERY_MS = RAPID_STEP_MIN * MINUTE_MS;

export const TARGET_AREA: Timetable = { everyMs: RAPID_EVERY_MS, delayMs: 5 * MINUTE_MS };

/** The infrared window at 2 km, and red light at 0.5 km. */
export const BANDS = {
  rapid: { band: 13, resolution: 'R20', maxBytes: 600_000 },
  daylight: { band: 3, resolution: 'R05', maxBytes: 9_000_000 },
} as const;

export interface TargetScanId {
  view: keyof typeof BANDS;
  timeMs: number;
}

export interface TargetFile extends TargetScanId {
  bytes: Uint8Array;
}

/** A ten-minute slot has four scans of the target area, `R301` to `R304`. */
const placeInSlot = (timeMs: number): { slotMs: number; area: string } => ({
  slotMs: floorTo(timeMs, SCAN_EVERY_MS),
  area: `R30${1 + (timeMs % SCAN_EVERY_MS) / RAPID_EVERY_MS}`,
});

export const targetKey = (satellite: Satellite, { view, timeMs }: TargetScanId): string => {
  const { slotMs, area } = placeInSlot(timeMs);
  const { band, resolution } = BANDS[view];
  return `${keyStart(satellite, 'Target', slotMs, band)}_${area}_${resolution}_S0101.DAT.bz2`;
};

export const readTargetScan = ({ view, timeMs, bytes }: TargetFile): Promise<Scan> =>
  readAskedScan(bytes, { ...placeInSlot(timeMs), band: BANDS[view].band, segment: 1, segments: 1 });

export const dueScans = (nowMs: number, withinMs: number): number[] =>
  dueTimes(TARGET_AREA, nowMs, withinMs);
