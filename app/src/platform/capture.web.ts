import { captureRef } from 'react-native-view-shot';

import type { Capture } from './capture.types';

export const capture: Capture = {
  picture: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
  isBlank: async (uri) => {
    const image = await createImageBitmap(await (await fetch(uri)).blob());
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    canvas.drawImage(image, 0, 0);
    const pixels = new Uint32Array(
      canvas.getImageData(0, 0, image.width, image.height).data.buffer,
    );
    return pixels.every((pixel) => pixel === pixels[0]);
  },
};
