import { useWindowDimensions } from 'react-native';

import { device } from '@/platform/device';

const ROW_NEEDS_WIDTH = 310;

/** Whether the screen, measured in the user's size of text, is too narrow for a row of figures. */
export const useIsCramped = (neededWidth = ROW_NEEDS_WIDTH): boolean =>
  useWindowDimensions().width / device.useTextScale() < neededWidth;
