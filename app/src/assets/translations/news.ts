import { wording } from './wording';

export const news = wording({}, {});
