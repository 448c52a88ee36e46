import { MINUTE_MS } from '@tfm/core/time';
import moment from 'moment';

import type { Agency, FeedReply } from '../../agency';

const BUCKET_HOST = /^noaa-himawari([89])\.s3\.amazonaws\.com$/;
const SLOT_FOLDER = /^AHI-L1b-FLDK\/(\d{4}\/\d\d\/\d\d\/\d\d[0-5]0)\//;
const DELAY_MS = 12 * MINUTE_MS;
const HOUSEKEEPING = ['0240', '1440'];
const ALL_SEGMENTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export const SCAN_EVERY_MS = 10 * MINUTE_MS;

export const isScanned = (slotMs: number): boolean =>
  !HOUSEKEEPING.includes(moment.utc(slotMs).format('HHmm'));

export interface SegmentId {
  satellite: number;
  slotMs: number;
  segment: number;
}

export interface Holdings {
  /** Which of the segments that are due were published. By default, all of Himawari-9's. */
  has?(id: SegmentId): boolean;
  file(id: SegmentId): Uint8Array | Promise<Uint8Array>;
}

const keyOf = ({ satellite, slotMs, segment }: SegmentId): string =>
  moment
    .utc(slotMs)
    .format(
      `[AHI-L1b-FLDK]/YYYY/MM/DD/HHmm/[HS_H0${satellite}]_YYYYMMDD_HHmm_[B13_FLDK_R20_S${String(segment).padStart(2, '0')}10.DAT.bz2]`,
    );

const xml = (body: string, status = 200): FeedReply => ({
  status,
  type: 'application/xml',
  body: `<?xml version="1.0" encoding="UTF-8"?>\n${body}`,
});

const listing = (satellite: number, prefix: string, ids: SegmentId[]): FeedReply => {
  const contents = ids.map(
    (id) =>
      `<Contents><Key>${keyOf(id)}</Key><LastModified>${new Date(id.slotMs + DELAY_MS).toISOString()}</LastModified><StorageClass>STANDARD</StorageClass></Contents>`,
  );
  return xml(
    `<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/"><Name>noaa-himawari${satellite}</Name><Prefix>${prefix}</Prefix><KeyCount>${ids.length}</KeyCount><MaxKeys>1000</MaxKeys><IsTruncated>false</IsTruncated>${contents.join('')}</ListBucketResult>`,
  );
};

/** NOAA's two buckets, with the real delay and the two daily gaps. They hold band 13 only. */
export const himawariBuckets =
  ({ has = ({ satellite }) => satellite === 9, file }: Holdings): Agency =>
  async ({ url, nowMs }) => {
    const satellite = Number(BUCKET_HOST.exec(url.host)?.[1]);
    if (!satellite) return undefined;
    const prefix = url.searchParams.get('prefix');
    const path = prefix ?? url.pathname.slice(1);
    const slotMs = moment.utc(SLOT_FOLDER.exec(path)?.[1] ?? '', 'YYYY/MM/DD/HHmm', true).valueOf();
    const isDue = slotMs + DELAY_MS <= nowMs && isScanned(slotMs);
    const ids = ALL_SEGMENTS.map((segment) => ({ satellite, slotMs, segment })).filter(
      (id) => isDue && has(id) && keyOf(id).startsWith(path),
    );
    if (prefix !== null) return listing(satellite, prefix, ids);
    const id = ids.find((candidate) => keyOf(candidate) === path);
    return id ? { body: await file(id) } : xml('<Error><Code>NoSuchKey</Code></Error>', 404);
  };
