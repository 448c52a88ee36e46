import { type Bounds, boundsAround, boundsOf, type Position } from '../geo/position';
import type { HazardArea, HazardGeometry } from '../schemas/hazards';

/** How much of the map a place takes when it is only a point. */
const REACH_KM = { town: 15, province: 60 };

const positionOf = ([lon, lat]: [number, number]): Position => ({ lat, lon });

export const pointOf = (geometry: HazardGeometry | null): Position | null =>
  geometry?.type === 'Point' ? positionOf(geometry.coordinates) : null;

export const outlinesOf = (geometry: HazardGeometry | null): Position[][] => {
  if (!geometry || geometry.type === 'Point') return [];
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map(([outer]) => outer.map(positionOf));
};

/** The bounds that show these areas; null if none of them could be placed. */
export const boundsOfAreas = (areas: readonly HazardArea[]): Bounds | null => {
  const positions = areas.flatMap(({ geometry, scope }): Position[] => {
    const point = pointOf(geometry);
    if (!point) return outlinesOf(geometry).flat();
    const bounds = boundsAround(point, scope === 'town' ? REACH_KM.town : REACH_KM.province);
    return [
      { lat: bounds.north, lon: bounds.east },
      { lat: bounds.south, lon: bounds.west },
    ];
  });
  return positions.length > 0 ? boundsOf(positions) : null;
};
