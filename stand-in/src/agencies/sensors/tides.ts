import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from '@tfm/core/time';

import { type Agency, json } from '../../agency';

const STEP_MS = 3 * MINUTE_MS;
const LUNAR_HALF_DAY_MS = 12.42 * HOUR_MS;
const REPORTING = ['mani', 'lega', 'davo', 'subi', 'curri'];
const SILENT = ['luba'];

/** The IOC's sea level service. Made up: no reply for a Philippine gauge has been captured. */
export const tideGauges: Agency = ({ url, nowMs }) => {
  if (url.host !== 'www.ioc-sealevelmonitoring.org' || url.pathname !== '/service.php') {
    return undefined;
  }
  const code = url.searchParams.get('code') ?? '';
  if (SILENT.includes(code)) return json([]);
  const phase = REPORTING.indexOf(code);
  if (phase < 0) return json([{ error: 'Incorrect code' }]);

  const rows = [];
  for (let ms = floorTo(nowMs - DAY_MS, STEP_MS); ms <= nowMs; ms += STEP_MS) {
    const angle = (2 * Math.PI * ms) / LUNAR_HALF_DAY_MS + phase;
    const levelM = 0.35 * Math.sin(angle) + 0.3 * Math.sin(angle / 2);
    const spikeM = ms % (7 * HOUR_MS) === 0 ? 4 : 0;
    const stime = new Date(ms).toISOString().slice(0, 19).replace('T', ' ');
    rows.push(
      { slevel: 12.6, stime, sensor: 'bat' },
      { slevel: Number((5.1 + levelM).toFixed(3)), stime, sensor: 'prs' },
      { slevel: Number((2.4 + levelM + spikeM).toFixed(3)), stime, sensor: 'rad' },
    );
  }
  return json(rows);
};
