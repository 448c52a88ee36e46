import type { ModelLayerId } from './layers/definitions';
import { paintModelFrame } from './layers/paint';

export { readCityOutlook } from './sources/city-outlook/read';
export { readField as cropField, reduceBlock } from './sources/noaa/read-fields';
export { readSynopsis } from './sources/synopsis/read';

export const paintModelFrames = ({
  id,
  grids,
}: {
  id: ModelLayerId;
  grids: Float32Array[];
}): Uint8Array[] => grids.map((values) => paintModelFrame(id, values));

declare module '../workers/pool' {
  interface TaskGroups {
    forecast: typeof import('./tasks');
  }
}
