import type { TFunction } from 'i18next';

import { askPermission } from '@/alerts/permission';
import { notifications } from '@/platform/notifications';
import type { NotificationPermission } from '@/platform/notifications.types';

interface Help {
  text: string;
  action?: { label: string; onPress(): void };
}

/** Why alerts cannot be shown, and the way to put it right where the app has one. */
export const permissionHelp = (
  t: TFunction<'alerts'>,
  permission: Exclude<NotificationPermission, 'granted'>,
): Help => {
  if (permission === 'unsupported') return { text: t('off.unsupported') };
  const { openSettings } = notifications;
  if (openSettings) {
    return {
      text: t('off.phone'),
      action: { label: t('off.openSettings'), onPress: () => void openSettings() },
    };
  }
  const allow = { label: t('off.allow'), onPress: () => void askPermission() };
  return { text: t('off.browser'), action: permission === 'denied' ? allow : undefined };
};
