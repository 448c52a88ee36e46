import type * as outlines from '@tfm/core/places/outlines';

export type Outlines = typeof outlines;

/** The towns' outlines, which are part of the app but are not run, or fetched, until asked for. */
export const loadOutlines = (): Promise<Outlines> => import('@tfm/core/places/outlines');
