import { type ListedMessage, modelBucket } from '../agencies/forecast/buckets';
import type { Scenario } from '../agency';
import { recordedFile } from '../recorded';

const RUN_MS = Date.parse('2020-06-26T12:00Z');

/** The captures came with no index, so each one's messages are named here, by step. */
const CAPTURES: Record<number, Record<string, string[]>> = {
  0: {
    'f000-prmsl': ['PRMSL:mean sea level:anl'],
    'f000-tmp2m': ['TMP:2 m above ground:anl'],
    'f000-rh2m': ['RH:2 m above ground:anl'],
    'f000-wind10m': ['UGRD:10 m above ground:anl', 'VGRD:10 m above ground:anl'],
  },
  3: { 'f003-apcp': ['APCP:surface:0-3 hour acc fcst', 'APCP:surface:0-3 hour acc fcst'] },
  6: { 'f006-apcp': ['APCP:surface:0-6 hour acc fcst', 'APCP:surface:0-6 hour acc fcst'] },
};

const messagesOf = ([capture, names]: [string, string[]]): ListedMessage[] => {
  let rest = recordedFile(`forecast/gfs/20200626-12z-${capture}.grib2`);
  return names.map((name) => {
    const message = rest.subarray(0, rest.readUInt32BE(12));
    rest = rest.subarray(message.length);
    return { name, length: message.length, bytes: () => message };
  });
};

export default {
  about: 'The first six hours of the real GFS run of 26 June 2020, with no GEFS',
  clockStart: '2020-06-26T22:30:00+08:00',
  agencies: () => {
    const steps = new Map(
      Object.entries(CAPTURES).map(([hour, files]) => [
        Number(hour),
        Object.entries(files).flatMap(messagesOf),
      ]),
    );
    return [modelBucket('GFS', ({ runMs, hour }) => (runMs === RUN_MS && steps.get(hour)) || [])];
  },
} satisfies Scenario;
