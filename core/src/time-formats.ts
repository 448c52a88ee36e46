// Times in the agencies' formats. The app imports none of this, which spares it moment.
import moment from 'moment';

import { MINUTE_MS, PH_OFFSET_MS } from './time';

/** An instant on the Philippine clock, whatever the device's zone. */
export const phTime = (ms: number): moment.Moment =>
  moment.utc(ms).utcOffset(PH_OFFSET_MS / MINUTE_MS);

/** Reads a Philippine time that an agency printed in one of the given moment formats. */
export const parsePhTime = (text: string, formats: string[]): number | null => {
  const parsed = moment.utc(text, formats, 'en', true);
  return parsed.isValid() ? parsed.valueOf() - PH_OFFSET_MS : null;
};
