import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { commands } from 'react-native-maps';

import { config } from '@/config';
import { changeSettings } from '@/store/settings';

import { MapSurface } from './MapSurface';

const bounds = { north: 28, south: 1, east: 145, west: 110 };
const picture = (name) => ({ uri: `file:///${name}.png`, url: name, bounds });
const track = [
  { lat: 12, lon: 130 },
  { lat: 14, lon: 125 },
];

const BASE = {
  label: 'Map',
  focus: { north: 25, south: 5, east: 135, west: 115 },
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
  picture: picture('first'),
  polygons: [],
  lines: [],
  markers: [],
  onPictureShown: jest.fn(),
};

const show = (props = {}, testID = 'map') => {
  render(<MapSurface {...BASE} {...props} />);
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: { layout: { width: 360, height: 640 } },
  });
  return (more) => screen.rerender(<MapSurface {...BASE} {...props} {...more} />);
};
const handed = (testID) => screen.getByTestId(testID).props;
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.restoreAllMocks());

test('the overlay is handed its north-east corner, then its south-west, latitude first', () => {
  show();
  expect(handed('native-overlay').bounds).toEqual([
    [28, 145],
    [1, 110],
  ]);
});

test('a fast scrub reaches one mounted overlay as its first picture and its last', () => {
  const update = show();
  const overlay = screen.getByTestId('native-overlay');
  for (const name of ['a', 'b', 'c', 'd']) {
    update({ picture: picture(name) });
    pass(10);
  }
  expect(handed('native-overlay').image.uri).toBe('file:///a.png');
  pass(100);
  expect(screen.getByTestId('native-overlay')).toBe(overlay);
  expect(handed('native-overlay').image.uri).toBe('file:///d.png');
  expect(BASE.onPictureShown.mock.calls.map(([{ url }]) => url)).toEqual(['first', 'a', 'd']);
});

test("the coast and the lines are stacked above the picture, and lifted again on Apple's map", () => {
  const update = show({ lines: [{ id: 'track', points: track, color: '#FF0000', width: 3 }] });
  const lines = () => screen.getAllByTestId('native-polyline').map(({ props }) => props);
  expect(lines().length).toBeGreaterThan(30);
  expect(lines().every(({ zIndex }) => zIndex > 0)).toBe(true);
  pass(1000);

  const before = lines()[0].miterLimit;
  update({ picture: picture('next') });
  pass(100);
  expect(lines().filter(({ miterLimit }) => miterLimit === before)).toEqual([]);
});

test('shapes keep their colour, dashes and taps', () => {
  const onPress = jest.fn();
  show({
    picture: null,
    lines: [{ id: 'l', points: track, color: '#FF0000', width: 3, dashed: true, onPress }],
    polygons: [{ id: 'a', points: track, color: '#00FF00', fillOpacity: 0.4, onPress }],
    markers: [{ id: 'm', ...track[0], form: 'dot', color: '#FFB700', label: 'Gauge', onPress }],
  });
  const line = screen.getAllByTestId('native-polyline').at(-1).props;
  expect(line).toMatchObject({ tappable: true, lineDashPattern: expect.any(Array) });
  expect(line.coordinates[0]).toEqual({ latitude: 12, longitude: 130 });
  expect(handed('native-polygon').fillColor).toBe('#00FF0066');
  expect(handed('native-marker').accessibilityLabel).toBe('Gauge');
  [line, handed('native-polygon'), handed('native-marker')].forEach((shape) => shape.onPress());
  expect(onPress).toHaveBeenCalledTimes(3);
  pass(1000);
  expect(handed('native-marker').tracksViewChanges).toBe(false);
});

test("a polygon keeps its holes, and a tap on the ground gives its position, but a marker's does not", () => {
  const onPress = jest.fn();
  const area = { id: 'a', points: track, holes: [track], color: '#00FF00', fillOpacity: 0.4 };
  show({ polygons: [{ ...area, edgeColor: '#000000', edgeWidth: 3 }], onPress });
  expect(handed('native-polygon')).toMatchObject({ strokeColor: '#000000', strokeWidth: 3 });
  expect(handed('native-polygon').holes[0][1]).toEqual({ latitude: 14, longitude: 125 });
  const coordinate = { latitude: 14, longitude: 121 };
  for (const action of ['marker-press', 'press', undefined])
    handed('native-map').onPress({ nativeEvent: { action, coordinate } });
  expect(onPress.mock.calls).toEqual(Array(2).fill([{ lat: 14, lon: 121 }]));
});

test('a new focus moves the map, and the map reports its zoom', () => {
  const onViewport = jest.fn();
  const update = show({ onViewport });
  update({ focus: { north: 15, south: 14, east: 122, west: 120 } });
  const [region] = commands.animateToRegion.mock.lastCall;
  expect(region.longitude).toBeCloseTo(121);
  expect(region.longitudeDelta).toBeCloseTo(2);
  act(() => handed('native-map').onRegionChangeComplete(region));
  expect(onViewport.mock.lastCall[0].zoom).toBeCloseTo(7.98, 1);
});

test("the map keeps its maker's notices above the player, and frames its focus there", () => {
  show({ padding: { ...BASE.padding, bottom: 280 } });
  expect(handed('native-map').mapPadding.bottom).toBe(280);
  expect(handed('native-map').initialRegion.latitudeDelta).toBeCloseTo(20);
});

test('the theme and the base map reach the map', async () => {
  show();
  expect(handed('native-map')).toMatchObject({ mapType: 'standard', customMapStyle: [] });
  await act(() => changeSettings({ theme: 'dark', baseMap: 'satellite' }));
  expect(handed('native-map')).toMatchObject({ mapType: 'hybrid', userInterfaceStyle: 'dark' });
  expect(handed('native-map').customMapStyle).not.toEqual([]);
});

test.each([
  ['android', 'file:///snapshot.png'],
  ['ios', null],
])("on %s, the map's own snapshot is %s", async (os, uri) => {
  jest.replaceProperty(Platform, 'OS', os);
  const ref = createRef();
  show({ ref });
  expect(await ref.current.snapshot()).toBe(uri);
});

test('Android with no key mounts no map, and still shows the picture', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(config, 'hasGoogleMapsKey', false);
  show({}, 'flat-map');
  expect(screen.queryByTestId('native-map')).toBeNull();
  fireEvent(screen.getByTestId('flat-picture', { includeHiddenElements: true }), 'load');
  expect(BASE.onPictureShown).toHaveBeenLastCalledWith(BASE.picture);
});

test('the flat map gives the position of a tap, and asks for zoom buttons', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(config, 'hasGoogleMapsKey', false);
  const [onPress, onViewport] = [jest.fn(), jest.fn()];
  show({ onPress, onViewport }, 'flat-map');
  handed('flat-ground').onResponderRelease({ nativeEvent: { locationX: 90, locationY: 320 } });
  expect(onPress.mock.lastCall[0].lon).toBeCloseTo(120);
  expect(onPress.mock.lastCall[0].lat).toBeCloseTo(15.2, 1);
  expect(onViewport.mock.lastCall[0].rigid).toBe(true);
});
