import type { ViewProps } from 'react-native';

/** A view whose background runs through the colours from top to bottom. */
export interface GradientProps extends ViewProps {
  colors: string[];
}
