import { readNoticeData } from '@tfm/core/alerts/notice';

import { showForecast } from '@/navigators/navigation';
import { background } from '@/platform/background';
import { notifications } from '@/platform/notifications';
import { nowMs } from '@/store/clock';
import { loadRecords } from '@/store/record';

import { isDemo, noteAlerts } from './alert-record';
import { checkRainAlerts } from './check';
import { type AlertMessage, pushChannel } from './push-channel';

const hear = async ({ kind, key, atMs, demo, lat, lon }: AlertMessage): Promise<void> => {
  if (kind === 'tapped') showForecast({ lat, lon });
  await loadRecords();
  if (demo !== isDemo()) return;
  // An alarm may ring late, and the 6 h run from when it did.
  await noteAlerts({ [key]: kind === 'shown' ? nowMs() : atMs });
  if (kind === 'shown') await checkRainAlerts();
};

let listening = false;

/** Sets up what must work with no screen: the system may start a closed app for these alone. */
export const listenForAlerts = (): void => {
  if (listening) return;
  listening = true;
  pushChannel.onMessage(hear);
  background.define(checkRainAlerts);
};

/** If a tap on an alert is what opened the app, goes to that forecast. */
export const followOpeningTap = async (): Promise<void> => {
  const notice = readNoticeData(await notifications.openedBy());
  if (notice) await hear({ ...notice, kind: 'tapped' });
};
