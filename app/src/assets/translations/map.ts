import { wording } from './wording';

export const map = wording({}, {});
