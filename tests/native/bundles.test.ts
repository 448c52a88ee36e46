import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { reactNative, ROOT, run } from './project';

const HERMES_MAGIC = 'c61fbc03c103191f';
const BUNDLE_TIMEOUT_MS = 600_000;
const HERMES_DIRS: Record<string, string> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesc = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMES_DIRS[process.platform],
  'hermesc',
);
// The package has no compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const out = mkdtempSync(join(tmpdir(), 'tfm-bundles-'));
afterAll(() => rmSync(out, { recursive: true }));

for (const platform of ['android', 'ios']) {
  const bundle = join(out, `${platform}.bundle`);

  test(
    `Metro builds the ${platform} release bundle, with nothing meant for the browser or the server`,
    { timeout: BUNDLE_TIMEOUT_MS },
    async () => {
      const options = {
        '--platform': platform,
        '--entry-file': 'index.ts',
        '--dev': 'false',
        // As Gradle and Xcode do when Hermes compiles the result.
        '--minify': 'false',
        '--bundle-output': bundle,
        '--sourcemap-output': `${bundle}.map`,
        '--assets-dest': join(out, platform),
      };
      await reactNative('bundle', ...Object.entries(options).flat());

      const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
      expect(sources).toContainEqual(expect.stringContaining('src/screens/ForecastScreen.tsx'));
      const stray =
        /\.web\.tsx?$|\/node_modules\/(zod|maplibre-gl|react-dom|react-native-web|html2canvas-pro)\//;
      expect(sources.filter((source) => stray.test(source))).toEqual([]);
    },
  );

  test.runIf(hasCompiler)(
    `Hermes compiles the ${platform} bundle`,
    { timeout: BUNDLE_TIMEOUT_MS },
    async () => {
      await run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
      expect(readFileSync(`${bundle}.hbc`).subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
    },
  );
}
