import { wording } from './wording';

export const forecast = wording({}, {});
