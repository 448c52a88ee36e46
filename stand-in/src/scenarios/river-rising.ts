import { MINUTE_MS } from '@tfm/core/time';

import { agenciesFor } from '../agencies';
import { floodSystem } from '../agencies/sensors/flood-system';
import type { Scenario } from '../agency';

/**
 * Fine weather, with the Marikina gauge (`stream-90000201`; alert 10 m, alarm 12, critical 14) at
 * the level given for each minute from the start. It is read every ten minutes.
 */
export const riverAt = (levelM: (minute: number) => number): Scenario => ({
  about: 'The Marikina River rises through its alert, alarm and critical levels in an hour',
  agencies: (startMs) => {
    const world = { startMs, cyclones: [] };
    return [floodSystem(world, (ms) => levelM((ms - startMs) / MINUTE_MS)), ...agenciesFor(world)];
  },
});

export default riverAt((minute) => Math.min(15, Math.max(8, 9.5 + minute / 10)));
