import { wording } from './wording';

export const typhoon = wording({}, {});
