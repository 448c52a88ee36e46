import { expect, test } from 'vitest';

import { CLOUD_TOP_LEGEND, CLOUD_TOP_SCALE } from './satellite';
import { paletteIndex } from './scale';

const { classes, noData } = CLOUD_TOP_SCALE;
const classOf = (tempC: number) => classes[paletteIndex(CLOUD_TOP_SCALE, tempC) - 1];

test('cold cloud is classed in steps of 3 K or finer', () => {
  for (let tempC = -90; tempC < -20; tempC += 0.5) {
    expect(classOf(tempC + 3).from).toBeGreaterThan(classOf(tempC).from);
  }
});

test('cloud fades with warmth, from a solid core to a clear sea', () => {
  const alphas = classes.map(({ alpha }) => alpha);
  expect(alphas).toEqual([...alphas].sort((a, b) => b - a));
  expect([classOf(-80).alpha, classOf(22).alpha]).toEqual([255, 0]);
});

test('every class has a colour of its own, which the opaque layer shows', () => {
  const colors = classes.map(({ color }) => color);
  expect(colors.filter((color) => !/^#[0-9A-F]{6}$/.test(color))).toEqual([]);
  expect(new Set([...colors, noData?.color]).size).toBe(classes.length + 1);
});

test('no data is not drawn as clear sky', () => {
  expect(noData?.alpha).toBeGreaterThan(100);
});

test('the legend shows the colour that each temperature is drawn in', () => {
  expect(CLOUD_TOP_LEGEND.length).toBeLessThanOrEqual(16);
  for (const { value, color } of CLOUD_TOP_LEGEND) expect(classOf(value).color).toBe(color);
});
