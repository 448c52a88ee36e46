import { readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';
import sharp from 'sharp';

import { capture } from './capture';

const CARD = { measure: (done) => done(0, 0, 300, 450) };
const pictureOn = async (system) => {
  jest.replaceProperty(Platform, 'OS', system);
  return fileURLToPath(await capture.picture(CARD));
};

beforeEach(() => global.wipePhoneDisk?.());

test.each(['android', 'ios'])('on %s, the picture is a file 1080 px wide', async (system) => {
  const file = await pictureOn(system);
  expect(await sharp(file).metadata()).toMatchObject({ width: 1080, height: 1620 });
});

test("on Android, a capture clears away earlier days' pictures and nothing else", async () => {
  const [old, recent] = [await pictureOn('android'), await pictureOn('android')];
  const others = ['AirMapSnapshot1.png', 'other.png'].map((name) => `${global.phoneDisk}/${name}`);
  others.forEach((path) => writeFileSync(path, ''));
  const twoDaysAgoS = Date.now() / 1000 - 2 * 86_400;
  [old, ...others].forEach((path) => utimesSync(path, twoDaysAgoS, twoDaysAgoS));

  const kept = [recent, await pictureOn('android'), 'other.png'].map((path) => basename(path));
  expect(readdirSync(global.phoneDisk).sort()).toEqual(kept.sort());
});
