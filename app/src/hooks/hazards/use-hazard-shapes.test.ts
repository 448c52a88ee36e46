import '@/assets/translations';

import { renderHook } from '@testing-library/react-native';
import { VECTOR_LAYER } from '@tfm/core/layers';

import { useHazardAreas } from '@/network/hazards';
import { switchLayer } from '@/store/layers';

import { useHazardShapes } from './use-hazard-shapes';

jest.mock('@/network/hazards');

const NOW = Date.now();
const area = (name, hazard, level, geometry) => ({
  id: `${name}-${hazard}`,
  name,
  hazard,
  level,
  validFrom: new Date(NOW).toISOString(),
  validTo: new Date(NOW + 3_600_000).toISOString(),
  geometry,
  scope: geometry ? 'town' : 'unplaced',
  province: 'Iloilo',
  townId: name,
  sourceId: 'rainfall-warnings-visprsd',
});
const POINT = { type: 'Point', coordinates: [122.5, 10.7] };
const RING = [
  [122, 10],
  [123, 10],
  [123, 11],
  [122, 10],
];
const HELD = {
  data: [
    area('Oton', 'flood', 'high', POINT),
    area('Oton', 'landslide', 'high', POINT),
    area('Sara', 'flood', 'low', POINT),
    area('Isles', 'flood', 'low', { type: 'MultiPolygon', coordinates: [[RING], [RING]] }),
    area('Atlantis', 'flood', 'low', null),
  ],
  dating: { fetchedAtMs: NOW, dataTimeMs: NOW, staleAfterMs: null },
  unreadSources: [],
  loading: false,
  failure: null,
};

const shapesWith = async (flood, landslide, resource = {}) => {
  useHazardAreas.mockReturnValue({ ...HELD, ...resource });
  await switchLayer({ id: VECTOR_LAYER.floodAreas, group: 'hazards' }, flood);
  await switchLayer({ id: VECTOR_LAYER.landslideAreas, group: 'hazards' }, landslide);
  const { result, unmount } = renderHook(useHazardShapes);
  unmount();
  return result.current;
};

test('with both layers off, nothing is drawn or asked for', async () => {
  expect(await shapesWith(false, false)).toEqual({});
  expect(useHazardAreas).toHaveBeenLastCalledWith(false);
});

test('a place is drawn once for the layers that are on, and the worst on top', async () => {
  const both = await shapesWith(true, true);
  expect(both.markers.map(({ label }) => label)).toEqual([
    'Sara. Low risk of floods.',
    'Oton. High risk of floods and landslides.',
  ]);
  expect(both.polygons.map(({ points }) => points[0])).toEqual(
    Array(2).fill({ lat: 10, lon: 122 }),
  );
  const landslides = await shapesWith(false, true);
  expect(landslides.markers.map(({ label }) => label)).toEqual(['Oton. High risk of landslides.']);
});

test('a dot is never milder than the warning for its whole province', async () => {
  const outline = { type: 'Polygon', coordinates: [RING] };
  const province = { ...area('Iloilo', 'flood', 'high', outline), scope: 'province' };
  const data = [province, area('Sara', 'flood', 'low', POINT)];
  const { markers, polygons } = await shapesWith(true, false, { data });
  expect(markers).toMatchObject([
    { label: 'Sara. High risk of floods.', color: polygons[0].color },
  ]);
});

test('a failure or an unread region is said, and the saved copy stays drawn', async () => {
  const failed = await shapesWith(true, false, { failure: 'unavailable' });
  expect([failed.problems, failed.markers.length]).toEqual([
    ['Layer unavailable: hazard areas'],
    2,
  ]);
  const { problems } = await shapesWith(true, false, {
    unreadSources: ['rainfall-warnings-minprsd'],
  });
  expect(problems).toEqual([expect.stringContaining('rainfall warnings for Mindanao')]);
});
