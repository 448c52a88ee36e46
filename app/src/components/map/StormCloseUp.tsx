/* eslint-disable @typescript-eslint/no-unused-vars */
import type { ReactElement } from 'react';
import type { MapShapes } from './shapes';
export const StormCloseUp = (props: {
  typhoonId: string;
  shapesAt(frameTimeMs: number | null): MapShapes;
}): ReactElement | null => null;
