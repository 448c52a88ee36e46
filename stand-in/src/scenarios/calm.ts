import { agenciesFor } from '../agencies';
import type { Scenario } from '../agency';

export default {
  about: 'No storm, and a few afternoon showers',
  agencies: (startMs) => agenciesFor({ startMs, cyclones: [] }),
} satisfies Scenario;
