import { setLaunchFollowed } from '@/actions/launches';
import { Toggle } from '@/components/Toggle';
import { useFollowedLaunchesStore } from '@/stores/launches.store';

interface LockScreenToggleProps {
  launchId: string;
  /** False for a launch that is over or has no time yet. */
  canCountDown: boolean;
}

export const LockScreenToggle = ({
  launchId,
  canCountDown,
}: LockScreenToggleProps) => {
  const isFollowed = useFollowedLaunchesStore(({ ids }) =>
    ids.includes(launchId),
  );
  return (
    <Toggle
      label="Lock Screen countdown"
      value={isFollowed}
      disabled={!canCountDown && !isFollowed}
      onChange={(value) => setLaunchFollowed(launchId, value)}
    />
  );
};
