import { squeeze } from '@tfm/core/text';
import { parsePhTime } from '@tfm/core/time';

const ISSUED =
  /issued at ?:? ?(\d{1,2}):(\d\d) ?([ap])\.?m\.?,? ?(?:today,? )?(\d{1,2}) ([a-z]+),? (\d{4})/i;

/** Reads `Issued at: 4:00 AM, 29 January 2026`, as PAGASA's forecast pages are dated. */
export const readIssueTime = (text: string): number => {
  const [, hour, minute, half, day, month, year] = ISSUED.exec(squeeze(text)) ?? [];
  const issuedMs = parsePhTime(
    `${Number(hour)}:${minute} ${half}m ${Number(day)} ${month} ${year}`,
    ['h:mm a D MMMM YYYY', 'h:mm a D MMM YYYY'],
  );
  if (issuedMs === null) throw new Error('the page does not say when it was issued');
  return issuedMs;
};
