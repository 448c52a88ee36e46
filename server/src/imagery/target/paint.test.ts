import { pixelAt } from '@tfm/core/geo/mercator';
import { DAYLIGHT_SCALE } from '@tfm/core/raster/daylight';
import { floorTo } from '@tfm/core/time';
import { madeUpDaylightScan, madeUpRapidScan } from '@tfm/stand-in/agencies/imagery/target';
import { expect, test } from 'vitest';

import { decodePalettePng } from '../../formats/palette-png';
import { SCAN_EVERY_MS } from '../sources/himawari/slots';
import { paintTargetFile } from '../tasks';
import { targetGrid } from './paint';

const AIM = { lat: 15, lon: 126 };
const at = (time: string) => Date.parse(`2026-11-15T${time}+08:00`);
const idAt = (time: string, turn = 1) => ({
  satellite: 9,
  slotMs: floorTo(at(time), SCAN_EVERY_MS),
  turn,
});

const daylightAt = async (time: string, albedoAt: (lat: number, lon: number) => number) => {
  const bytes = await madeUpDaylightScan({ ...idAt(time), band: 3 }, AIM, albedoAt);
  const { pngs } = await paintTargetFile({
    view: 'daylight',
    timeMs: at(time),
    bytes,
    centres: [AIM],
  });
  return pngs[0]!;
};

test.each(['06:40', '11:20', '16:00'])('even cloud is as bright all over at %s', async (time) => {
  const { indices } = decodePalettePng(await daylightAt(time, () => 0.81));
  const percents = [...new Set(indices)].map((index) => DAYLIGHT_SCALE.classes[index - 1].from);
  expect(Math.min(...percents)).toBeGreaterThanOrEqual(78);
  expect(Math.max(...percents)).toBeLessThanOrEqual(82);
});

test('cloud too rough to pack is drawn in fewer shades, within 200 kB', async () => {
  let seed = 1;
  const png = await daylightAt('11:20', () => {
    seed = Math.imul(seed, 1_664_525) + 1_013_904_223;
    return (seed >>> 8) / 2 ** 24;
  });
  expect(png.length).toBeLessThanOrEqual(200_000);
  expect(new Set(decodePalettePng(png).indices).size).toBeGreaterThan(5);
});

const rapid = async (time: string, centres = [AIM], kelvin = 250) => {
  const bytes = await madeUpRapidScan({ ...idAt('14:00', 2), band: 13 }, AIM, () => kelvin);
  return paintTargetFile({ view: 'rapid', timeMs: at(time), bytes, centres });
};

test('a storm near the edge gets a frame with no data beyond it, and one outside gets none', async () => {
  const near = { lat: 15, lon: 130 };
  const { pngs } = await rapid('14:02:30', [near, { lat: 15, lon: 132 }]);
  const { indices, width } = decodePalettePng(pngs[0]!);
  const indexAt = (lon: number) => {
    const { x, y } = pixelAt(targetGrid('rapid', near), { lat: 15, lon });
    return indices[y * width + x];
  };
  expect([indexAt(130) > 0, indexAt(132), pngs[1]]).toEqual([true, 0, null]);
});

test('a scan of another turn, or a blank one, is refused', async () => {
  await expect(rapid('14:05')).rejects.toThrow('asked for area R303, but the file holds R302');
  await expect(rapid('14:02:30', [AIM], NaN)).rejects.toThrow('blank');
});
