import { openNotificationSettings } from '@/actions/notifications';
import { useNotificationPermissionStore } from '@/stores/reminders.store';

import { Notice } from '../Notice';

/** Leads to the system's settings while they block or delay notifications. */
export const NotificationAccess = () => {
  const permission = useNotificationPermissionStore(
    (state) => state.permission,
  );
  if (permission !== 'denied' && permission !== 'inexact') return null;
  return (
    <Notice
      icon="bell-off-outline"
      title="Open settings"
      text={
        permission === 'denied'
          ? 'Notifications are turned off for this app.'
          : 'Reminders can come minutes late until you allow alarms for this app.'
      }
      onPress={() => void openNotificationSettings()}
    />
  );
};
