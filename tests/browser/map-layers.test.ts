import type { Page } from '@playwright/test';
import type { LayerDef } from '@tfm/core/schemas/layers';

import { expect, screenshot, seedRecord, startSite, test } from '../support/browser';
import { drawnMap, expectShown, inPicker, legend, mapOn, openMap, timeChip } from '../support/map';
import type { Stack } from '../support/stack';

const GROUPS = {
  par: 'PAR',
  overview: 'Overview',
  doppler: 'Doppler',
  sensors: 'Sensors',
  outlook: 'Outlook',
  hazards: 'Hazard Areas',
};

let site: Stack;
let defs: LayerDef[];

test.use({ deviceScaleFactor: 1, reducedMotion: 'reduce' });
test.beforeAll(async () => {
  site = await startSite();
  const ids = site.server.services.health.statuses().map(({ id }) => id);
  // Close-ups are cut for the storms that are known when the satellite is polled.
  await site.poll(...ids.filter((id) => id !== 'himawari' && id !== 'gfs'), 'himawari');
  defs = await site.json('/layers');
});
test.afterAll(() => site.close());

const toggle = (page: Page, def: LayerDef) =>
  inPicker(page, () =>
    page
      .getByRole('group', { name: GROUPS[def.group], exact: true })
      .locator('[role=radio], [role=switch]')
      .nth(defs.filter(({ group }) => group === def.group).indexOf(def))
      .click(),
  );

const markerCount = (page: Page) => mapOn(page).locator('.maplibregl-marker [aria-label]').count();

/** With the opacity at 0 the same lines are drawn, so any change is the picture's own. */
const expectPainted = async (page: Page, { id }: LayerDef) => {
  await screenshot(page, `layer-${id}`);
  const painted = await drawnMap(page);
  await inPicker(page, () => page.getByRole('slider', { name: 'Opacity' }).press('Home'));
  await expect.poll(async () => (await drawnMap(page)).data.equals(painted.data)).toBe(false);
};

for (const [group, title] of Object.entries(GROUPS)) {
  test(`every ${title} layer of the demo is drawn`, async ({ page }) => {
    const members = defs.filter((def) => def.group === group);
    expect(members.length).toBeGreaterThan(0);
    await seedRecord(page, 'layers', []);
    await openMap(page, site.url);

    for (const def of members) {
      await test.step(def.id, async () => {
        const bare = await drawnMap(page);
        await toggle(page, def);
        if (def.kind === 'raster') {
          await expectShown(page, (await site.json(`/layers/${def.id}/frames?limit=1`))[0]);
          await expect(timeChip(page)).toContainText(/\d:\d\d [AP]M/);
          await expect(legend(page)).toContainText(def.credit.slice(0, 8));
          await expectPainted(page, def);
        } else {
          await expect
            .poll(
              async () =>
                (await markerCount(page)) > 0 || !(await drawnMap(page)).data.equals(bare.data),
            )
            .toBe(true);
        }
        await expect(page.getByText(/Layer unavailable/)).toBeHidden();
        if (def.kind === 'vector') {
          await screenshot(page, `layer-${def.id}`);
          await toggle(page, def);
          await expect.poll(() => markerCount(page)).toBe(0);
        }
      });
    }
  });
}
