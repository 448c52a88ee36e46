import { type Category, CATEGORY_COLORS, CATEGORY_NAMES } from '@tfm/core/cyclones/category';
import { centreAt, latestFix, stretchesOf, timeOf } from '@tfm/core/cyclones/track';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';
import { useMapColors } from '@/assets/map-theme';
import type { MapLine, MapMarker, MapShapes } from '@/platform/map/shapes';
import { useNowMs } from '@/store/clock';

import { useCycloneWords } from './use-cyclone-words';

const colorOf = (category: Category | null): string => CATEGORY_COLORS[category ?? 'LPA'];

type ShapesAt = (frameTimeMs: number | null) => Pick<MapShapes, 'lines' | 'markers'>;

/**
 * Cyclones' tracks, with each centre at the time of the picture on screen, or with none, now.
 * Without `onPress` it is for a close-up, where the cyclone needs no name beside it.
 */
export const useCycloneShapes = (
  cyclones: readonly Cyclone[],
  onPress?: (cyclone: Cyclone) => void,
): ShapesAt => {
  const { t } = useTranslation('cyclones');
  const format = useFormat();
  const words = useCycloneWords();
  const forecastColor = useMapColors().text;
  const nowMs = useNowMs();

  // Only the centres change from frame to frame.
  const tracks = useMemo(() => {
    const lines: MapLine[] = [];
    const dots: MapMarker[] = [];
    for (const cyclone of cyclones) {
      const { id, track } = cyclone;
      const open = onPress && (() => onPress(cyclone));
      const ahead = track.filter(({ forecast }) => forecast);
      for (const point of ahead) {
        const time = words.dayHour(timeOf(point));
        // In a close-up, the first point's caption would lie across the eyewall.
        const captioned = onPress !== undefined || point !== ahead[0];
        dots.push({
          id: `${id}-forecast-${point.time}`,
          form: 'dot',
          size: 10,
          lat: point.lat,
          lon: point.lon,
          color: colorOf(point.category),
          text: captioned ? [time, point.category].filter(Boolean).join(' · ') : undefined,
          label: [t('forecast.point', { time }), point.category && CATEGORY_NAMES[point.category]]
            .filter(Boolean)
            .join(': '),
        });
      }
      for (const { category, points } of stretchesOf(track)) {
        const [{ time, lat, lon }] = points;
        const color = colorOf(category);
        if (points.length < 2) continue;
        lines.push({ id: `${id}-past-${time}`, points, color, width: 3, onPress: open });
        if (!category) continue;
        // The letters keep a category from being colour alone.
        const label = `${CATEGORY_NAMES[category]}, ${words.dayHour(timeOf(points[0]))}`;
        dots.push({
          id: `${id}-from-${time}`,
          form: 'dot',
          size: 8,
          lat,
          lon,
          color,
          text: category,
          label,
        });
      }
      const points = [latestFix(track) ?? [], ahead].flat();
      if (points.length > 1) {
        const look = { color: forecastColor, width: 2, dashed: true };
        lines.push({ id: `${id}-forecast`, points, ...look, onPress: open });
      }
    }
    return { lines, dots };
  }, [cyclones, onPress, forecastColor, words, t]);

  const centreMarker = (cyclone: Cyclone, timeMs: number): MapMarker[] => {
    const tracked = centreAt(cyclone.track, timeMs);
    const fix = latestFix(cyclone.track);
    const centre = tracked ?? fix;
    if (!centre) return [];
    // Where the track does not reach the picture's time, the marker says which time it is for.
    const time = format.when(tracked || !fix ? timeMs : timeOf(fix), nowMs);
    const category = centre.category ?? cyclone.category;
    const title = words.title({ ...cyclone, category });
    const caption = [words.name(cyclone), category, ...(tracked ? [] : [time])].join(' · ');
    return [
      {
        id: `${cyclone.id}-centre`,
        form: 'cyclone',
        lat: centre.lat,
        lon: centre.lon,
        color: colorOf(category),
        label: t('marker', { cyclone: title, time }),
        ...(onPress && { text: caption, onPress: () => onPress(cyclone) }),
      },
    ];
  };

  return (frameTimeMs) => ({
    lines: tracks.lines,
    markers: [
      ...cyclones.flatMap((cyclone) => centreMarker(cyclone, frameTimeMs ?? nowMs)),
      ...tracks.dots,
    ],
  });
};
