import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import type { Page } from '@playwright/test';

/** A few minutes after 0.1.0 wrote its fixtures. */
export const REOPENED_AT = '2026-11-15T14:30:00+08:00';

const read = (name: string) => readFileSync(new URL(`0.1.0/${name}`, import.meta.url));

export const releasedDatabase = () => brotliDecompressSync(read('server.sqlite.br'));

/** Fills the browser's storage for `siteUrl` with what 0.1.0 left there. The app is not opened. */
export const seedReleasedDevice = async (page: Page, siteUrl: string) => {
  const blankUrl = `${siteUrl}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blankUrl);
  await page.evaluate(
    async ([recordsJson, filesJson]) => {
      for (const [name, record] of Object.entries(JSON.parse(recordsJson)))
        localStorage.setItem(name, JSON.stringify(record));

      const { copies, frames } = JSON.parse(filesJson);
      const opening = indexedDB.open('typhoon-flood-monitor-cache');
      opening.onupgradeneeded = () => {
        const files = opening.result.createObjectStore('files');
        for (const [name, text] of Object.entries<string>(copies))
          files.put(new Blob([text]), name);
        for (const [name, base64] of Object.entries<string>(frames)) {
          const png = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
          files.put(new Blob([png], { type: 'image/png' }), name);
        }
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.close();
    },
    [read('device-records.json'), brotliDecompressSync(read('device-files.json.br'))].map(String),
  );
};
