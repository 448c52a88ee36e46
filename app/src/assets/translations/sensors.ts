import { wording } from './wording';

export const sensors = wording({}, {});
