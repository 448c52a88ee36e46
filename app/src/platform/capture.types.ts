import type { View } from 'react-native';

/** Wide enough to be read after a messaging app has passed it on. */
export const SHARED_WIDTH_PX = 1080;

export interface Capture {
  /** Resolves to the URI of a PNG of the view, `widthPx` wide or as wide as it is on screen. */
  picture(view: View, widthPx?: number): Promise<string>;
  /** Whether a picture, which the view is showing, is all one colour. */
  isBlank(uri: string, shownIn: View): Promise<boolean>;
}
