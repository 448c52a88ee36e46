import type { Page } from '@playwright/test';
import { HOUR_MS } from '@tfm/core/time';

import {
  expect,
  expectAccessible,
  openTab,
  screen,
  screenshot,
  seedRecord,
  startSite,
  test,
} from '../support/browser';
import { COSTLY, polled } from '../support/polled';

let site;
test.beforeAll(async () => {
  site = await startSite(await polled(COSTLY));
  await site.pollRest();
});
test.afterAll(() => site.close());

const chip = (page: Page) => page.getByTestId('time-chip');

test('a screen whose code did not arrive says so, and comes when asked again', async ({ page }) => {
  await page.route('**/assets/later-screens*', (route) => route.abort());
  await page.goto(site.url);
  await expect(chip(page)).toContainText('min ago');
  await openTab(page, 'Menu');
  await expect(screen(page)).toContainText('This part of the app could not be downloaded.');
  await screenshot(page, 'not-downloaded');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(screen(page)).toContainText('Saved Places');
});

const opening = (page: Page) => page.locator('#opening');
const SEEN = { useInnerText: true };

/** Keeps requests waiting until the function that it gives is called. */
const hold = async (page: Page, pattern: string) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
};

test('a first visit sees the whole picture, dated, before the app has arrived', async ({
  page,
}) => {
  const sendPicture = await hold(page, '**/frames/*.png');
  const sendApp = await hold(page, '**/assets/index-*.js');
  await page.goto(site.url, { waitUntil: 'commit' });
  await expect(opening(page)).toContainText('The picture is loading.', SEEN);
  await expect(opening(page).locator('image')).toHaveCSS('opacity', '0');

  sendPicture();
  await expect(opening(page)).toContainText(
    /Demo data.*Data as of Sun 15 Nov 2026, 2:10.PM PHT.*warnings and cyclone tracks are still loading/s,
    SEEN,
  );
  await expect(opening(page).locator('image')).toHaveCSS('opacity', '1');
  await expect(opening(page)).not.toContainText(/Stale|Kinukuha/);
  await expectAccessible(page);

  sendApp();
  await expect(chip(page)).toContainText('2:10');
  await expect(opening(page)).toHaveCount(0);
});

test('the app downloads nothing again that its page has fetched', async ({ page }) => {
  await page.goto(site.url);
  await expect(chip(page)).toContainText('min ago');
  const sizes = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(
        ({ initiatorType, name }) =>
          initiatorType === 'xmlhttprequest' && /\/(frames|layers|typhoons|warnings)/.test(name),
      )
      .map(({ transferSize }) => transferSize),
  );
  expect(sizes).toEqual([0, 0, 0, 0, 0]);
});

test('someone who has been here gets the app at once, and no picture that is switched off', async ({
  page,
}) => {
  const pictures: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/frames/') && pictures.push(request.url()),
  );
  await seedRecord(page, 'layers', []);
  await page.goto(`${site.url}/app/map`);
  await expect(screen(page)).toContainText('Halimbawa');
  expect(pictures).toEqual([]);
});

test('the app opens though the picture fails', async ({ page }) => {
  await page.route('**/frames/*.png', (route) => route.abort());
  await page.goto(site.url);
  await expect(screen(page)).toContainText('Halimbawa');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the map library is not downloaded for someone who opens no map', async ({
    page,
    context,
  }) => {
    const asked: string[] = [];
    context.on('request', (request) => asked.push(request.url()));
    await page.goto(`${site.url}/app/menu`);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    expect(asked.join()).toContain('/assets/outlines-');
    expect(asked.join()).not.toContain('maplibre');
  });

  test('after one look at the map, it opens offline with the map library', async ({
    page,
    context,
  }) => {
    await page.goto(site.url);
    await expect(page.getByTestId('map')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByTestId('map')).toBeVisible();
  });
});

test.describe('on a phone set to Filipino', () => {
  test.use({ locale: 'fil-PH', colorScheme: 'dark' });

  test('an overdue picture is called stale', async ({ page }) => {
    site.skip(6 * HOUR_MS);
    await page.route('**/assets/index-*.js', (route) => route.abort());
    await page.goto(site.url);
    await expect(opening(page)).toContainText(/Datos noong Lin 15 Nob 2026.*Luma na/, SEEN);
    await expect(opening(page)).not.toContainText('loading');
    await screenshot(page, 'opening-stale-fil');
  });
});
