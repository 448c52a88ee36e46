/* eslint-disable @typescript-eslint/no-unused-vars */
import type { ReactElement } from 'react';
import type { Position } from '@tfm/core/geo/position';
export const StormApproach = (props: { place: Position }): ReactElement | null => null;
