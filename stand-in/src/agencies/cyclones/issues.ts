import { type Category, categoryOfWind } from '@tfm/core/cyclones/category';
import { isInsidePar } from '@tfm/core/geo/par';
import { bearingDeg, distanceKm, type Position } from '@tfm/core/geo/position';
import { floorTo, HOUR_MS } from '@tfm/core/time';
import { roundTo } from '@tfm/core/units';

import { type Cyclone, cycloneAt, type World } from '../../world';
import { compassWords, describePlace } from './places';
import { type Signal, SIGNAL_HOURS, signalsFor } from './signals';

export const ISSUE_GAP_MS = 6 * HOUR_MS;
/** Issues come at 05, 11, 17 and 23 h Philippine time. */
const ISSUE_OFFSET_MS = 3 * HOUR_MS;
const LEADS_H = [12, 24, 36, 48, 60, 72, 96, 120];
const HOURS_AHEAD = Array.from({ length: 36 }, (_, step) => 2 * step);

export interface Fix extends Position {
  timeMs: number;
  windKph: number;
  category: Category;
  place: string;
}

/** What one bulletin or advisory says. The page, the PDF and the track file are written from it. */
export interface Issue {
  kind: 'bulletin' | 'advisory';
  number: string;
  final: boolean;
  localName: string | null;
  intlName: string | null;
  issuedMs: number;
  centre: Fix;
  gustKph: number;
  pressureHpa: number;
  windRadiusKm: number;
  movement: string;
  forecast: (Fix & { leadH: number })[];
  signals: Signal[];
  /** The centre every two hours, for three days from the issue. */
  ahead: (Position & { timeMs: number })[];
}

const toFive = (value: number): number => Math.round(value / 5) * 5;

export const fixAt = (world: World, cyclone: Cyclone, timeMs: number): Fix | null => {
  const state = cycloneAt(world, cyclone, timeMs);
  if (!state) return null;
  const position = { lat: roundTo(state.lat, 1), lon: roundTo(state.lon, 1) };
  const windKph = toFive(state.windKph);
  const category = categoryOfWind(windKph);
  return { ...position, timeMs, windKph, category, place: describePlace(position) };
};

const movementOf = (centre: Fix, later: Fix | undefined): string => {
  if (!later) return 'Almost stationary';
  const speedKph = distanceKm(centre, later) / ((later.timeMs - centre.timeMs) / HOUR_MS);
  const [first, ...rest] = compassWords(bearingDeg(centre, later)).split(' ');
  const heading = [first, ...rest.map((word) => word.toLowerCase())].join(' ');
  return `${heading}ward ${speedKph < 8 ? 'slowly' : `at ${toFive(speedKph)} km/h`}`;
};

/** Advisories until the storm enters the PAR, then bulletins until it leaves or dies. */
export const issuesOf = (world: World, cyclone: Cyclone): Issue[] => {
  const bornMs = world.startMs + cyclone.path[0].hour * HOUR_MS;
  const issues: Issue[] = [];
  const counts = { bulletin: 0, advisory: 0 };
  let issuedMs = floorTo(bornMs - ISSUE_OFFSET_MS + HOUR_MS, ISSUE_GAP_MS) + ISSUE_OFFSET_MS;
  while (!issues.at(-1)?.final) {
    issuedMs += ISSUE_GAP_MS;
    const centre = fixAt(world, cyclone, issuedMs - HOUR_MS);
    if (!centre) break;
    const inside = cyclone.localName !== null && isInsidePar(centre);
    const kind = inside || counts.bulletin > 0 ? 'bulletin' : 'advisory';
    const final =
      (kind === 'bulletin' && !inside) || !cycloneAt(world, cyclone, centre.timeMs + ISSUE_GAP_MS);
    const forecast = LEADS_H.flatMap((leadH) => {
      const fix = fixAt(world, cyclone, issuedMs + (leadH - 3) * HOUR_MS);
      return fix ? [{ ...fix, leadH }] : [];
    });
    const fromMs = issuedMs;
    const after = (hours: number) => cycloneAt(world, cyclone, fromMs + hours * HOUR_MS);
    const ahead = HOURS_AHEAD.flatMap((hours) => {
      const state = after(hours);
      return state ? { ...state, timeMs: fromMs + hours * HOUR_MS } : [];
    });
    counts[kind] += 1;
    issues.push({
      kind,
      number: `${counts[kind]}${final ? 'F' : ''}`,
      final,
      localName: kind === 'bulletin' ? cyclone.localName : null,
      intlName: cyclone.intlName,
      issuedMs,
      centre,
      gustKph: toFive(centre.windKph * 1.23),
      pressureHpa: toFive(1022 - centre.windKph * 0.46),
      windRadiusKm: 10 * Math.round(18 + centre.windKph / 5),
      movement: movementOf(centre, forecast[0]),
      forecast,
      signals: kind === 'bulletin' && !final ? signalsFor(SIGNAL_HOURS.map(after)) : [],
      ahead,
    });
  }
  return issues;
};
