import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { build as buildSite } from 'vite';

import { bundlePrograms } from './bundle-programs';

// Builds the executable, its worker, the stand-in and the browser app into dist/.
const outDir = resolve('dist');
const webDir = join(outDir, 'web');

/** The server sends these as they are, so a page costs it no compression. */
const precompress = async (file: string): Promise<void> => {
  const content = await readFile(file);
  await Promise.all([
    promisify(brotliCompress)(content).then((packed) => writeFile(`${file}.br`, packed)),
    promisify(gzip)(content, { level: 9 }).then((packed) => writeFile(`${file}.gz`, packed)),
  ]);
};

const buildWeb = async (): Promise<void> => {
  await buildSite({
    configFile: 'app/vite.config.mts',
    logLevel: 'error',
    build: { outDir: webDir },
  });
  const text = (await readdir(webDir, { recursive: true })).filter((file) =>
    /\.(html|m?js|css|json|svg)$/.test(file),
  );
  await Promise.all(text.map((file) => precompress(join(webDir, file))));
};

await rm(outDir, { recursive: true, force: true });

// Workbox leaves a temporary folder behind at every build, so it gets one that is removed.
const scratchDir = await mkdtemp(join(tmpdir(), 'typhoon-flood-monitor-build-'));
Object.assign(process.env, { TMPDIR: scratchDir, TEMP: scratchDir });
try {
  await Promise.all([bundlePrograms(outDir), buildWeb()]);
} finally {
  await rm(scratchDir, { recursive: true, force: true });
}
