import { floorTo, MINUTE_MS, phTime } from '@tfm/core/time';

import type { FeedClient, FeedRequest } from '../../../feeds/client';
import { FeedError } from '../../../feeds/feed-error';

export const FLOOD_SYSTEM_HOST = 'pasig-marikina-tullahanffws.pagasa.dost.gov.ph';
export const STEP_MIN = 10;
export const GAUGES_AT_ONCE = 3;

const MAX_BYTES = 256 * 2 ** 10;

const BROKEN_CHAIN_CODES = ['UNABLE_TO_VERIFY_LEAF_SIGNATURE', 'UNABLE_TO_GET_ISSUER_CERT_LOCALLY'];

const MISSING_CERTIFICATE =
  "the flood system's server leaves out its intermediate certificate. Download " +
  '"GlobalSign GCC R46 OV TLS CA 2025" from ' +
  'http://secure.globalsign.com/cacert/gsgccr46ovtlsca2025.crt, convert it to PEM ' +
  '(openssl x509 -inform DER), set NODE_EXTRA_CA_CERTS to that file and restart';

const ask = async (
  feed: FeedClient,
  path: string,
  options: Omit<FeedRequest, 'url'> = {},
): Promise<Buffer> => {
  try {
    const url = `https://${FLOOD_SYSTEM_HOST}${path}`;
    return await feed.get({ url, maxBytes: MAX_BYTES, ...options });
  } catch (error) {
    if (error instanceof FeedError && BROKEN_CHAIN_CODES.includes(error.details.code ?? '')) {
      throw new FeedError(MISSING_CERTIFICATE, error.details);
    }
    throw error;
  }
};

const ymdhm = (timeMs: number): string =>
  phTime(floorTo(timeMs, STEP_MIN * MINUTE_MS)).format('YYYYMMDDHHmm');

export const askStreamList = (feed: FeedClient): Promise<Buffer> =>
  ask(feed, '/water/main_list.do');

export const askRainList = (feed: FeedClient, timeMs: number): Promise<Buffer> =>
  ask(feed, `/rainfall/map_list.do?ymdhm=${ymdhm(timeMs)}`, { once: true });

/** A gauge's 24 hours up to a time. */
export const askHistory = (
  feed: FeedClient,
  section: 'water' | 'rainfall',
  code: string,
  endMs: number,
): Promise<Buffer> =>
  ask(feed, `/${section}/detail_list.do`, { form: { obscd: code, ymdhm: ymdhm(endMs) } });
