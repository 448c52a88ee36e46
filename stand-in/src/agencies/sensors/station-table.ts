import { KM_PER_DEGREE } from '@tfm/core/geo/position';
import { DAY_MS, floorTo, HOUR_MS, phTime } from '@tfm/core/time';

import { type Agency, html } from '../../agency';
import { cyclonesAt, type World } from '../../world';
import { rainMmAt, STEP_MS } from './rain';
import { STATIONS } from './station-sites';

const HEADINGS = [
  'Site ID',
  'Site Name',
  'Temperature',
  'Humidity',
  'Wind Speed',
  'Wind Direction',
  'Precipitation',
  'Pressure',
  'Solar Radiation',
  'Last Updated',
];
const WIND_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** By town. The real table has each of these faults. */
const DEAD = ['Santa Ana', 'Mulanay', 'Zamboanga City'];
const NO_THERMOMETER = ['San Marcelino', 'Villaba'];
const BROKEN_BAROMETER = ['San Enrique'];
const HEIGHTS_M: Record<string, number> = { 'La Trinidad': 1330, Atok: 2200, Indang: 300 };

const cellsOf = (world: World, index: number, nowMs: number): string[] => {
  const { id, name, lat, lon } = STATIONS[index];
  const [town] = name.split(',');
  const timeMs = floorTo(DEAD.includes(town) ? world.startMs - 2.3 * DAY_MS : nowMs, STEP_MS);
  const rainMm = rainMmAt(world, { lat, lon }, timeMs, 6);
  const heightM = HEIGHTS_M[town] ?? 10;
  const warmth = Math.cos(((timeMs / HOUR_MS - 6) * Math.PI) / 12);
  const wetness = Math.min(1, rainMm / 3);

  const [cyclone] = cyclonesAt(world, timeMs)
    .map((each) => ({ ...each, km: Math.hypot(lat - each.lat, lon - each.lon) * KM_PER_DEGREE }))
    .sort((a, b) => a.km - b.km);
  const cycloneKph = cyclone ? cyclone.windKph * Math.exp(-cyclone.km / 250) : 0;
  // Winds turn anticlockwise round a storm; with none, the northeast monsoon blows.
  const fromTurns = cyclone
    ? Math.atan2(lon - cyclone.lon, lat - cyclone.lat) / (2 * Math.PI) + 1.25
    : 0.125;

  const tempC = 27.5 + 3.5 * warmth * (1 - wetness) - 2 * wetness - heightM / 170;
  const humidityPct = 80 - 12 * warmth * (1 - wetness) + 17 * wetness;
  const pressureHpa = 1010 - heightM / 9 - cycloneKph / 3;
  const blind = NO_THERMOMETER.includes(town);
  return [
    id,
    name,
    `${blind ? '--' : Math.round(tempC)} °C`,
    `${blind ? '--' : Math.round(humidityPct)} %`,
    `${(3.6 * Math.round(1 + cycloneKph / 3.6)).toFixed(1)} km/hr`,
    WIND_POINTS[Math.round(fromTurns * 16) % 16],
    `${Math.round(rainMm)} mm/hr`,
    BROKEN_BAROMETER.includes(town) ? '503.2' : pressureHpa.toFixed(1),
    Math.max(0, 600 * warmth * (1 - wetness)).toFixed(1),
    phTime(timeMs).format('MMMM D, YYYY, h:mm a'),
  ];
};

export const stationPage = (rows: string[][]): string => {
  const line = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
  return `<!DOCTYPE html><html><body><table class="table">
<thead>${line('th', HEADINGS)}</thead>
<tbody>${rows.map((cells) => line('td', cells)).join('\n')}</tbody>
</table></body></html>`;
};

export const isStationTable = ({ host, pathname }: URL): boolean =>
  host === 'bagong.pagasa.dost.gov.ph' && pathname === '/automated-weather-station/';

/** PAGASA's table of automated weather stations. Like the real one, it has no history. */
export const stationTable =
  (world: World): Agency =>
  ({ url, nowMs }) =>
    isStationTable(url)
      ? html(stationPage(STATIONS.map((_, index) => cellsOf(world, index, nowMs))))
      : undefined;
