import { create } from 'zustand';

import { notifications } from '@/platform/notifications';
import type { NotificationPermission } from '@/platform/notifications.types';

/** Null until the system has been asked. */
export const usePermission = create<NotificationPermission | null>(() => null);

const keep = (permission: NotificationPermission): NotificationPermission => {
  usePermission.setState(permission, true);
  return permission;
};

export const readPermission = async (): Promise<NotificationPermission> =>
  keep(await notifications.permission());

export const askPermission = async (): Promise<NotificationPermission> =>
  keep(await notifications.ask());
