import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  checkNotifications,
  type NotificationsResponse,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';

import type { NotificationPermission, Notifications, StatusNotice } from './notifications.types';

const CHANNEL_ID = 'rain-alerts';
/** Notifee refuses a time that has passed by the moment that it looks. */
const SOONEST_MS = 5000;

/** On Android, Notifee reads titles and bodies as HTML. A place's label must stay text. */
const asText = (text: string): string =>
  Platform.OS === 'android' ? text.replace(/[&<>]/g, (char) => `&#${char.charCodeAt(0)};`) : text;

const toNotifee = async ({
  id,
  title,
  body,
  data,
  kindName,
}: StatusNotice): Promise<Notification> => {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: kindName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_stat_alert',
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default' },
  };
};

const toPermission = async ({ status }: NotificationsResponse): Promise<NotificationPermission> => {
  if (status === 'denied' || status === 'blocked') return status;
  if (status === 'unavailable') return 'unsupported';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'blocked' : 'granted';
};

export const notifications: Notifications = {
  system: Platform.OS === 'android' ? 'android' : 'ios',
  permission: async () => toPermission(await checkNotifications()),
  ask: async () => toPermission(await requestNotifications(['alert', 'sound'])),
  openSettings: () => openSettings('notifications'),
  show: async (notice) => void (await notifee.displayNotification(await toNotifee(notice))),
  inStatusBar: async () =>
    (await notifee.getDisplayedNotifications()).map(({ notification }) => notification.data),
  schedule: {
    replace: async (notices) => {
      await notifee.cancelTriggerNotifications();
      for (const notice of notices) {
        await notifee.createTriggerNotification(await toNotifee(notice), {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(notice.realMs, Date.now() + SOONEST_MS),
          // An exact alarm needs a permission that a weather app should not ask for.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },
    waitingIds: () => notifee.getTriggerNotificationIds(),
  },
  listen: (onEvent) => {
    const relay = async ({ type, detail }: Event): Promise<void> => {
      const data = detail.notification?.data;
      if (type === EventType.PRESS) await onEvent({ kind: 'tapped', data });
      if (type === EventType.DELIVERED) await onEvent({ kind: 'shown', data });
    };
    notifee.onForegroundEvent(relay);
    notifee.onBackgroundEvent(relay);
  },
  // On iOS the tap that opened the app comes as an event.
  openedBy: async () =>
    Platform.OS === 'android' ? (await notifee.getInitialNotification())?.notification.data : null,
};
