// Keeps widgets, the Lock Screen, the watch and Siri in step with the stores.
import { router } from 'expo-router';

import { MINUTE_MS, SECOND_MS } from '@/astro/constants';
import { messageOf } from '@/helpers/errors';
import { countdownsIn } from '@/helpers/summary/countdowns';
import {
  nextPassAnswer,
  tonightAnswer,
} from '@/helpers/summary/spoken-answers';
import { timelineOf } from '@/helpers/summary/timeline';
import { watchScreen } from '@/helpers/summary/watch-screen';
import { passCard, weatherCard } from '@/helpers/summary/widget-cards';
import { outlets } from '@/services/extras/outlets.service';
import { offerShortcuts } from '@/services/extras/shortcuts.service';
import { useCatalogStore } from '@/stores/catalog.store';
import { useCloudsStore } from '@/stores/clouds.store';
import { useExtrasStore } from '@/stores/extras.store';
import { useForegroundStore } from '@/stores/foreground.store';
import { useFollowedLaunchesStore } from '@/stores/launches.store';
import { useLibraryStore } from '@/stores/library.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useSourcesStore } from '@/stores/sources.store';

import { pruneFollowedLaunches, syncCountdowns } from './countdowns';
import { launchFeed } from './launches';
import { kpFeed } from './space-weather';
import { currentSummary } from './summary';

/** Lets the first screen settle, and a burst of changes count as one. */
const QUIET_MS = 3 * SECOND_MS;
const ROUTINE_MS = 15 * MINUTE_MS;

const publish = async (): Promise<void> => {
  pruneFollowedLaunches();
  if (Object.keys(outlets).length === 0) return;
  const summary = await currentSummary();
  const { showWidget, lockScreen, showOnWatch, setAnswers } = outlets;
  const steps = [
    () => lockScreen && syncCountdowns(lockScreen, countdownsIn(summary)),
    () => showWidget?.('NextPass', timelineOf(summary, passCard)),
    () => showWidget?.('SpaceWeather', timelineOf(summary, weatherCard)),
    () => setAnswers?.('nextPass', timelineOf(summary, nextPassAnswer)),
    () => setAnswers?.('tonight', timelineOf(summary, tonightAnswer)),
    () => showOnWatch?.(summary.version, timelineOf(summary, watchScreen)),
  ];
  const failures: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
};

let lastPublishing = Promise.resolve();

/** One at a time, or two could start the same countdown. A failure shows in Settings. */
export const publishSummary = (): Promise<void> =>
  (lastPublishing = lastPublishing.then(publish).then(
    () => useExtrasStore.setState({ error: null }),
    (error: unknown) => useExtrasStore.setState({ error: messageOf(error) }),
  ));

export const watchExtras = (): (() => void) => {
  let quiet: ReturnType<typeof setTimeout> | undefined;
  const atOnce = (): void => {
    clearTimeout(quiet);
    quiet = undefined;
    void publishSummary();
  };
  const soon = (): void => {
    clearTimeout(quiet);
    quiet = setTimeout(atOnce, QUIET_MS);
  };
  const routine = setInterval(soon, ROUTINE_MS);
  const stops = [
    ...[
      useCatalogStore,
      useCloudsStore,
      useLibraryStore,
      useLocationStore,
      useSettingsStore,
      useSourcesStore,
      kpFeed,
      launchFeed,
    ].map((input) => input.subscribe(soon)),
    useFollowedLaunchesStore.subscribe(atOnce),
    // Timers stop with the app, so what is waiting goes now.
    useForegroundStore.subscribe(({ isForeground }) =>
      isForeground ? soon() : quiet !== undefined && atOnce(),
    ),
    offerShortcuts((route) => router.navigate(route)),
  ];
  soon();
  return () => {
    clearTimeout(quiet);
    clearInterval(routine);
    stops.forEach((stop) => stop());
  };
};
