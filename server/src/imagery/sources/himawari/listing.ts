import { loadMarkup } from '../../../pagasa/markup';

/** The keys in an S3 listing. */
export const readListing = (bytes: Uint8Array): string[] => {
  const $ = loadMarkup(bytes, { xml: true });
  const keyCount = $('ListBucketResult > KeyCount').text();
  if (!keyCount) throw new Error('the reply is not an S3 listing');
  const keys = $('Contents > Key')
    .toArray()
    .map((key) => $(key).text());
  if (keys.length !== Number(keyCount)) throw new Error('the S3 listing is cut off');
  return keys;
};
