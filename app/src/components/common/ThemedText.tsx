import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, useTheme } from '@/assets/theme';
import { device } from '@/platform/device';

const VARIANTS = {
  /** For rulers, legends and chart axes only. */
  small: { size: 12, line: 16, weight: '400', color: 'secondary' },
  caption: { size: 14, line: 19, weight: '400', color: 'secondary' },
  body: { size: 16, line: 22, weight: '400', color: 'text' },
  title: { size: 18, line: 24, weight: '700', color: 'ink' },
  figure: { size: 32, line: 38, weight: '300', color: 'ink' },
  hero: { size: 72, line: 80, weight: '300', color: 'text' },
} as const;

export type TextVariant = keyof typeof VARIANTS;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
  /** The most that the user's text size may enlarge it, where its room is fixed. */
  maxScale?: number;
}

/** A variant's face and size, for the few places that cannot use `ThemedText`. */
export const textStyleOf = (variant: TextVariant, maxScale = 2): TextStyle => {
  const { size, line, weight } = VARIANTS[variant];
  const scale = Math.min(device.unappliedTextScale, maxScale);
  return {
    fontFamily: device.fontFamily,
    fontSize: size * scale,
    lineHeight: line * scale,
    fontWeight: weight,
  };
};

/** All text goes through this. A title is a heading to screen readers. */
export const ThemedText = ({
  variant = 'body',
  color = VARIANTS[variant].color,
  bold,
  center,
  maxScale = 2,
  style,
  ...props
}: Props): ReactElement => (
  <Text
    role={variant === 'title' ? 'heading' : undefined}
    maxFontSizeMultiplier={maxScale}
    {...props}
    style={[
      textStyleOf(variant, maxScale),
      { color: useTheme().colors[color] },
      bold && { fontWeight: '700' },
      center && { textAlign: 'center' },
      style,
    ]}
  />
);
