import { askToNotify } from '@/actions/notifications';
import { Notice } from '@/components/Notice';
import { NotificationAccess } from '@/components/reminders/NotificationAccess';
import { useNotificationPermissionStore } from '@/stores/reminders.store';

/** Offers the permission that aurora alerts need. They show at once, so exact alarms do not matter. */
export const AlertAccess = () => {
  const permission = useNotificationPermissionStore(
    (state) => state.permission,
  );
  if (permission === 'denied') return <NotificationAccess />;
  return permission === 'undetermined' ? (
    <Notice
      icon="bell-outline"
      tone="accent"
      title="Allow aurora alerts"
      text="One notification in 12 hours at most, when Kp reaches your threshold."
      onPress={() => void askToNotify()}
    />
  ) : null;
};
