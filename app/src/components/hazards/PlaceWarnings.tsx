/* eslint-disable @typescript-eslint/no-unused-vars */
import type { ReactElement } from 'react';
import type { City } from '@tfm/core/schemas/cities';
export const PlaceWarnings = (props: { city: City }): ReactElement | null => null;
