import type { Position } from '@tfm/core/geo/position';

export interface Location {
  /** Asks for permission if it has to, then for one exact position. It never rejects. */
  read(): Promise<Position | 'denied' | 'unavailable'>;
  /** Opens the page on which a refusal can be taken back; null where the app cannot. */
  openSettings: (() => void) | null;
}

export const LOCATION_TIMING = { timeout: 20_000, maximumAge: 300_000 };
