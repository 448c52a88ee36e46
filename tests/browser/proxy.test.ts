import { HOUR_MS } from '@tfm/core/time';

import { expect, screen, startSite, test } from '../support/browser';
import { startNginx } from '../support/nginx';

const FORECAST = '/forecast?lat=14.6543&lon=121.0987';

test('nginx answers from its cache, also with the origin down, and the app shows the true age', async ({
  page,
  browser,
}) => {
  const site = await startSite();
  await site.poll('cyclone-bulletins', 'himawari', 'gefs');
  const nginx = await startNginx(site.url);
  const get = (path: string, init?: RequestInit) => fetch(nginx.url + path, init);
  try {
    const { headers } = await get(FORECAST);
    for (let i = 0; i < 9; i += 1) await (await get(FORECAST)).text();
    const unchanged = await get(FORECAST, { headers: { 'if-none-match': headers.get('etag')! } });
    expect([unchanged.status, unchanged.headers.get('x-data-time')]).toEqual([
      304,
      headers.get('x-data-time'),
    ]);
    await expect.poll(() => nginx.log().match(/ \/forecast .* HIT /g)?.length).toBe(10);

    await page.goto(nginx.url);
    await expect(page.getByTestId('time-chip')).toContainText('min ago');
    const [shownAt] = /\d+:\d\d PM/.exec(await page.getByTestId('time-chip').innerText())!;
    await (await get('/status')).text();
    await site.close();

    // Of all the routes, /status has the shortest life in the cache.
    await expect
      .poll(async () => {
        expect((await get('/status')).status).toBe(200);
        return nginx.log();
      })
      .toMatch(/ \/status 200 \d+ STALE /);

    const newcomer = await browser.newPage();
    await newcomer.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
    await newcomer.goto(nginx.url);
    await expect(newcomer.getByTestId('time-chip')).toContainText(`Stale · 3 h ago · ${shownAt}`);
    await expect(screen(newcomer)).not.toContainText('Offline');
    await newcomer.close();
    expect(nginx.log()).not.toMatch(/14\.6543|\?|127\.0\.0\.1/);
  } finally {
    await nginx.stop();
  }
});
