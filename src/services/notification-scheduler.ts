/** `inexact` is granted, but Android may deliver late until exact alarms are allowed. */
export type NotificationPermission =
  'undetermined' | 'granted' | 'inexact' | 'denied';

export interface LocalNotification {
  id: string;
  /** One that is not in the future shows at once. */
  fireAtMs: number;
  title: string;
  body: string;
  /** What a tap opens. */
  route: string;
}

export interface NotificationScheduler {
  /** Replaces a pending notification with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  permissionState(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Leads to where a refusal, or late delivery, can be put right. */
  openSettings(): Promise<void>;
  /** Includes the tap that started the app. Returns how to stop listening. */
  onTap(open: (route: string) => void): () => void;
}
