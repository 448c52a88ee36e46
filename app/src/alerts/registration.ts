import { alertKeyOf, type AlertPlace } from '@tfm/core/alerts/last-alerts';
import type { Device } from '@tfm/core/schemas/devices';
import { MINUTE_MS, toIso } from '@tfm/core/time';

import { currentLanguage } from '@/assets/translations';
import { deleteDevice, postDevice } from '@/network/devices';
import { RequestError, useIsOffline } from '@/network/request';
import { systemPush } from '@/platform/push';
import { nowMs } from '@/store/clock';
import { changeSettings, settingsRecord } from '@/store/settings';

import { alertRecord, changeAlertRecord, withAlerts } from './alert-record';
import { pushChannel } from './push-channel';
import { within } from './within';

const TOKEN_WAIT_MS = 5000;
const REPLY_WAIT_MS = 15_000;
/** An unchanged record is posted this often, to learn of pushes and that the server still sends. */
const REPEAT_AFTER_MS = 10 * MINUTE_MS;

/** The server counts writes by the minute. Phones that it refused together come back apart. */
const retryWaitMs = (): number => (1 + Math.random()) * MINUTE_MS;

let retry: ReturnType<typeof setTimeout> | undefined;
let lastPost: { text: string; atMs: number } | undefined;

const describeDevice = (token: string, timeZone: string, places: AlertPlace[]): Device => {
  const { rainAlertPct, quietStart, quietEnd, rainUnit } = settingsRecord.get();
  const { lastAlerts } = alertRecord.get();
  return {
    token,
    rainAlertPct,
    quietStart,
    quietEnd,
    timeZone,
    rainUnit,
    language: currentLanguage(),
    places: places.map((place) => {
      const atMs: number | undefined = lastAlerts[alertKeyOf(place)];
      return { ...place, lastAlertAt: atMs === undefined ? null : toIso(atMs) };
    }),
  };
};

/** `pushToken` is set for as long as the server may hold a record, and so may push. */
const setRegistered = async (pushToken: string | null): Promise<void> => {
  if (pushToken !== settingsRecord.get().pushToken) await changeSettings({ pushToken });
  await changeAlertRecord(() => ({ contactLostMs: null }));
};

const unregister = async (): Promise<void> => {
  const { pushToken } = settingsRecord.get();
  if (pushToken === null) return;
  lastPost = undefined;
  await deleteDevice(pushToken);
  await setRegistered(null);
};

const register = async (device: Device): Promise<void> => {
  const text = JSON.stringify(device);
  const isRecent = lastPost?.text === text && Math.abs(nowMs() - lastPost.atMs) < REPEAT_AFTER_MS;
  if (isRecent && !useIsOffline.getState()) return;
  lastPost = undefined;

  if (device.token !== settingsRecord.get().pushToken) await unregister();
  const { push, lastAlerts } = await postDevice(device);
  lastPost = { text, atMs: nowMs() };
  const told = Object.entries(lastAlerts).map(([key, at]) => ({ [key]: Date.parse(at) }));
  await changeAlertRecord((record) => ({ lastAlerts: withAlerts(record, ...told) }));
  await setRegistered(push ? device.token : null);
};

/** Resolves to whether the server answered. */
const tellServer = async (device: Device | null, tryAgain: () => void): Promise<boolean> => {
  clearTimeout(retry);
  try {
    await (device ? register(device) : unregister());
    return true;
  } catch (error) {
    if (!(error instanceof RequestError)) return false;
    // The server would go on pushing by its older record, so withdraw that and check here instead.
    if (error.failure === 'rejected' && device) return tellServer(null, tryAgain);
    if (error.failure === 'unavailable') retry = setTimeout(tryAgain, retryWaitMs());
    return error.status === 429;
  }
};

/** Brings the server's record up to date, where push is possible. With no places, deletes it. */
export const syncRegistration = async (
  places: AlertPlace[],
  tryAgain: () => void,
): Promise<void> => {
  if (!systemPush) return;
  const token =
    places.length === 0
      ? null
      : ((await within(TOKEN_WAIT_MS, pushChannel.register(), null)) ??
        settingsRecord.get().pushToken);
  const device = token === null ? null : describeDevice(token, systemPush.timeZone(), places);
  const answered = await within(REPLY_WAIT_MS, tellServer(device, tryAgain), false);
  if (!answered && settingsRecord.get().pushToken !== null) {
    await changeAlertRecord(({ contactLostMs }) => ({
      contactLostMs: Math.min(contactLostMs ?? Infinity, nowMs()),
    }));
  }
};
