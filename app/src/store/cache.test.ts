import { readdirSync, statSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';

// A new run of the app on the same disk, with a limit of 1,000 bytes.
const launch = () => {
  jest.resetModules();
  const { cache } = require('./cache');
  const { settingsRecord } = require('./settings');
  const settings = settingsRecord.get();
  settingsRecord.get = () => ({ ...settings, cacheMaxMb: 0.001 });
  return { cache, writeFile: require('@dr.pogodin/react-native-fs').writeFile };
};

const folder = () => `${global.phoneDisk}/cache`;
const onDisk = () => readdirSync(folder()).sort();
const bytesOnDisk = () =>
  onDisk().reduce((sum, name) => sum + statSync(`${folder()}/${name}`).size, 0);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await launch().cache.clear();
});

test('the least recently used frame goes first, and an essential copy last', async () => {
  const { cache } = launch();
  for (const [name, essential] of [
    ['bulletin', true],
    ['a', false],
    ['b', false],
  ]) {
    await cache.put(name, new Uint8Array(300), essential);
    jest.advanceTimersByTime(1000);
  }
  expect(await cache.uri('a')).toBe(`file://${folder()}/a`);
  jest.advanceTimersByTime(1000);
  await cache.put('c', new Uint8Array(300));
  expect(onDisk()).toEqual(['a', 'bulletin', 'c']);
});

test('over any run of writes and restarts, the disk never stays over the limit', async () => {
  const write = fc.record({
    name: fc.constantFrom(...'abcdef'),
    bytes: fc.nat(1200),
    essential: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(write, { minLength: 1, maxLength: 5 }), { maxLength: 3 }),
      async (runs) => {
        for (const writes of runs) {
          const { cache } = launch();
          for (const { name, bytes, essential } of writes) {
            await cache.put(name, new Uint8Array(bytes), essential);
            expect(bytesOnDisk()).toBeLessThanOrEqual(1000);
          }
        }
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('a full disk costs the new item, and keeps the copy that it was to replace', async () => {
  const { cache, writeFile } = launch();
  await cache.put('forecast', 'old', true);
  writeFile.mockRejectedValue(new Error('ENOSPC'));
  expect(await cache.put('forecast', 'new', true)).toBe(false);
  expect(await cache.text('forecast')).toBe('old');
});

test('on a full disk, old frames make room for a bulletin', async () => {
  const { cache, writeFile } = launch();
  await cache.put('frame', new Uint8Array(300));
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await cache.put('bulletin', 'Parañaque', true)).toBe(true);
  expect(onDisk()).toEqual(['bulletin']);
  expect(await cache.text('bulletin')).toBe('Parañaque');
});

test('a half-written file is never served, and is gone after a restart', async () => {
  writeFileSync(`${folder()}/frame.1.partial`, 'half');
  expect(await launch().cache.uri('frame')).toBeNull();
  expect(onDisk()).toEqual([]);
});
