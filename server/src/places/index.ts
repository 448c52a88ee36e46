import type { Subject } from '../subject';
import { cityRoutes } from './routes';

export { type Province, provincesCoded, provincesNamed, townsNamed } from './match';
export { nearestTown, type Town, TOWNS } from './towns';

export const placesSubject = (): Subject => ({ sources: [], routes: cityRoutes });
