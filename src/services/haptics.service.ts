import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** A device that cannot vibrate stays still. */
export const pulse = (kind: 'tick' | 'strike'): void =>
  void (
    kind === 'tick'
      ? impactAsync(ImpactFeedbackStyle.Heavy)
      : notificationAsync(NotificationFeedbackType.Warning)
  ).catch(() => {});
