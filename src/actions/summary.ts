import { DAY_MS, HOUR_MS } from '@/astro/constants';
import { isFeatured, tonightSearch } from '@/astro/tonight-search';
import type { Observer } from '@/astro/types';
import type { PredictedPass } from '@/astro/visibility';
import type { Summary } from '@/helpers/summary/summary';
import { buildSummary, SUMMARY_DAYS } from '@/helpers/summary/summary';
import { now } from '@/services/clock.service';
import { runJob } from '@/services/jobs/runner.service';
import { useCatalogStore } from '@/stores/catalog.store';
import { useFollowedLaunchesStore } from '@/stores/launches.store';
import { useLibraryStore } from '@/stores/library.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

import { getCloudCover } from './clouds';
import { currentFormat } from './format';
import { launchFeed } from './launches';
import { liveData } from './live-feed';
import { visibilityLimits } from './passes';
import { kpFeed } from './space-weather';

/** Passes are shown by their weekday alone, so none may be a whole week away. */
const SEARCH_MS = (SUMMARY_DAYS - 1) * DAY_MS;
const SEARCH_LIFE_MS = 6 * HOUR_MS;
const MAX_OBJECTS = 60;

interface Found {
  passes: PredictedPass[];
  searchedUntilMs: number;
}

let last: { key: string; atMs: number; found: Found } | undefined;

/** Only stations, favourites and notable objects: a glance has room for the passes worth going out for. */
const findPasses = async (observer: Observer): Promise<Found> => {
  const favoriteIds = new Set(
    useLibraryStore.getState().favorites.map(({ noradId }) => noradId),
  );
  const span = { startMs: now(), endMs: now() + SEARCH_MS };
  const limits = visibilityLimits();
  const satellites = tonightSearch(
    useCatalogStore
      .getState()
      .satellites.filter(
        (each) => each.notable || isFeatured(each, favoriteIds),
      ),
    favoriteIds,
    observer,
    span,
    limits,
  ).satellites.slice(0, MAX_OBJECTS);
  const key = JSON.stringify([satellites, observer, limits]);
  if (last?.key !== key || Math.abs(now() - last.atMs) > SEARCH_LIFE_MS) {
    const search = { satellites, observer, span, limits };
    const passes = await runJob('visiblePasses', search);
    last = {
      key,
      atMs: span.startMs,
      found: { passes, searchedUntilMs: span.endMs },
    };
  }
  return last.found;
};

/** From what the stores hold now. It asks no server. */
export const currentSummary = async (): Promise<Summary> => {
  const { location } = useLocationStore.getState();
  return buildSummary({
    ...(location
      ? await findPasses(location)
      : { passes: [], searchedUntilMs: now() }),
    nowMs: now(),
    timeZone: currentFormat().timeZone,
    redMode: useSettingsStore.getState().redMode,
    observer: location,
    byId: useCatalogStore.getState().byId,
    cloudCover: location && getCloudCover(location),
    kp: liveData(kpFeed),
    launches: liveData(launchFeed),
    followedIds: useFollowedLaunchesStore.getState().ids,
  });
};
