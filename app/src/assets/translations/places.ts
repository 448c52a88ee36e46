import { wording } from './wording';

export const places = wording({}, {});
