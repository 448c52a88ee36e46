import { cityRoutes } from '../http/routes/cities';
import type { Area } from './area';

export const placesArea = (): Area => ({ sources: [], routes: cityRoutes });
