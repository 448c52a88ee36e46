import { wording } from './wording';

export const alerts = wording({}, {});
