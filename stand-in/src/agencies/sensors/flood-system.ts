import type { Position } from '@tfm/core/geo/position';
import { floorTo, HOUR_MS, parsePhTime, phDayStartMs, toIso } from '@tfm/core/time';

import { type Agency, json } from '../../agency';
import type { World } from '../../world';
import { rainMmAt, STEP_MS } from './rain';

export const FLOOD_SYSTEM_HOST = 'pasig-marikina-tullahanffws.pagasa.dost.gov.ph';
const HISTORY_STEPS = 144;

interface Gauge extends Position {
  code: string;
  name: string;
  /** Hours from the scenario's start between which it sends nothing. */
  silent?: [from: number, to: number];
}

interface StreamGauge extends Gauge {
  /** It rises to this level over the day before the scenario's start, and stays there. */
  levelM: number;
  riseM: number;
  thresholds?: [alert: number, alarm: number, critical: number];
  unplaced?: boolean;
}

// prettier-ignore
const STREAM_GAUGES: StreamGauge[] = [
  { code: '90000201', name: 'Marikina Sample Bridge', lat: 14.65, lon: 121.1, levelM: 12.5, riseM: 3.4, thresholds: [10, 12, 14], silent: [-11, -9] },
  { code: '90000202', name: 'Taytay Sample Floodway', lat: 14.54, lon: 121.13, levelM: 11.8, riseM: 0.4 },
  { code: '90000203', name: 'Pasig Sample Ferry', lat: 14.57, lon: 121.06, levelM: 11.2, riseM: 0.6, thresholds: [13, 14, 15], silent: [-5, Infinity] },
  { code: '90000204', name: 'Rodriguez Sample Gorge', lat: 14.74, lon: 121.17, levelM: 26.3, riseM: 4.5, thresholds: [24, 25, 26] },
  { code: '90000205', name: 'Valenzuela Sample Bridge', lat: 14.7, lon: 120.99, levelM: 15.3, riseM: 1.6, thresholds: [15, 16, 17] },
  { code: '90000206', name: 'Manila Sample Wharf', lat: 14.59, lon: 120.99, levelM: 10.9, riseM: 0.3, thresholds: [12, 12.5, 13] },
  { code: '90000207', name: 'Quezon City Sample Creek', lat: 14.64, lon: 121.03, levelM: 20.1, riseM: 0.8, thresholds: [22, 23, 24] },
  { code: '90000208', name: 'Unmapped Sample Gate', lat: 14.6, lon: 121.09, levelM: 12, riseM: 0.5, unplaced: true },
];

// prettier-ignore
const RAIN_GAUGES: Gauge[] = [
  { code: '90000101', name: 'Marikina Sample Bridge', lat: 14.65, lon: 121.1 },
  { code: '90000102', name: 'Antipolo Sample Ridge', lat: 14.62, lon: 121.24 },
  { code: '90000103', name: 'Rodriguez Sample Peak', lat: 14.79, lon: 121.21 },
  { code: '90000104', name: 'Taguig Sample Park', lat: 14.51, lon: 121.05 },
  { code: '90000105', name: 'Caloocan Sample School', lat: 14.75, lon: 121.03, silent: [-14, -6] },
  { code: '90000106', name: 'Pasay Sample Depot', lat: 14.54, lon: 121, silent: [-Infinity, Infinity] },
];

const timestr = (ms: number): string => toIso(ms).slice(0, 16).replace('T', ' ');

/** Newest first, as the agency lists them. */
const stepsTo = (endMs: number): number[] =>
  Array.from({ length: HISTORY_STEPS }, (_, step) => endMs - step * STEP_MS);

/**
 * PAGASA's Pasig-Marikina-Tullahan flood system, with made-up gauges. The list of rain gauges has
 * no real capture: its shape is taken from other programs' requests. `marikinaLevelM` takes over
 * the Marikina gauge, whose thresholds are 10, 12 and 14 m.
 */
export const floodSystem = (world: World, marikinaLevelM?: (ms: number) => number): Agency => {
  const hourOf = (ms: number): number => (ms - world.startMs) / HOUR_MS;
  const isSilent = ({ silent }: Gauge, ms: number): boolean =>
    !!silent && hourOf(ms) > silent[0] && hourOf(ms) < silent[1];

  const level = (gauge: StreamGauge, ms: number): string => {
    if (marikinaLevelM && gauge === STREAM_GAUGES[0]) return marikinaLevelM(ms).toFixed(2);
    const hour = isSilent(gauge, ms) ? (gauge.silent?.[0] ?? 0) : hourOf(ms);
    const toRise = Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, (-hour - 0.5) / 22))) ** 2;
    // With no storm, a river stays where it would have risen from.
    const value = (gauge.levelM - gauge.riseM * (world.cyclones.length > 0 ? toRise : 1)).toFixed(
      2,
    );
    if (!isSilent(gauge, ms)) return value;
    // The agency's two ways of having no reading.
    return gauge.silent?.[1] === Infinity ? `${value}(*)` : '0.00';
  };

  const levelRow = (gauge: StreamGauge, ms: number): object => ({
    obsnm: gauge.name,
    timestr: timestr(ms),
    wl: level(gauge, ms),
    wl10m: level(gauge, ms - STEP_MS),
    wlchange: '-',
    alertwl: gauge.thresholds?.[0].toFixed(2) ?? null,
    alarmwl: gauge.thresholds?.[1].toFixed(2) ?? null,
    criticalwl: gauge.thresholds?.[2].toFixed(2) ?? null,
  });

  const rainRows = (gauge: Gauge, endMs: number): object[] => {
    const steps = stepsTo(endMs)
      .filter((ms) => !isSilent(gauge, ms))
      .map((ms) => ({ ms, rf: rainMmAt(world, gauge, ms).toFixed(1) }));
    return steps.map(({ ms, rf }) => ({
      obsnm: gauge.name,
      timestr: timestr(ms),
      rf,
      rfday: steps
        .filter((step) => step.ms <= ms && step.ms >= phDayStartMs(ms))
        .reduce((sum, step) => sum + Number(step.rf), 0)
        .toFixed(1),
    }));
  };

  return ({ url, method, form, nowMs }) => {
    if (url.host !== FLOOD_SYSTEM_HOST) return undefined;
    const latestMs = floorTo(nowMs, STEP_MS);
    const askedMs = parsePhTime(form.get('ymdhm') ?? '', ['YYYYMMDDHHmm']);
    const endMs = Math.min(askedMs ?? latestMs, latestMs);
    const asked = <Each extends Gauge>(gauges: Each[]): Each[] =>
      gauges.filter(({ code }) => code === form.get('obscd'));

    switch (`${method} ${url.pathname}`) {
      case 'GET /water/main_list.do':
        return json(
          STREAM_GAUGES.map((gauge) => ({
            obscd: gauge.code,
            agctype: '001',
            lon: gauge.unplaced ? null : gauge.lon,
            lat: gauge.unplaced ? null : gauge.lat,
            ymdhm: timestr(endMs).replace(/\D/g, ''),
            ...levelRow(gauge, endMs),
            wl30m: level(gauge, endMs - 3 * STEP_MS),
            wl1h: level(gauge, endMs - HOUR_MS),
            wl2h: level(gauge, endMs - 2 * HOUR_MS),
            icon: null,
          })),
        );
      case 'POST /water/detail_list.do':
        return json(
          asked(STREAM_GAUGES).flatMap((gauge) => stepsTo(endMs).map((ms) => levelRow(gauge, ms))),
        );
      case 'GET /rainfall/map_list.do':
        return json(
          RAIN_GAUGES.map((gauge) => ({
            obscd: gauge.code,
            obsnm: gauge.name,
            lat: gauge.lat,
            lon: gauge.lon,
            rf1hr: isSilent(gauge, endMs) ? null : rainMmAt(world, gauge, endMs, 6).toFixed(1),
          })),
        );
      case 'POST /rainfall/detail_list.do':
        return json(asked(RAIN_GAUGES).flatMap((gauge) => rainRows(gauge, endMs)));
      default:
        return undefined;
    }
  };
};
