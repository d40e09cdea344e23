import { now } from '@/services/clock.service';
import { notificationScheduler } from '@/services/notification.service';
import type { LocalNotification } from '@/services/notification-scheduler';
import { useNotificationPermissionStore } from '@/stores/reminders.store';

/** Reads the permission again, and says whether notifications can show. */
export const mayNotify = async (): Promise<boolean> => {
  const permission = await notificationScheduler.permissionState();
  useNotificationPermissionStore.setState({ permission });
  return permission === 'granted' || permission === 'inexact';
};

/** Shows the system's prompt unless it has been answered. Call it only for a tap. */
export const askToNotify = async (): Promise<boolean> => {
  if ((await notificationScheduler.permissionState()) === 'undetermined')
    await notificationScheduler.requestPermission();
  return mayNotify();
};

export const openNotificationSettings = async (): Promise<void> => {
  await notificationScheduler.openSettings();
  await mayNotify();
};

/** Never prompts. False when notifications are not allowed. */
export const notifyNow = async (
  notification: Omit<LocalNotification, 'fireAtMs'>,
): Promise<boolean> => {
  if (!(await mayNotify())) return false;
  await notificationScheduler.schedule({ ...notification, fireAtMs: now() });
  return true;
};
