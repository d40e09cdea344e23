import { messageOf } from '@/helpers/errors';
import { isLaunchOver } from '@/helpers/launches';
import type { Countdown } from '@/helpers/summary/countdowns';
import { now } from '@/services/clock.service';
import { outlets } from '@/services/extras/outlets.service';
import type { LockScreen } from '@/services/extras/types';
import { showError } from '@/services/toast.service';
import { useCountdownsStore } from '@/stores/countdowns.store';
import { useForegroundStore } from '@/stores/foreground.store';
import { useFollowedLaunchesStore } from '@/stores/launches.store';

import { launchFeed, setLaunchFollowed } from './launches';
import { liveData } from './live-feed';
import { askToNotify } from './notifications';

export const hasLockScreen = Boolean(outlets.lockScreen);

/** For a tap, since it may ask for permission. */
export const switchCountdown = async (
  launchId: string,
  isOn: boolean,
): Promise<void> => {
  if (isOn && outlets.lockScreen?.needsNotifications && !(await askToNotify()))
    showError(
      'The countdown needs notifications. Allow them in the system settings.',
    );
  else setLaunchFollowed(launchId, isOn);
};

/** Forgets launches that are over or no longer listed. A list that has not arrived says nothing. */
export const pruneFollowedLaunches = (): void => {
  const { data: launches } = liveData(launchFeed);
  if (!launches) return;
  for (const id of useFollowedLaunchesStore.getState().ids) {
    const launch = launches.find((each) => each.id === id);
    if (!launch || isLaunchOver(launch, now())) setLaunchFollowed(id, false);
  }
};

/** Makes the Lock Screen show exactly these. One that the system has taken down is started again. */
export const syncCountdowns = async (
  lockScreen: LockScreen,
  countdowns: Countdown[],
): Promise<void> => {
  const unclaimed = new Set(await lockScreen.handles());
  const known = new Map(Object.entries(useCountdownsStore.getState().handles));
  const handles = new Map<string, string>();
  for (const { launchId } of countdowns) {
    const handle = known.get(launchId);
    if (handle && unclaimed.delete(handle)) handles.set(launchId, handle);
  }
  // First, because iOS allows only a few at once.
  for (const handle of unclaimed) await lockScreen.end(handle);

  for (const countdown of countdowns) {
    const handle = handles.get(countdown.launchId);
    try {
      if (handle) await lockScreen.update(handle, countdown);
      else handles.set(countdown.launchId, await lockScreen.start(countdown));
    } catch (error) {
      // iOS starts none from the background; the next opening of the app does.
      if (!useForegroundStore.getState().isForeground) continue;
      setLaunchFollowed(countdown.launchId, false);
      showError(
        `The countdown for “${countdown.title}” is off: the system would not show it. (${messageOf(error)})`,
      );
    }
  }
  useCountdownsStore.setState({ handles: Object.fromEntries(handles) });
};
