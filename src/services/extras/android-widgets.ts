import { createCustomNotification, createWidget } from 'expo-widgets';

import type { Countdown } from '@/helpers/summary/countdowns';

import { cardLayout, countdownLayout } from './android-layouts';
import type { Outlets } from './types';

const notifications = createCustomNotification(
  'LaunchCountdown',
  countdownLayout,
);

/** Posting again under the same id replaces in place. */
const post = async (countdown: Countdown): Promise<string> => {
  const { launchId, title, detail, url, fromMs, overMs } = countdown;
  await notifications.post(countdown, {
    id: launchId,
    title,
    text: detail,
    url,
    ongoing: true,
    timeoutAfter: Math.max(1, overMs - fromMs),
  });
  return launchId;
};

export const androidWidgets: Outlets = {
  // Android has no timelines, so the layout is given the whole of it and picks by the clock.
  showWidget: (name, timeline) =>
    createWidget(name, cardLayout).updateSnapshot({ timeline }),
  lockScreen: {
    needsNotifications: true,
    handles: async () => (await notifications.getActive()).map(({ id }) => id),
    start: post,
    update: async (_handle, countdown) => void (await post(countdown)),
    end: async (handle) => (await notifications.get(handle))?.cancel(),
  },
};
