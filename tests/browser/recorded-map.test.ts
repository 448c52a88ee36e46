import { distanceKm } from '@tfm/core/geo/position';
import { CLOUD_TOP_SCALE } from '@tfm/core/raster/satellite';
import replayNepartak from '@tfm/stand-in/scenarios/replay-nepartak';

import { expect, screenshot, startSite, test } from '../support/browser';
import {
  colorDistance,
  drawnMap,
  expectShown,
  mapOn,
  openMap,
  rgb,
  seedLayers,
  timeChip,
} from '../support/map';
import { pixelAt } from '@tfm/core/geo/mercator';

const EYE = { lat: 19.75, lon: 127.88 };
/** The eye's floor is the only part of the storm that is warmer than this. */
const WARM_C = 5;

test('the real Nepartak scan shows its eye within 7 km of 19.75N 127.88E', async ({ page }) => {
  const site = await startSite({ scenario: replayNepartak });
  await site.poll('himawari');
  await seedLayers(page, ['satellite-opaque', 'overview']);
  await openMap(page, site.url);
  await expectShown(page, (await site.json('/layers/satellite-opaque/frames'))[0]);
  await expect(timeChip(page)).toContainText('4:00 PM');
  await screenshot(page, 'nepartak');

  // A double click zooms in on the place under the pointer.
  for (const spanDeg of [12, 6, 3]) {
    const { bounds } = await drawnMap(page);
    const { x, y } = pixelAt({ bounds, ...(await mapOn(page).boundingBox())! }, EYE);
    await mapOn(page).dblclick({ position: { x, y } });
    await expect
      .poll(async () => {
        const { east, west } = (await drawnMap(page)).bounds;
        return east - west;
      })
      .toBeLessThan(spanDeg);
  }
  await screenshot(page, 'nepartak-eye');

  const tempCOf = (color: number[]) =>
    CLOUD_TOP_SCALE.classes.reduce((best, each) =>
      colorDistance(rgb(each.color), color) < colorDistance(rgb(best.color), color) ? each : best,
    ).from;
  const drawn = await drawnMap(page);
  const oneThirdDegree = Math.round(drawn.width / (drawn.bounds.east - drawn.bounds.west) / 3);
  const warm = drawn.around(EYE, oneThirdDegree).filter(({ color }) => tempCOf(color) >= WARM_C);
  const mean = (key: 'lat' | 'lon') =>
    warm.reduce((sum, pixel) => sum + pixel[key], 0) / warm.length;
  const offKm = distanceKm({ lat: mean('lat'), lon: mean('lon') }, EYE);
  console.log(`the drawn eye is ${offKm} km from its place`);
  expect(offKm).toBeLessThan(7);
  await site.close();
});
