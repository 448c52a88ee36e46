import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { DAY_MS } from '@tfm/core/time';
import { toByteArray } from 'base64-js';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { type Capture, SHARED_WIDTH_PX } from './capture.types';

const THUMBNAIL = { format: 'png', result: 'base64', width: 96, height: 96 } as const;

/** A PNG of one colour packs to almost nothing; a thumbnail of any screen is several times this. */
const BLANK_UNDER_BYTES_PER_PIXEL = 0.06;

/** The library takes a size in pixels on Android, and in points on iOS. */
const sizeFor = (view: View): Promise<{ width: number; height: number }> =>
  new Promise((resolve) =>
    view.measure((_x, _y, shownWidth, shownHeight) => {
      const width = Platform.OS === 'ios' ? SHARED_WIDTH_PX / PixelRatio.get() : SHARED_WIDTH_PX;
      resolve({ width, height: Math.round((width * shownHeight) / shownWidth) });
    }),
  );

/** The files that this library and the map's write on Android, and leave there. */
const CAPTURE_NAME = /^(ReactNative-snapshot-image|AirMapSnapshot)/;

/** The app that a picture was shared with may read it much later, so each is kept for a day. */
const removeOldCaptures = async (dir: string): Promise<void> => {
  for (const { name, path, mtime } of await readDir(dir))
    if (CAPTURE_NAME.test(name) && Date.now() - Number(mtime) > DAY_MS) await unlink(path);
};

export const capture: Capture = {
  picture: async (view) => {
    const size = await sizeFor(view);
    const path = await captureRef(view, { format: 'png', result: 'tmpfile', ...size });
    if (Platform.OS === 'android')
      await Promise.allSettled(
        [CachesDirectoryPath, ExternalCachesDirectoryPath].map(removeOldCaptures),
      );
    return path.startsWith('file://') ? path : `file://${path}`;
  },
  isBlank: async (_uri, shownIn) => {
    const png = toByteArray((await captureRef(shownIn, THUMBNAIL)).replace(/\s/g, ''));
    const header = new DataView(png.buffer, png.byteOffset);
    return png.length < header.getUint32(16) * header.getUint32(20) * BLANK_UNDER_BYTES_PER_PIXEL;
  },
};
