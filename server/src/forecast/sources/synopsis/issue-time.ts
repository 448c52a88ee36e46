import { squeeze } from '@tfm/core/text';

import { readDateTimeMs } from '../../../pagasa/printed-times';

/** It stops short of a validity line, whose time is not the issue's. */
const ISSUED = /\bissued\b((?:(?!valid).){0,60})/i;

/** Reads `Issued at: 4:00 AM, 29 January 2026`, as PAGASA's pages are dated. */
export const readIssueTime = (text: string): number => {
  const issuedMs = readDateTimeMs(ISSUED.exec(squeeze(text))?.[1] ?? '');
  if (issuedMs === null) throw new Error('the page does not say when it was issued');
  return issuedMs;
};
