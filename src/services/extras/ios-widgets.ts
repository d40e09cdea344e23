import { createLiveActivity, createWidget } from 'expo-widgets';

import type { Countdown } from '@/helpers/summary/countdowns';

import { cardLayout, countdownLayout } from './ios-layouts';
import type { Outlets } from './types';

const activities = createLiveActivity('LaunchCountdown', countdownLayout);

const activity = (handle: string) =>
  activities.getInstances().find((each) => each.getId() === handle);

/** iOS draws a stale activity again, which is how the clock gives way at lift-off with the app closed. */
const staleDate = ({ isTicking, launchMs }: Countdown): Date | undefined =>
  isTicking ? new Date(launchMs) : undefined;

export const iosWidgets: Outlets = {
  showWidget: (name, timeline) =>
    createWidget(name, cardLayout).updateTimeline(
      timeline.map(({ fromMs, value }) => ({
        date: new Date(fromMs),
        props: value,
      })),
    ),
  lockScreen: {
    needsNotifications: false,
    handles: async () => activities.getInstances().map((each) => each.getId()),
    start: async (countdown) =>
      activities.start(countdown, countdown.url, staleDate(countdown)).getId(),
    update: async (handle, countdown) =>
      activity(handle)?.update(countdown, staleDate(countdown)),
    end: async (handle) => activity(handle)?.end('immediate'),
  },
};
