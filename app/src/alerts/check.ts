import { alertKeyOf, type AlertPlace } from '@tfm/core/alerts/last-alerts';
import { placeLabel } from '@tfm/core/places/saved-place';
import { MINUTE_MS } from '@tfm/core/time';

import { forecastEndpoint } from '@/network/forecast';
import { fetchCopy } from '@/network/resource';
import { background } from '@/platform/background';
import { nowMs } from '@/store/clock';
import { loadCopy } from '@/store/copies';
import { placesRecord } from '@/store/places';
import { loadRecords } from '@/store/record';
import { settingsRecord } from '@/store/settings';

import { noteShownAlerts, raiseLocalAlerts } from './local-alerts';
import { readPermission } from './permission';
import { syncRegistration } from './registration';
import { within } from './within';

/** iOS gives a background task 30 s in all. */
const FORECAST_WAIT_MS = 15_000;

const placesWithAlerts = (): AlertPlace[] => {
  const places = placesRecord
    .get()
    .filter(({ alertsOn }) => alertsOn)
    .map((place) => {
      const { lat, lon, stationId } = place;
      return { name: placeLabel(place), lat, lon, stationId };
    });
  return [...new Map(places.map((place) => [alertKeyOf(place), place])).values()];
};

const refreshForecast = async (place: AlertPlace): Promise<void> => {
  const endpoint = forecastEndpoint(place);
  const fetchedAtMs = (await loadCopy(endpoint.path))?.dating.fetchedAtMs ?? 0;
  const isRecent = Math.abs(nowMs() - fetchedAtMs) < settingsRecord.get().refreshMin * MINUTE_MS;
  if (!isRecent) await fetchCopy(endpoint);
};

const check = async (): Promise<void> => {
  await loadRecords();
  // An alert that cannot be shown must not start the 6 h, here or on the server.
  const allowed = (await readPermission()) === 'granted';
  const wanted = (): AlertPlace[] => (allowed ? placesWithAlerts() : []);

  await noteShownAlerts();
  await Promise.all([
    syncRegistration(wanted(), checkRainAlerts),
    within(FORECAST_WAIT_MS, Promise.all(wanted().map(refreshForecast)), []),
  ]);
  await raiseLocalAlerts(wanted());
  await background.setWanted(wanted().length > 0 || settingsRecord.get().pushToken !== null);
};

let last: Promise<void> = Promise.resolve();
let queued: Promise<void> | undefined;

/** The alert check. Runs never overlap, and all who ask during one share the next. */
export const checkRainAlerts = (): Promise<void> =>
  (queued ??= last =
    last
      .then(() => {
        queued = undefined;
        return check();
      })
      .catch((error: unknown) => console.warn('The rain alert check failed:', error)));
