import replayTwoStorms from '@tfm/stand-in/scenarios/replay-two-storms';

import { expect, screen, screenshot, startSite, test } from '../support/browser';

test('on 23 July 2025 Bolinao is under Signal No. 1, and Urdaneta, in its province, is not', async ({
  page,
}) => {
  const site = await startSite({ scenario: replayTwoStorms });
  try {
    await site.poll('cyclone-bulletins');
    await page.goto(`${site.url}/app/forecast?lat=16.3883&lon=119.8923`);
    const card = screen(page).getByRole('button', { name: /^Signal No. 1 in Bolinao/ });
    await expect(card).toContainText(/39.km\/h to 61.km\/h.*Emong/);
    await screenshot(page, 'town-bolinao');
    await card.click();
    await expect(page.getByTestId('marked')).toHaveText(['Pangasinan', 'Bolinao']);
    await screenshot(page, 'town-bolinao-text');

    await page.goto(`${site.url}/app/forecast?lat=15.97611&lon=120.57111`);
    await expect(screen(page)).toContainText(/No wind signal in Urdaneta as of 5:3\d.PM/);
    await expect(screen(page)).not.toContainText('Signal No.');
    await screenshot(page, 'town-urdaneta');

    expect(await (await site.get('/town/0105514000')).text()).toContain('Signal No. 1 in Bolinao');
    expect(await (await site.get('/town/0105546000')).text()).toContain(
      'No wind signal in Urdaneta',
    );
  } finally {
    await site.close();
  }
});
