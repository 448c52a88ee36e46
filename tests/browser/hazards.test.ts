import type { Page } from '@playwright/test';
import { isWithin } from '@tfm/core/geo/position';
import { HAZARD_SOURCE_IDS } from '@tfm/core/hazards/sources';
import calm from '@tfm/stand-in/scenarios/calm';
import regionDown from '@tfm/stand-in/scenarios/region-down';

import {
  enlargeText,
  expect,
  expectAccessible,
  openTab,
  screen,
  screenshot,
  seedSettings,
  startSite,
  test,
} from '../support/browser';
import type { Stack, StackOptions } from '../support/stack';

const ALL_CLEAR = 'No flood or landslide warning is in force';
const CYCLONE_SOURCES = ['cyclone-bulletins', 'cyclone-advisories'];

let stack: Stack;
test.afterEach(() => stack.close());

const open = async (page: Page, options: StackOptions = {}, tab = 'Hazards') => {
  stack = await startSite(options);
  await stack.poll(...HAZARD_SOURCE_IDS, ...CYCLONE_SOURCES);
  await page.goto(stack.url);
  await openTab(page, tab);
};
const badge = (page: Page) => page.getByRole('tab').getByRole('img');

for (const theme of ['light', 'dark'] as const) {
  test(`a warned area is listed, and tapping it shows it on the map (${theme})`, async ({
    page,
  }) => {
    await seedSettings(page, { theme });
    await open(page);
    const row = screen(page).getByRole('button', {
      name: 'Catanduanes. Whole province. High risk of floods and landslides. Red rainfall warning, Sun 2:00 PM to 5:00 PM.',
    });
    await expect(row).toBeVisible();
    await expect(screen(page).getByText("PAGASA's text names landslides")).toBeVisible();
    await expect(badge(page)).toHaveAccessibleName('High risk warning in force');
    await expectAccessible(page);
    await screenshot(page, `hazards-${theme}`);
    await row.scrollIntoViewIfNeeded();
    await screenshot(page, `hazards-rows-${theme}`);

    await row.click();
    await expect(
      page.getByLabel('All of Catanduanes. High risk of floods and landslides.'),
    ).toBeVisible();
    const shows = async (lat: number, lon: number) =>
      isWithin(JSON.parse((await screen(page).getByTestId('map').getAttribute('data-bounds'))!), {
        lat,
        lon,
      });
    await expect
      .poll(async () => [await shows(13.58, 124.23), await shows(14.6, 121)])
      .toEqual([true, false]);
    await screenshot(page, `hazards-map-${theme}`);

    await page.goBack();
    await expect(row).toBeVisible();
  });
}

test('fine weather is said to be clear, until the server has not been heard for too long', async ({
  page,
}) => {
  await page.clock.install();
  await open(page, { scenario: calm });
  await expect(screen(page).getByText(ALL_CLEAR)).toBeVisible();
  await expect(badge(page)).toHaveCount(0);
  await screenshot(page, 'hazards-clear');

  await page.context().setOffline(true);
  await page.clock.fastForward('01:10:00');
  await expect(screen(page).getByText('Current warnings are not known')).toBeVisible();
  await expect(screen(page).getByText(ALL_CLEAR)).toHaveCount(0);
  await expect(badge(page)).toHaveAccessibleName('Some warnings are not known');
  await screenshot(page, 'hazards-unknown');
});

test("warnings on an old copy run out by the app's own clock", async ({ page }) => {
  await page.clock.install();
  await open(page);
  const rows = screen(page).getByRole('button', { name: /risk of floods/ });
  await expect(rows.first()).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward('03:00:00');
  await expect(rows).toHaveCount(0);
  await expect(screen(page).getByText('Current warnings are not known')).toBeVisible();
});

test("a region that cannot be read is named, and a town's forecast shows its own part", async ({
  page,
}) => {
  await open(page, { scenario: regionDown });
  await expect(
    screen(page).getByText('Not known right now: rainfall warnings for the Visayas'),
  ).toBeVisible();

  await stack.poll('gfs');
  await page.goto(`${stack.url}/app/forecast?lat=11.24&lon=125`);
  await expect(
    screen(page).getByText(/^Not known for Tacloban right now: rainfall warnings/),
  ).toBeVisible();
  const row = screen(page).getByRole('button', {
    name: /^Moderate flood advisory/,
  });
  await row.scrollIntoViewIfNeeded();
  await screenshot(page, 'hazards-in-forecast');
});

test('nothing spills at 200% text on a narrow screen in Filipino', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page, 2);
  await seedSettings(page, { language: 'fil' });
  await open(page, {}, 'Panganib');
  const row = screen(page).getByRole('button', { name: /^Albay\. Buong lalawigan\. Mataas/ });
  await row.scrollIntoViewIfNeeded();
  expect(await row.evaluate((element) => element.scrollWidth <= element.clientWidth)).toBe(true);
  await screenshot(page, 'hazards-large-text');
});
