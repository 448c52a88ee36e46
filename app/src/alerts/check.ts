import type { KeyedPlace } from '@tfm/core/alerts/last-alerts';
import type { AlertFeed } from '@tfm/core/schemas/alerts';
import type { Forecast } from '@tfm/core/schemas/forecast';
import { MINUTE_MS } from '@tfm/core/time';

import { alertFeedEndpoint } from '@/network/alerts';
import { forecastEndpoint } from '@/network/forecast';
import { fetchCopy } from '@/network/resource';
import { warningsEndpoint } from '@/network/warnings';
import { background } from '@/platform/background';
import { nowMs } from '@/store/clock';
import { type Copy, loadCopy } from '@/store/copies';
import { findSavedTowns } from '@/store/places';
import { loadRecords } from '@/store/record';
import { settingsRecord } from '@/store/settings';

import { noteShownAlerts, raiseRainAlerts, raiseWarningAlerts } from './local-alerts';
import { readPermission } from './permission';
import { syncRegistration } from './registration';
import { placesWithAlerts } from './watched-places';
import { within } from './within';

/** For each of a check's steps. iOS gives a background task 30 s in all. */
const STEP_WAIT_MS = 8000;

const isRecent = (copy: Copy | null): boolean =>
  Math.abs(nowMs() - (copy?.dating.fetchedAtMs ?? 0)) < settingsRecord.get().refreshMin * MINUTE_MS;

const refreshForecast = async (place: KeyedPlace, feed: Copy<AlertFeed> | null): Promise<void> => {
  const endpoint = forecastEndpoint(place);
  const held = await loadCopy<Forecast>(endpoint.path);
  // The fallback model has no chances, and shares its time with the run that replaces it.
  const isWhole =
    held !== null &&
    !endpoint.isPartial?.(held.body) &&
    held.body.slots.some(({ chancePct }) => chancePct !== null);
  const isCurrent = isWhole && isRecent(feed) && feed?.body.forecastIssuedAt === held.body.issuedAt;
  if (!isCurrent && !isRecent(held)) await fetchCopy(endpoint);
};

/** With nothing new, the list of versions is the one request. Warnings never wait for a forecast. */
const checkHere = async (wanted: () => KeyedPlace[]): Promise<void> => {
  await within(STEP_WAIT_MS, fetchCopy(alertFeedEndpoint), null);
  const feed = await loadCopy<AlertFeed>(alertFeedEndpoint.path);
  const warned = await raiseWarningAlerts(wanted(), feed);
  const fetches = wanted().map((place): Promise<unknown> => refreshForecast(place, feed));
  // So that the page which a tap opens agrees with the alert, even if the signal goes.
  if (warned) fetches.push(fetchCopy(warningsEndpoint));
  await within(STEP_WAIT_MS, Promise.all(fetches), []);
};

const check = async (): Promise<void> => {
  await loadRecords();
  await findSavedTowns();
  // An alert that cannot be shown must not count as told, here or on the server.
  const allowed = (await readPermission()) === 'granted';
  const wanted = (): KeyedPlace[] => (allowed ? placesWithAlerts() : []);
  const isPushedTo = (): boolean => settingsRecord.get().pushToken !== null;
  // One side alerts at a time: neither can know what the other did while they were out of touch.
  const ours = (): KeyedPlace[] => (isPushedTo() ? [] : wanted());

  await noteShownAlerts();
  await syncRegistration(wanted(), checkAlerts);
  if (ours().length > 0) await checkHere(ours);
  await raiseRainAlerts(ours());
  await background.setWanted(wanted().length > 0 || isPushedTo());
};

let last: Promise<void> = Promise.resolve();
let queued: Promise<void> | undefined;

/** The alert check. Runs never overlap, and all who ask during one share the next. */
export const checkAlerts = (): Promise<void> =>
  (queued ??= last =
    last
      .then(() => {
        queued = undefined;
        return check();
      })
      .catch((error: unknown) => console.warn('The alert check failed:', error)));
