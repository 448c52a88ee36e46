export { paintRainfall } from '../../products/sensors/paint-rainfall';
export { readStationTable } from '../../sources/stations/read';
