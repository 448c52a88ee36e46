import { bearingDeg, distanceKm, type Position } from '../geo/position';
import type { TrackPoint } from '../schemas/cyclones';
import { between, centreAt, latestFix, timeOf } from './track';

interface Approach {
  /** Where the centre is from the place. */
  distanceKm: number;
  bearingDeg: number;
  /** Null where that holds now; otherwise the time of the last fix, the forecast having run out. */
  asOfMs: number | null;
  closest:
    | { kind: 'no-forecast' }
    | { kind: 'moving-away' }
    /** `still-closing`: the forecast ends before the cyclone has passed. */
    | { kind: 'passes' | 'still-closing'; timeMs: number; distanceKm: number };
}

/** A dip in distance smaller than this is lost in the rounding of the printed positions. */
const SAME_DISTANCE_KM = 5;

/** How far along a leg, from 0 to 1, it is nearest to a place. */
const nearestShare = (from: Position, to: Position, place: Position): number => {
  const squash = Math.cos((((from.lat + to.lat) / 2 + place.lat) * Math.PI) / 360);
  const [east, north] = [(to.lon - from.lon) * squash, to.lat - from.lat];
  const along = (place.lon - from.lon) * squash * east + (place.lat - from.lat) * north;
  const lengthSquared = east ** 2 + north ** 2;
  return lengthSquared === 0 ? 0 : Math.max(0, Math.min(1, along / lengthSquared));
};

/** How a cyclone stands to a place, and how near its centre comes on the forecast track from now. */
export const approachTo = (
  track: readonly TrackPoint[],
  place: Position,
  nowMs: number,
): Approach | null => {
  const ahead = track.filter((point) => point.forecast && timeOf(point) > nowMs);
  const now = ahead.length > 0 ? centreAt(track, nowMs) : null;
  if (!now) {
    const fix = latestFix(track);
    return fix
      ? {
          distanceKm: distanceKm(place, fix),
          bearingDeg: bearingDeg(place, fix),
          asOfMs: timeOf(fix),
          closest: { kind: 'no-forecast' },
        }
      : null;
  }

  const path = [
    { lat: now.lat, lon: now.lon, timeMs: nowMs },
    ...ahead.map((point) => ({ lat: point.lat, lon: point.lon, timeMs: timeOf(point) })),
  ];
  const nearest = path
    .slice(1)
    .map((to, leg) => {
      const from = path[leg];
      const share = nearestShare(from, to, place);
      return {
        timeMs: Math.round(from.timeMs + share * (to.timeMs - from.timeMs)),
        distanceKm: distanceKm(place, between(from, to, share)),
      };
    })
    .reduce((best, next) => (next.distanceKm < best.distanceKm ? next : best));

  const nowKm = distanceKm(place, now);
  const kind = nearest.timeMs === path[path.length - 1].timeMs ? 'still-closing' : 'passes';
  return {
    distanceKm: nowKm,
    bearingDeg: bearingDeg(place, now),
    asOfMs: null,
    closest:
      nowKm - nearest.distanceKm < SAME_DISTANCE_KM
        ? { kind: 'moving-away' }
        : { kind, ...nearest },
  };
};

/** Centres are printed to a tenth of a degree, about 11 km, so a finer distance would mislead. */
export const shownDistanceKm = (km: number): number => Math.max(10, Math.round(km / 10) * 10);
