// In a test: jest.mock('@/services/notification.service', () => require('@test/notification-recorder'));
import { now } from '@/services/clock.service';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '@/services/notification-scheduler';

const blank = () => ({
  permission: 'granted' as NotificationPermission,
  /** What the user answers when asked. */
  answer: 'granted' as NotificationPermission,
  /** Every notification handed over, in order. */
  history: [] as LocalNotification[],
  pending: new Map<string, LocalNotification>(),
  settingsOpened: 0,
  tap: (_route: string): void => {},
});

export const recorder = blank();

export const resetRecorder = (): void => void Object.assign(recorder, blank());

export const notificationScheduler: NotificationScheduler = {
  schedule: async (notification) => {
    recorder.history.push(notification);
    if (notification.fireAtMs > now())
      recorder.pending.set(notification.id, notification);
  },
  cancel: async (id) => void recorder.pending.delete(id),
  pendingIds: async () => [...recorder.pending.keys()],
  permissionState: async () => recorder.permission,
  requestPermission: async () => {
    recorder.permission = recorder.answer;
  },
  openSettings: async () => {
    recorder.settingsOpened++;
  },
  onTap: (open) => {
    recorder.tap = open;
    return () => {};
  },
};
