import type { View } from 'react-native';

/** Wide enough to be read after a messaging app has passed it on. */
export const SHARED_WIDTH_PX = 1080;

export interface Capture {
  /** Resolves to the URI of a PNG of the view, `SHARED_WIDTH_PX` wide. */
  picture(view: View): Promise<string>;
  /** Whether a picture, which the view is showing, is all one colour. */
  isBlank(uri: string, shownIn: View): Promise<boolean>;
}
