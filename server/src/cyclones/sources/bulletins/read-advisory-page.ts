import { squeeze } from '@tfm/core/text';

import { FILES } from '../../../pagasa/hosts';
import { loadMarkup } from '../../../pagasa/markup';
import { pdfLink } from './read-bulletin-page';

const MAX_ADVISORIES = 4;
const MENUS = 'nav, footer, .navbar, .dropdown-menu';
const NUMBERED = /Tropical Cyclone Advisory\s*(?:N[or]\.?|#)?\s*\d/i;

/** The advisories' PDFs. It is empty only where the page says, in words, that there is none. */
export const readAdvisoryPage = (bytes: Uint8Array): string[] => {
  const $ = loadMarkup(bytes);
  // The site's menu names the product on every page, the one for "not found" included.
  const links = $('a, iframe, embed, object').not(`:is(${MENUS}) *`).toArray();
  $(`${MENUS}, a, script, style`).remove();
  const text = squeeze($('body').text());
  if (/No Active Tropical Cyclone outside/i.test(text)) return [];

  const urls = links
    .flatMap(({ attribs }) => pdfLink(attribs.href ?? attribs.src ?? attribs.data))
    .filter((url) => /tcadvisory[^/]*$/i.test(url));
  if (urls.length > 0) return [...new Set(urls)].slice(0, MAX_ADVISORIES);
  // The page's form during an advisory is not confirmed, but the newest one has a fixed address.
  if (NUMBERED.test(text)) return [`${FILES}/tcadvisory.pdf`];
  throw new Error('the advisory page neither shows an advisory nor says that there is none');
};
