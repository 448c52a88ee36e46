export { paintRainfall } from './paint-rainfall';
export { readStationTable } from './sources/stations/read';

declare module '../workers/pool' {
  interface TaskGroups {
    sensors: typeof import('./tasks');
  }
}
