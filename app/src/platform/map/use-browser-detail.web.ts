import { isWithin } from '@tfm/core/geo/position';
import { pointsPerDegree } from '@tfm/core/map/camera';
import type { DetailedLand, Label } from '@tfm/core/map/town-areas';
import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';
import { useEffect, useMemo } from 'react';

import { useMapColors } from '@/assets/map-theme';
import { useTownAreas } from '@/store/outlines';

import { landWith } from './browser-style.web';
import { landmarksAt } from './landmarks';
import type { MapMarker, MapViewport } from './shapes';

/** Further out, the bundled coast is as fine as the screen. */
const DETAIL_FROM_ZOOM = 6.5;
/** From here every town has its own name, in place of the few landmarks. */
const TOWNS_FROM_ZOOM = 8.75;
/** An area is named once it is this wide on the screen, in points. */
const LEAST_SPAN = { province: 42, town: 22 };

let built: DetailedLand | undefined;

/** Adds the finer coast, lakes and borders once the map is zoomed in. Gives the names for the view. */
export const useBrowserDetail = (
  map: MapLibreMap | null,
  viewport: MapViewport | null,
): MapMarker[] => {
  const { text, boundary } = useMapColors();
  const isClose = (viewport?.zoom ?? 0) >= DETAIL_FROM_ZOOM;
  const { areas } = useTownAreas(isClose);
  const detail = useMemo(
    () => (isClose && areas ? (built ??= areas.detailedLand()) : built),
    [isClose, areas],
  );

  useEffect(() => {
    if (!map || !detail) return;
    const sources = {
      land: landWith(detail.land.coordinates),
      'province-lines': detail.provinceLines,
      'town-lines': detail.townLines,
    };
    for (const [id, data] of Object.entries(sources))
      void map.getSource<GeoJSONSource>(id)!.setData(data);
  }, [map, detail]);

  return useMemo(() => {
    if (!viewport) return [];
    const { zoom, bounds } = viewport;
    const named = (labels: Label[], leastSpan: number, color: string): MapMarker[] =>
      labels
        .filter((each) => each.spanDeg * pointsPerDegree(zoom) >= leastSpan)
        .filter((each) => isWithin(bounds, each))
        .map(({ name, lat, lon }) => ({
          ...{ id: `name-${name}-${lat}`, form: 'name', optional: true, label: '' },
          ...{ text: name, color, lat, lon },
        }));
    if (detail && zoom >= TOWNS_FROM_ZOOM) return named(detail.towns, LEAST_SPAN.town, text);
    const provinces = named(
      isClose && detail ? detail.provinces : [],
      LEAST_SPAN.province,
      boundary,
    );
    return [...landmarksAt(zoom, text), ...provinces];
  }, [viewport, detail, isClose, text, boundary]);
};
