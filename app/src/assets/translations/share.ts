import { wording } from './wording';

export const share = wording({}, {});
