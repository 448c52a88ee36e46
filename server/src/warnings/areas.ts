import { nameKey } from '@tfm/core/places/names';
import type { Hazard, HazardArea, HazardGeometry } from '@tfm/core/schemas/hazards';
import { MINUTE_MS, toIso } from '@tfm/core/time';
import { type Office, warningsSourceId } from '@tfm/core/warnings/offices';
import { FLOOD_ADVISORIES } from '@tfm/core/warnings/products';

import { locateAdvised, type Located, locateWarned } from './locate';
import type { FloodAdvisory, Ring } from './sources/flood-advisories/read';
import type { RainfallWarning } from './sources/rainfall-warnings/read';

const CLOCK_DRIFT_MS = MINUTE_MS;

type Terms = Pick<HazardArea, 'level' | 'sourceId'> & {
  messageId: string;
  namesLandslides: boolean;
  fromMs: number;
  toMs: number;
};

const placeKey = ({ townId, province, name, scope }: Located): string =>
  townId ?? nameKey(scope === 'province' ? name : `${province ?? ''} ${name}`);

/** One entry for each place and hazard. Of a place named twice, the first is kept. */
const entriesFor = (places: Located[], terms: Terms): HazardArea[] => {
  const { messageId, level, sourceId } = terms;
  const hazards: Hazard[] = terms.namesLandslides ? ['flood', 'landslide'] : ['flood'];
  const [validFrom, validTo] = [toIso(terms.fromMs), toIso(terms.toMs)];
  const seen = new Set<string>();
  return places.flatMap((place) => {
    const key = placeKey(place);
    if (seen.has(key)) return [];
    seen.add(key);
    return hazards.map((hazard) => ({
      id: `${messageId}-${hazard}-${key}`,
      ...place,
      hazard,
      level,
      validFrom,
      validTo,
      sourceId,
    }));
  });
};

const outlineOf = (rings: Ring[]): HazardGeometry =>
  rings.length === 1
    ? { type: 'Polygon', coordinates: rings }
    : { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) };

/** Each region's last word: issued, not referred to since, and its newest in case a link is lost. */
export const latestAdvisories = (
  held: readonly FloodAdvisory[],
  nowMs: number,
): FloodAdvisory[] => {
  const issued = held.filter(
    ({ isActual, sentMs }) => isActual && sentMs <= nowMs + CLOCK_DRIFT_MS,
  );
  return issued.filter(
    ({ id, region, sentMs }) =>
      !issued.some(
        (other) =>
          (other.id !== id && other.references.includes(id)) ||
          (region !== null && other.region === region && other.sentMs > sentMs),
      ),
  );
};

export const areasOfAdvisory = (advisory: FloodAdvisory): HazardArea[] => {
  const { id, level, isActual, namesLandslides, sentMs, expiresMs } = advisory;
  if (!level || !isActual) return [];
  const parts = advisory.areas.flatMap(({ name, code, rings }) =>
    locateAdvised(name, code).map((place) => ({ place, key: placeKey(place), rings })),
  );
  const drawn = parts.map(({ place, key }) => {
    const rings = parts.flatMap((part) => (part.key === key ? part.rings : []));
    return rings.length > 0 ? { ...place, geometry: outlineOf(rings) } : place;
  });
  return entriesFor([...drawn, ...advisory.namesInText.flatMap((name) => locateAdvised(name))], {
    messageId: `gfa-${id}`,
    sourceId: FLOOD_ADVISORIES,
    level,
    namesLandslides,
    fromMs: sentMs,
    toMs: expiresMs,
  });
};

export const areasOfWarning = (warning: RainfallWarning, office: Office): HazardArea[] =>
  warning.levels.flatMap(({ level, namesLandslides, places }, index) =>
    entriesFor(
      places.flatMap((place) => locateWarned(place, office)),
      {
        messageId: `${office}-${warning.issuedMs / 1000}-${index}`,
        sourceId: warningsSourceId(office),
        level,
        namesLandslides,
        fromMs: warning.issuedMs,
        toMs: warning.untilMs,
      },
    ),
  );
