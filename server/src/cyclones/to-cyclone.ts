import { trackErrorKm } from '@tfm/core/cyclones/cone';
import { latestFix } from '@tfm/core/cyclones/track';
import { isInsidePar } from '@tfm/core/geo/par';
import type { Cyclone, ForecastRow, TrackPoint } from '@tfm/core/schemas/cyclones';
import { HOUR_MS, toIso } from '@tfm/core/time';

import type { Bulletin, TrackedCyclone, TrackFix } from './bulletin';
import { newsIdOf } from './news';
import { bulletinsOf, type CycloneRecord, isSameCyclone, latestOf, namesOf } from './record';

/** The file's fixes differ a little from the bulletins' centres, so mixing them would zigzag. */
const FILLS_GAPS_OVER_MS = 3 * HOUR_MS;

const pastTrack = (bulletins: Bulletin[], filed: TrackFix[]): TrackPoint[] => {
  const centres = bulletins.flatMap(({ centre, category, maxWindKph }) =>
    centre ? { ...centre, category, windKph: maxWindKph } : [],
  );
  const fillers = filed.filter(
    ({ timeMs }) =>
      timeMs < bulletins[bulletins.length - 1].issuedMs &&
      centres.every((centre) => Math.abs(centre.timeMs - timeMs) >= FILLS_GAPS_OVER_MS),
  );
  const fixes = [...fillers.map((fix) => ({ ...fix, windKph: null })), ...centres];
  return [...new Map(fixes.map((fix) => [fix.timeMs, fix])).values()]
    .sort((a, b) => a.timeMs - b.timeMs)
    .map(({ timeMs, lat, lon, category, windKph }) => ({
      time: toIso(timeMs),
      lat,
      lon,
      forecast: false,
      category,
      windKph,
    }));
};

/** Where only the page was read, the track file supplies coordinates, if it is of the same issue. */
const placedForecast = (
  { forecast, issuedMs }: Bulletin,
  filed?: TrackedCyclone,
): ForecastRow[] => {
  const current = filed?.past.some(({ timeMs }) => Math.abs(issuedMs - timeMs) <= 3 * HOUR_MS);
  return forecast.map((row) => {
    const fix = filed?.forecast.find(({ timeMs }) => timeMs === Date.parse(row.time));
    return row.lat === null && current && fix
      ? { ...row, lat: fix.lat, lon: fix.lon, category: row.category ?? fix.category }
      : row;
  });
};

/** A storm as its newest bulletin has it, with the history of all the earlier ones. */
export const toCyclone = (
  cyclone: CycloneRecord,
  trackFile: readonly TrackedCyclone[] = [],
): Cyclone => {
  const latest = latestOf(cyclone);
  const filed = trackFile.filter((tracked) => {
    const last = tracked.past[tracked.past.length - 1];
    return isSameCyclone(cyclone, tracked, last.timeMs, last);
  });
  const past = pastTrack(
    bulletinsOf(cyclone),
    filed.flatMap((tracked) => tracked.past),
  );
  const forecast = placedForecast(latest, filed.at(-1));
  const ahead = forecast.flatMap(({ time, lat, lon, category, windKph }) =>
    lat === null || lon === null ? [] : { time, lat, lon, forecast: true, category, windKph },
  );
  const centre = latest.centre ?? latestFix(past);
  const names = namesOf(cyclone);

  return {
    id: cyclone.id,
    localName: names.localName,
    intlName: names.intlName ?? filed.at(-1)?.intlName ?? null,
    category: latest.category,
    maxWindKph: latest.maxWindKph,
    insidePar: centre
      ? isInsidePar(centre)
      : latest.kind === 'bulletin' && !/outside/i.test(latest.location ?? ''),
    track: [...past, ...ahead],
    gustKph: latest.gustKph,
    pressureHpa: latest.pressureHpa,
    bulletinKind: latest.kind,
    bulletinNumber: latest.number,
    final: latest.final,
    issuedAt: toIso(latest.issuedMs),
    nextIssueAt: latest.nextIssueMs === null ? null : toIso(latest.nextIssueMs),
    headline: latest.headline,
    location: latest.location,
    movement: latest.movement,
    windRadiusKm: latest.windRadiusKm,
    forecast: forecast.map((row) => ({ ...row, radiusKm: trackErrorKm(row.leadH) })),
    signals: latest.signals,
    newsId: newsIdOf(cyclone.id, latest),
  };
};
