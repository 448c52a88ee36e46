import { squeeze } from '@tfm/core/text';

import { FILES } from '../../../pagasa/hosts';
import { loadMarkup } from '../../../pagasa/markup';
import { pdfLink } from './read-bulletin-page';

const MAX_ADVISORIES = 4;

/** The advisories' PDFs. It is empty only where the page says, in words, that there is none. */
export const readAdvisoryPage = (bytes: Uint8Array): string[] => {
  const $ = loadMarkup(bytes);
  const text = squeeze($('body').text());
  if (/No Active Tropical Cyclone outside/i.test(text)) return [];

  const links = $('a, iframe, embed, object')
    .toArray()
    .flatMap(({ attribs }) => pdfLink(attribs.href ?? attribs.src ?? attribs.data))
    .filter((url) => /tcadvisory[^/]*$/i.test(url));
  if (links.length > 0) return [...new Set(links)].slice(0, MAX_ADVISORIES);
  // The page's form during an advisory is not confirmed, but the newest one has a fixed address.
  if (/Tropical Cyclone Advisory/i.test(text)) return [`${FILES}/tcadvisory.pdf`];
  throw new Error('the advisory page neither shows an advisory nor says that there is none');
};
