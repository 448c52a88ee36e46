import moment from 'moment';

import type { FeedRequest } from '../../../feeds/client';

/** Himawari-9 is in service. Himawari-8 stands by, and has taken over for weeks at a time. */
export const SATELLITES = [9, 8] as const;
export type Satellite = (typeof SATELLITES)[number];

/** The clean infrared window, 10.4 µm. */
export const BAND = 13;
/** Of the full disk's ten, those from the equator to 32°N. */
export const SEGMENTS = [3, 4, 5];

/** A real segment is under 3.5 MB, and cannot be much larger than its 6 MB unpacked. */
const MAX_SEGMENT_BYTES = 7_000_000;
const MAX_LISTING_BYTES = 200_000;

export const hostOf = (satellite: Satellite): string =>
  `noaa-himawari${satellite}.s3.amazonaws.com`;

const prefixOf = (satellite: Satellite, slotMs: number): string =>
  moment
    .utc(slotMs)
    .format(`[AHI-L1b-FLDK]/YYYY/MM/DD/HHmm/[HS_H0${satellite}]_YYYYMMDD_HHmm_[B${BAND}]`);

export const segmentKey = (satellite: Satellite, slotMs: number, segment: number): string =>
  `${prefixOf(satellite, slotMs)}_FLDK_R20_S0${segment}10.DAT.bz2`;

export const listingRequest = (satellite: Satellite, slotMs: number): FeedRequest => ({
  url: `https://${hostOf(satellite)}/?list-type=2&prefix=${prefixOf(satellite, slotMs)}`,
  maxBytes: MAX_LISTING_BYTES,
  once: true,
});

export const segmentRequest = (
  satellite: Satellite,
  slotMs: number,
  segment: number,
): FeedRequest => ({
  url: `https://${hostOf(satellite)}/${segmentKey(satellite, slotMs, segment)}`,
  maxBytes: MAX_SEGMENT_BYTES,
  once: true,
});
