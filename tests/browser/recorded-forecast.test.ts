import replayGfs from '@tfm/stand-in/scenarios/replay-gfs';

import { expect, screen, screenshot, startSite, test } from '../support/browser';

test('the real GFS run shows 0.9 mm from 11 PM to 2 AM, with a dash for its chance', async ({
  page,
}) => {
  const site = await startSite({ scenario: replayGfs });
  try {
    await site.poll('gfs');
    await page.goto(`${site.url}/app/forecast?lat=14.5&lon=121`);

    const slot = page.getByRole('listitem', { name: /^11 PM/ });
    await expect(slot).toHaveText(/–0\.9 mm$/);
    await expect(slot).toHaveAccessibleName(/chance of rain not known, rain 0\.9 mm\.$/);
    await expect(screen(page)).toContainText('Model guidance from NOAA GFS');
    await expect(screen(page)).toContainText('The chance of rain is not known');
    await expect(screen(page)).not.toContainText(/\b0%|no rain expected/i);
    await screenshot(page, 'forecast-gfs');
  } finally {
    await site.close();
  }
});
