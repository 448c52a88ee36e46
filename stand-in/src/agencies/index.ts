import type { Agency } from '../agency';
import type { World } from '../world';
import { cycloneAgencies } from './cyclones';
import { forecastAgencies } from './forecast';
import { hazardAgencies } from './hazards';
import { imageryAgencies } from './imagery';
import { sensorAgencies } from './sensors';

/** Every feed, reporting on one made-up world. */
export const agenciesFor = (world: World): Agency[] =>
  [forecastAgencies, imageryAgencies, cycloneAgencies, sensorAgencies, hazardAgencies].flatMap(
    (agencies) => agencies(world),
  );
