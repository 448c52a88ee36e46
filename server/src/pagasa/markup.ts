import { type CheerioAPI, load } from 'cheerio';

/** PAGASA's largest page has about 6,000. */
const MAX_TAGS = 50_000;

/** Parses HTML or XML. The time taken grows with the square of its depth, so its tags are counted first. */
export const loadMarkup = (markup: string | Uint8Array, options?: { xml: boolean }): CheerioAPI => {
  const text = typeof markup === 'string' ? markup : new TextDecoder().decode(markup);
  if (text.split('<', MAX_TAGS + 1).length > MAX_TAGS) {
    throw new Error('the document has too many tags');
  }
  return load(text, options);
};
