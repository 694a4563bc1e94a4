import { useStore } from 'zustand';

import { createRequiredContext } from '../../state/required-context';
import type { NotificationService, NotificationsState } from './notification-service';

export const [NotificationsContext, useNotificationService] =
  createRequiredContext<NotificationService>('Notifications');

export function useNotifications<Value>(selectValue: (state: NotificationsState) => Value): Value {
  return useStore(useNotificationService().store, selectValue);
}

export function useIsNotificationPermissionMissing(): boolean {
  return useNotifications(({ permission }) => permission !== null && permission !== 'granted');
}
