import { wording } from './wording';

export const settings = wording({}, {});
