import type { Page } from '@playwright/test';

import { expect, openTab, screen, screenshot, startSite, test } from '../support/browser';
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
