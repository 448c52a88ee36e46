import { useWindowDimensions } from 'react-native';

import { device } from '@/platform/device';

const ROW_NEEDS_WIDTH = 300;

/** Whether text is so large for the screen that a row of figures has to take two lines. */
export const useIsCramped = (): boolean =>
  useWindowDimensions().width / device.useTextScale() < ROW_NEEDS_WIDTH;
