import { HOUR_MS, MINUTE_MS } from '@tfm/core/time';

import type { Agency, SparseFile } from '../../agency';
import type { GribHeader } from './grib-writer';

/** Which file of NOAA's is asked for. `member` is left out for GFS. */
export type ModelFile = Pick<GribHeader, 'runMs' | 'hour' | 'member'>;

export interface ListedMessage {
  /** Variable, level and time, as the index names them. */
  name: string;
  length: number;
  bytes(): Uint8Array;
}

const PATHS = {
  GEFS: /^noaa-gefs-pds\.s3\.amazonaws\.com\/gefs\.(?<date>\d{8})\/(?<cycle>00|06|12|18)\/atmos\/pgrb2sp25\/(?<member>geavg|gec00|gep(?:0[1-9]|[12]\d|30))\.t\k<cycle>z\.pgrb2s\.0p25\.f(?<step>\d{3})(?<index>\.idx)?$/,
  GFS: /^noaa-gfs-bdp-pds\.s3\.amazonaws\.com\/gfs\.(?<date>\d{8})\/(?<cycle>00|06|12|18)\/atmos\/gfs\.t\k<cycle>z\.pgrb2\.0p25\.f(?<step>\d{3})(?<index>\.idx)?$/,
};

/** Steps appear one by one: the first 3 h 47 min after the run time, and step 132 after 5 h. */
export const isPublished = ({ runMs, hour }: ModelFile, nowMs: number): boolean =>
  hour % 3 === 0 && hour <= 240 && nowMs >= runMs + 3 * HOUR_MS + (47 + hour * 0.55) * MINUTE_MS;

const memberLabel = (member: ModelFile['member']): string => {
  if (member === undefined) return '';
  if (member === 'mean') return 'ens mean';
  return member === 0 ? 'ENS=low-res ctl' : `ENS=+${member}`;
};

const offsetsOf = (messages: ListedMessage[]): number[] =>
  messages.reduce((offsets, { length }, nth) => [...offsets, offsets[nth] + length], [0]);

const joined = (messages: ListedMessage[]): SparseFile => {
  const offsets = offsetsOf(messages);
  return {
    length: offsets[messages.length],
    read: (start, end) =>
      Buffer.concat(
        messages.flatMap((message, nth) =>
          offsets[nth] < end && offsets[nth + 1] > start
            ? [message.bytes().subarray(Math.max(0, start - offsets[nth]), end - offsets[nth])]
            : [],
        ),
      ),
  };
};

/** Plays a model's bucket: each file and its index. A file with no messages is not there. */
export const modelBucket =
  (
    model: keyof typeof PATHS,
    messagesOf: (file: ModelFile, nowMs: number) => ListedMessage[],
  ): Agency =>
  ({ url, nowMs }) => {
    const { date, cycle, member, step, index } =
      PATHS[model].exec(url.host + url.pathname)?.groups ?? {};
    if (!date) return undefined;
    const file: ModelFile = {
      runMs: Date.parse(`${date.slice(0, 4)}-${date.slice(4, 6)}-${date.slice(6)}T${cycle}:00Z`),
      hour: Number(step),
      member: member === 'geavg' ? 'mean' : member ? Number(member.slice(3)) : undefined,
    };
    const messages = messagesOf(file, nowMs);
    if (messages.length === 0) {
      return {
        status: 404,
        type: 'application/xml',
        body: '<Error><Code>NoSuchKey</Code></Error>',
      };
    }
    if (!index) return { body: joined(messages) };
    const offsets = offsetsOf(messages);
    const label = memberLabel(file.member);
    return {
      body: messages
        .map(({ name }, nth) => `${nth + 1}:${offsets[nth]}:d=${date}${cycle}:${name}:${label}\n`)
        .join(''),
    };
  };
