import type { View } from 'react-native';

export interface Capture {
  /** Resolves to the URI of a PNG of the view. */
  picture(view: View): Promise<string>;
  /** Whether a picture, which the view is showing, is all one colour. */
  isBlank(uri: string, shownIn: View): Promise<boolean>;
}
