import { wording } from './wording';

export const hazards = wording({}, {});
