import { CATEGORY_NAMES } from '@tfm/core/cyclones/category';
import { phDate, phTime } from '@tfm/core/time';

import { type Issue, ISSUE_GAP_MS } from './issues';

export const clockOf = (ms: number): string => phTime(ms).format('h:mm A');
export const dateOf = (ms: number): string => phTime(ms).format('DD MMMM YYYY');

/** `5:00 AM tomorrow` */
export const nextIssueOf = (issuedMs: number): string => {
  const nextMs = issuedMs + ISSUE_GAP_MS;
  return `${clockOf(nextMs)} ${phDate(nextMs) === phDate(issuedMs) ? 'today' : 'tomorrow'}`;
};

export const nameOf = ({ localName, intlName, centre }: Issue): string =>
  (localName ?? intlName ?? `The ${CATEGORY_NAMES[centre.category]}`).toUpperCase();

export const headlineOf = (issue: Issue): string =>
  issue.final
    ? `“${nameOf(issue)}” NO LONGER THREATENS THE COUNTRY.`
    : `“${nameOf(issue)}” CONTINUES TO MOVE ${issue.movement.replace(/ at .*/, '').toUpperCase()}.`;

/** Headings are in capitals. */
export const proseOf = (issue: Issue): string[] => [
  'HAZARDS AFFECTING LAND AREAS',
  'This is made-up demonstration data. It is not a warning from PAGASA.',
  `Heavy rain from ${nameOf(issue)} may bring floods and landslides, especially in areas that are highly susceptible to them and where it has already rained for days.`,
  'The highest Wind Signal that may be hoisted during its passage is Wind Signal No. 5.',
  'TRACK AND INTENSITY OUTLOOK',
  'Heavy rain, severe winds and storm surge may be felt far from the center, and the track may still shift.',
];
