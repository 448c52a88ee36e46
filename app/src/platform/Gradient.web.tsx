import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { GradientProps } from './Gradient.types';

export const Gradient = ({ colors, style, ...props }: GradientProps): ReactElement => (
  <View
    {...props}
    style={[style, { backgroundImage: `linear-gradient(${colors.join(', ')})` } as ViewStyle]}
  />
);

// The browser build also offers this file to the chart library as react-native-linear-gradient.
export { Gradient as LinearGradient, Gradient as default };
