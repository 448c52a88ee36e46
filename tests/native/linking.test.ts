import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { APP, APP_ID, reactNative, readLinking } from './project';

// A new native library goes here once its own set-up is in the projects and in their tests.
const ON_BOTH = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-community/slider',
  'react-native-background-fetch',
  'react-native-background-timer',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-gesture-handler',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-svg',
  'react-native-view-shot',
];

const { project, dependencies } = await readLinking();
const out = mkdtempSync(join(tmpdir(), 'tfm-codegen-'));
afterAll(() => rmSync(out, { recursive: true }));

const linkedOn = (platform: 'android' | 'ios') =>
  Object.keys(dependencies)
    .filter((name) => dependencies[name].platforms[platform])
    .sort();

test('autolinking finds both projects and exactly the libraries that are set up', () => {
  expect(project.android.packageName).toBe(APP_ID);
  expect(project.ios.sourceDir).toBe(join(APP, 'ios'));
  expect(linkedOn('android')).toEqual(ON_BOTH);
  expect(linkedOn('ios')).toEqual(
    [...ON_BOTH, '@react-native-community/push-notification-ios'].sort(),
  );
});

test('every library is in the root node_modules, where the projects look', () => {
  const elsewhere = Object.entries(dependencies).filter(
    ([name, { root }]) => root !== join(APP, '../node_modules', name),
  );
  expect(elsewhere).toEqual([]);
});

test("codegen accepts every library's specs", async () => {
  await reactNative('codegen', '--platform', 'all', '--outputPath', out);
  const made = readdirSync(out, { recursive: true }).join('\n');
  const specs = Object.values(dependencies)
    .map(({ root }) => JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map(({ name }) => name);
  expect(specs.length).toBeGreaterThan(10);
  expect(specs.filter((name) => !made.includes(name))).toEqual([]);
  expect(existsSync(join(out, 'android'))).toBe(true);
});
