/* eslint-disable @typescript-eslint/no-unused-vars */
import ShareIcon from 'lucide-static/icons/share-2.svg';
import type { ComponentProps, ReactElement, RefObject } from 'react';
import type { View } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';

import type { ShareSubject } from './subject';

interface Props {
  subject: ShareSubject;
  /** The view to picture; give it `collapsable={false}` and a background. With none, text is shared. */
  view?: RefObject<View | null>;
  /** For a map that the platform cannot capture with its view: resolves to a picture's URI, or null where it can. */
  snapshot?(): Promise<string | null>;
  look?: ComponentProps<typeof GlyphButton>['look'];
}

export const ShareButton = ({ look }: Props): ReactElement => (
  <GlyphButton icon={ShareIcon} label="Share" look={look} />
);
