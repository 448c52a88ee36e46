import type { Page } from '@playwright/test';
import type { Frame } from '@tfm/core/schemas/layers';
import { HOUR_MS, MINUTE_MS } from '@tfm/core/time';
import targetElsewhere from '@tfm/stand-in/scenarios/target-elsewhere';
import typhoon from '@tfm/stand-in/scenarios/typhoon';

import {
  expect,
  expectAccessible,
  screenshot,
  seedRecord,
  seedSettings,
  startSite,
  test,
} from '../support/browser';
import { expectShown, openMap, ruler } from '../support/map';
import { polled, STORM } from '../support/polled';
import type { Stack } from '../support/stack';

const TARGET = 'himawari-target';

let site: Stack;
test.describe.configure({ mode: 'serial' });
test.beforeAll(async () => {
  test.setTimeout(180_000);
  site = await startSite(await polled([...STORM, 'himawari']));
  await site.poll(TARGET, TARGET);
});
test.afterAll(() => site.close());

const framesOf = (view: string): Promise<Frame[]> =>
  site.json(`/layers/${view}-2026-halimbawa/frames`);
const pill = (page: Page, name: string) => page.getByRole('radio', { name });
const openCyclone = async (page: Page) => {
  await page.setViewportSize({ width: 360, height: 1100 });
  await openMap(page, `${site.url}/app/hazards/typhoon`);
};
const chooseDaylightOnMap = async (page: Page) => {
  const daylight = { layerId: 'daylight-2026-halimbawa', group: 'overview' };
  await seedRecord(page, 'layers', [{ ...daylight, visible: true, opacity: 1 }]);
  await openMap(page, `${site.url}/app/map`);
};

for (const theme of ['light', 'dark'] as const) {
  test(`each view says its cost, and is fetched only when chosen: ${theme}`, async ({ page }) => {
    const fetched: string[] = [];
    page.on('request', (request) => fetched.push(request.url()));
    await seedSettings(page, { theme });
    await openCyclone(page);
    await expectShown(page, (await framesOf('close-up')).at(-1)!);

    for (const [view, name] of [
      ['close-up', 'Close-up'],
      ['daylight', 'Daylight'],
      ['rapid', 'Rapid scan'],
    ]) {
      const frames = await framesOf(view);
      const kB = Math.ceil(frames.reduce((sum, { bytes }) => sum + bytes, 0) / 1000);
      await expect(pill(page, name)).toContainText(`${kB} kB`);
      expect(fetched.some((url) => url.includes(`/frames/${view}`))).toBe(view === 'close-up');
      await pill(page, name).click();
      await expectShown(page, frames.at(-1)!);
      const card = page.getByTestId('close-up');
      await expect(card.getByText('Legazpi')).toBeVisible();
      await expect(card.getByRole('img', { name: /centre at/ })).toHaveCount(
        view === 'daylight' ? 0 : 1,
      );
      await screenshot(page, `view-${view}-${theme}`);
    }

    await expect(page.getByTestId('tick-gap')).toHaveCount(0);
    await ruler(page).press('ArrowLeft');
    await expectShown(page, (await framesOf('rapid')).at(-2)!);
    await expect(page.getByTestId('time-chip')).toContainText(/Rapid scan.*2:17/);
    await expectAccessible(page);
  });
}

test('the Map names and draws the daylight view', async ({ page }) => {
  await chooseDaylightOnMap(page);
  await expectShown(page, (await framesOf('daylight')).at(-1)!);
  await expect(page.getByTestId('time-chip')).toContainText('By daylight: Halimbawa');
  await expect(page.getByRole('img', { name: /Legend: Sunlight reflected/ })).toBeVisible();
  await screenshot(page, 'view-daylight-map');
});

test('with the target elsewhere it says so, and shows the close-up', async ({ page }) => {
  site.standIn.play(targetElsewhere);
  site.skip(3 * MINUTE_MS);
  await site.poll(TARGET);
  await seedSettings(page, { language: 'fil' });
  await page.setViewportSize({ width: 320, height: 1100 });
  await page.goto(`${site.url}/app/hazards/typhoon`);
  await pill(page, 'Mabilisan').click();
  await expect(page.getByText(/Sa ibang lugar nakatutok/)).toBeVisible();
  await expectShown(page, (await framesOf('close-up')).at(-1)!);
  await screenshot(page, 'view-elsewhere');
});

test.describe('at night', () => {
  test.beforeAll(async () => {
    test.setTimeout(180_000);
    site.standIn.play(typhoon);
    site.skip(5 * HOUR_MS);
    await site.poll('cyclone-bulletins', 'himawari', TARGET);
  });

  for (const theme of ['light', 'dark'] as const) {
    test(`Daylight says that it is dark, and shows the close-up: ${theme}`, async ({ page }) => {
      await seedSettings(page, { theme });
      await openCyclone(page);
      await expect(pill(page, 'Daylight')).toContainText('Night');
      await pill(page, 'Daylight').click();
      await expect(page.getByText('It is too dark over the storm')).toBeVisible();
      await expectShown(page, (await framesOf('close-up')).at(-1)!);
      await screenshot(page, `view-night-${theme}`);
    });
  }

  test('a Map that was left on daylight goes back to the satellite', async ({ page }) => {
    await chooseDaylightOnMap(page);
    await expectShown(page, (await site.json('/layers/satellite-transparent/frames')).at(-1));
  });
});
