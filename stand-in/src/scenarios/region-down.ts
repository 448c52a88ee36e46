import { officeAsked } from '../agencies/hazards/warnings-page';
import type { Scenario } from '../agency';
import typhoon from './typhoon';

export default {
  about: "The typhoon, with the Visayas office's warnings page down",
  agencies: (startMs) => [
    ({ url }) =>
      officeAsked(url) === 'visprsd' ? { status: 503, body: 'Service Unavailable' } : undefined,
    ...typhoon.agencies(startMs),
  ],
} satisfies Scenario;
