import { columnLon, pixelAt, rowLat } from '@tfm/core/geo/mercator';
import { distanceKm, type Position } from '@tfm/core/geo/position';
import type { Frame } from '@tfm/core/schemas/layers';
import { decodePalettePng } from '@tfm/server/formats/palette-png';

import type { Stack } from './stack';

/** A served frame, as palette indices placed by the bounds that were served with it. */
export const fetchPicture = async (stack: Stack, { url, bounds }: Frame) => {
  const png = Buffer.from(await (await stack.get(url)).arrayBuffer());
  const grid = { ...decodePalettePng(png), bounds };
  const placeOf = (at: number): Position => ({
    lat: rowLat(grid, Math.floor(at / grid.width)),
    lon: columnLon(grid, at % grid.width),
  });
  const placesWhere = (matches: (index: number) => boolean) =>
    [...grid.indices.keys()].filter((at) => matches(grid.indices[at])).map(placeOf);
  const indexAt = (position: Position) => {
    const { x, y } = pixelAt(grid, position);
    return grid.indices[y * grid.width + x];
  };

  /** The middle of the warmest class within 60 km of a place. */
  const eyeNear = (guess: Position): Position => {
    const near = placesWhere(Boolean).filter(
      (place) => Math.abs(place.lat - guess.lat) < 1 && distanceKm(place, guess) < 60,
    );
    const warmest = Math.max(...near.map(indexAt));
    const eye = near.filter((place) => indexAt(place) === warmest);
    const mean = (key: keyof Position) => eye.reduce((sum, p) => sum + p[key], 0) / eye.length;
    return { lat: mean('lat'), lon: mean('lon') };
  };
  return { ...grid, png, indexAt, placesWhere, eyeNear };
};

export const newestPicture = async (stack: Stack, layerId: string) =>
  fetchPicture(stack, (await stack.json(`/layers/${layerId}/frames?limit=1`))[0]);
