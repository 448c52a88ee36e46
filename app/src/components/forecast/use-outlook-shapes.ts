/* eslint-disable @typescript-eslint/no-unused-vars */
import type { MapShapes, MapViewport } from '@/components/map/shapes';

const NONE: MapShapes = {};
export const useOutlookShapes = (): MapShapes => NONE;
