import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import type { Capture } from './capture.types';

const THUMBNAIL = { format: 'png', result: 'base64', width: 96, height: 96 } as const;

/** A PNG of one colour packs to almost nothing; a thumbnail of any screen is several times this. */
const BLANK_UNDER_BYTES_PER_PIXEL = 0.06;

export const capture: Capture = {
  picture: async (view) => {
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    return path.startsWith('file://') ? path : `file://${path}`;
  },
  isBlank: async (_uri, shownIn) => {
    const png = toByteArray((await captureRef(shownIn, THUMBNAIL)).replace(/\s/g, ''));
    const header = new DataView(png.buffer, png.byteOffset);
    return png.length < header.getUint32(16) * header.getUint32(20) * BLANK_UNDER_BYTES_PER_PIXEL;
  },
};
