import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { now } from './clock.service';
import type {
  NotificationPermission,
  NotificationScheduler,
} from './notification-scheduler';

const channelId = 'reminders';

const createChannel = async (): Promise<void> => {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(channelId, {
      name: 'Reminders and alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
};

const permissionState = async (): Promise<NotificationPermission> => {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  const exact = await Notifications.getExactAlarmPermissionsAsync();
  return exact.granted ? 'granted' : 'inexact';
};

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notificationScheduler: NotificationScheduler = {
  schedule: async ({ id, fireAtMs, title, body, route }) => {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { route } },
      trigger:
        fireAtMs > now()
          ? {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: fireAtMs,
              channelId,
              // A pass is over within the minutes by which battery savers defer other alarms.
              delivery: 'alarmClock',
            }
          : { channelId },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  pendingIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    ),
  permissionState,
  requestPermission: async () => {
    // Android 13 shows its prompt only once a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: async () => {
    if ((await permissionState()) === 'inexact')
      await Notifications.requestExactAlarmPermissionsAsync();
    else await openSettings();
  },
  onTap: (open) => {
    const follow = (tap: Notifications.NotificationResponse | null): void => {
      const route = tap?.notification.request.content.data?.route;
      if (typeof route !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(route);
    };
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
