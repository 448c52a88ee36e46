import { parsePhTime } from '@tfm/core/time';
import { z } from 'zod';

export interface MosaicLink {
  timeMs: number;
  url: string;
}

const timelineSchema = z.object({ rainfall_estimate: z.array(z.object({ url: z.url() })) });

/** The file name holds the Philippine time, then four random characters that may be digits too. */
const NAME_TIME = /_(\d{14})[^/]*$/;

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    throw new Error('the radar index is not JSON');
  }
};

/** The mosaics that PAGASA's radar index lists, newest first. */
export const readTimeline = (bytes: Buffer): MosaicLink[] => {
  const text = bytes.toString().trim();
  if (!text) {
    throw new Error(
      'PAGASA answered with an empty radar index, as it may to any caller but its own site; ' +
        'with its agreement, give the headers that it asks for in SOURCE_HEADERS under "radar"',
    );
  }
  const { data } = timelineSchema.safeParse(parseJson(text));
  if (!data) throw new Error('the radar index has no list of rainfall_estimate addresses');
  const links = data.rainfall_estimate.map(({ url }) => {
    const timeMs = parsePhTime(NAME_TIME.exec(url)?.[1] ?? '', ['YYYYMMDDHHmmss']);
    if (timeMs === null) throw new Error('the radar index lists a mosaic with no time in its name');
    return { timeMs, url };
  });
  return links.sort((a, b) => b.timeMs - a.timeMs);
};
