import { expect, test } from 'vitest';

import { placeCaptions, sidesClearOf } from './captions';

const marker = (lon: number, optional = false) => ({
  lat: 14,
  lon,
  size: 10,
  caption: { width: 60, height: 16 },
  optional,
});

const at = (zoom: number) => ({ zoom, bounds: { north: 25, south: 5, east: 135, west: 115 } });

test('a caption moves off its neighbour, and returns when there is room', () => {
  expect(placeCaptions([marker(121), marker(122)], at(5))).toEqual(['left', 'right']);
  expect(placeCaptions([marker(121), marker(122)], at(8))).toEqual(['right', 'right']);
});

test('where no side is free, the later captions are dropped', () => {
  const sides = placeCaptions(Array(6).fill(marker(121)), at(5));
  expect(sides.slice(0, 2)).toEqual(['right', 'left']);
  expect(sides.slice(4)).toEqual([null, null]);
});

test("a town's name gives way to a marker's caption", () => {
  expect(placeCaptions([marker(121), marker(122, true)], at(5))).toEqual(['right', null]);
});

test('a caption is never cut off by the edge of the map', () => {
  expect(placeCaptions([marker(134), marker(140)], at(5))).toEqual(['left', null]);
});

test('a caption keeps out from under the controls', () => {
  const covered = { bottomRight: { width: 310, height: 400 } };
  expect(placeCaptions([marker(121)], at(5), covered)).toEqual(['left']);
});

test("a track's captions stand in the corners that it does not run through", () => {
  const sides = sidesClearOf({ lat: 13, lon: 124 }, { lat: 15, lon: 120 });
  const onTrack = { ...marker(121), sides };
  expect(placeCaptions([onTrack], at(5))).toEqual(['above-right']);
  expect(sidesClearOf({ lat: 13, lon: 120 }, { lat: 15, lon: 124 })).toEqual([
    'above-left',
    'below-right',
  ]);
});
