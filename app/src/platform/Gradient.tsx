import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from './Gradient.types';

export const Gradient = (props: GradientProps): ReactElement => <LinearGradient {...props} />;
