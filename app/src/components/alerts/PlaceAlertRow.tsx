/* eslint-disable @typescript-eslint/no-unused-vars */
import type { ReactElement } from 'react';
import type { SavedPlace } from '@tfm/core/places/saved-place';
export const PlaceAlertRow = (props: { place: SavedPlace }): ReactElement | null => null;
