import type { Agency } from '../../agency';
import type { World } from '../../world';
import { modelAgencies } from './models';
import { forecastPages } from './pages';
import { weatherOf } from './weather';

export const forecastAgencies = (world: World): Agency[] => [
  ...modelAgencies(weatherOf(world)),
  forecastPages(world),
];
