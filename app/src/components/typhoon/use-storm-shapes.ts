import { type Category, CATEGORY_COLORS, CATEGORY_NAMES } from '@tfm/core/cyclones/category';
import { centreAt, latestFix, stretchesOf, timeOf } from '@tfm/core/cyclones/track';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/assets/format';
import { useMapColors } from '@/assets/map-theme';
import type { MapLine, MapMarker, MapShapes } from '@/components/map/shapes';
import { useNowMs } from '@/store/clock';

import { useStormWords } from './use-storm-words';

const colorOf = (category: Category | null): string => CATEGORY_COLORS[category ?? 'LPA'];

type ShapesAt = (frameTimeMs: number | null) => Pick<MapShapes, 'lines' | 'markers'>;

/**
 * Storms' tracks, with each centre at the time of the picture on screen, or with none, now.
 * Without `onPress` it is for a close-up, where the storm needs no name beside it.
 */
export const useStormShapes = (
  storms: readonly Cyclone[],
  onPress?: (storm: Cyclone) => void,
): ShapesAt => {
  const { t } = useTranslation('typhoon');
  const format = useFormat();
  const words = useStormWords();
  const forecastColor = useMapColors().text;
  const nowMs = useNowMs();

  // Only the centres change from frame to frame.
  const tracks = useMemo(() => {
    const lines: MapLine[] = [];
    const dots: MapMarker[] = [];
    for (const storm of storms) {
      const { id, track } = storm;
      const open = onPress && (() => onPress(storm));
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
  }, [storms, onPress, forecastColor, words, t]);

  const centreMarker = (storm: Cyclone, timeMs: number): MapMarker[] => {
    const tracked = centreAt(storm.track, timeMs);
    const fix = latestFix(storm.track);
    const centre = tracked ?? fix;
    if (!centre) return [];
    // Where the track does not reach the picture's time, the marker says which time it is for.
    const time = format.when(tracked || !fix ? timeMs : timeOf(fix), nowMs);
    const category = centre.category ?? storm.category;
    const title = words.title({ ...storm, category });
    const caption = [words.name(storm), category, ...(tracked ? [] : [time])].join(' · ');
    return [
      {
        id: `${storm.id}-centre`,
        form: 'storm',
        lat: centre.lat,
        lon: centre.lon,
        color: colorOf(category),
        label: t('marker', { storm: title, time }),
        ...(onPress && { text: caption, onPress: () => onPress(storm) }),
      },
    ];
  };

  return (frameTimeMs) => ({
    lines: tracks.lines,
    markers: [
      ...storms.flatMap((storm) => centreMarker(storm, frameTimeMs ?? nowMs)),
      ...tracks.dots,
    ],
  });
};
