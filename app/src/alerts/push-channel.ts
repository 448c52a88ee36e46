import { type NoticeData, readNoticeData } from '@tfm/core/alerts/notice';

import { notifications } from '@/platform/notifications';
import type { NoticeEvent } from '@/platform/notifications.types';
import { systemPush } from '@/platform/push';

export interface AlertMessage extends NoticeData {
  kind: NoticeEvent['kind'];
}

/** How alerts reach this device. */
interface PushChannel {
  /** The token by which a server can push here. Null leaves the device to check for itself. */
  register(): Promise<string | null>;
  /** Hears of each alert that is shown or tapped, whichever side raised it. */
  onMessage(handler: (message: AlertMessage) => Promise<void>): void;
}

/** Needs no server: `local-alerts.ts` schedules its notifications from the saved forecasts. */
const localChannel: PushChannel = {
  register: async () => null,
  onMessage: (handler) =>
    notifications.listen(async ({ kind, data }) => {
      const notice = readNoticeData(data);
      if (notice) await handler({ ...notice, kind });
    }),
};

/** The system shows a push like any other notification, so only the token differs. */
export const pushChannel: PushChannel = systemPush
  ? { ...localChannel, register: systemPush.requestToken }
  : localChannel;
