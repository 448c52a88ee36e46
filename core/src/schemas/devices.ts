import { z } from 'zod';

import { MAX_LABEL_CHARS, MAX_SAVED_PLACES, readLabel } from '../places/saved-place';
import { CLOCK_TIME_PATTERN, DEFAULT_SETTINGS, SETTING_CHOICES } from '../settings';
import { isoTime, latitude, longitude } from './common';

const token = z
  .string()
  .trim()
  // It goes into the path of a request to the gateway.
  .regex(/^[\w:-]{1,400}$/, 'must be 1 to 400 letters, digits, "_", ":" or "-"')
  .describe("The phone's push token. It is the record's only key, and a secret");

const clockTime = z.string().regex(CLOCK_TIME_PATTERN, 'must be HH:MM').nullable().default(null);

const label = z.string().transform((typed, context) => {
  const read = readLabel(typed);
  if ('label' in read) return read.label;
  context.addIssue(`must be 1 to ${MAX_LABEL_CHARS} characters`);
  return z.NEVER;
});

const alertPlaceSchema = z.object({
  name: label,
  lat: latitude,
  lon: longitude,
  stationId: z.string().min(1).max(100).nullable().default(null),
  lastAlertAt: isoTime.nullable().default(null).describe('The last alert that the phone knows of'),
});

export const deviceSchema = z.object({
  token,
  places: z
    .array(alertPlaceSchema)
    .max(MAX_SAVED_PLACES, `must hold at most ${MAX_SAVED_PLACES} places`)
    .describe('The places with alerts on. An empty list deletes the record'),
  rainAlertPct: z.literal(SETTING_CHOICES.rainAlertPct).default(DEFAULT_SETTINGS.rainAlertPct),
  quietStart: clockTime,
  quietEnd: clockTime,
  timeZone: z.string().max(64).default('Asia/Manila').describe('The IANA zone of the quiet hours'),
  language: z.enum(['en', 'fil']).default('en'),
  rainUnit: z.enum(SETTING_CHOICES.rainUnit).default(DEFAULT_SETTINGS.rainUnit),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceTokenSchema = z.object({ token });

export const registrationSchema = z.object({
  push: z
    .boolean()
    .describe('Whether this server will push to the phone. If not, it has kept no record of it'),
  lastAlerts: z
    .record(z.string(), isoTime)
    .describe(
      'Alerts of the last 6 h from either side, by "station:ID" or "LAT,LON" to 3 decimals',
    ),
});
export type Registration = z.infer<typeof registrationSchema>;
