import type { Category } from '@tfm/core/cyclones/category';
import type { Position } from '@tfm/core/geo/position';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { newestOf } from '@tfm/core/time';

export type BulletinKind = Cyclone['bulletinKind'];

/** One issue of a bulletin or an advisory, as one document gives it. */
export interface Bulletin extends Pick<
  Cyclone,
  | 'localName'
  | 'intlName'
  | 'category'
  | 'maxWindKph'
  | 'gustKph'
  | 'pressureHpa'
  | 'final'
  | 'headline'
  | 'location'
  | 'movement'
  | 'windRadiusKm'
  | 'forecast'
  | 'signals'
> {
  kind: BulletinKind;
  number: string;
  issuedMs: number;
  nextIssueMs: number | null;
  /** A few bulletins print no coordinates. */
  centre: (Position & { timeMs: number }) | null;
  /** The hazards and the outlook, a paragraph each. */
  prose: string[];
}

/** A row of the track file. */
export interface TrackFix extends Position {
  timeMs: number;
  category: Category | null;
}

export interface TrackedCyclone extends Pick<Bulletin, 'localName' | 'intlName'> {
  past: TrackFix[];
  forecast: TrackFix[];
}

export const newestIssueMs = (bulletins: Bulletin[]): number | null =>
  newestOf(bulletins.map(({ issuedMs }) => issuedMs));

export const MAX_PDF_BYTES = 8 * 2 ** 20;
