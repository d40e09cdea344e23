// Tonight outside React, for widgets and background refresh.
import type { Night } from '@/astro/night-window';
import { nightAt } from '@/astro/night-window';
import type { PassEntry } from '@/astro/pass-list';
import { listPasses } from '@/astro/pass-list';
import type { StargazingScore } from '@/astro/stargazing-score';
import { scoreNight } from '@/astro/stargazing-score';
import type { Span } from '@/astro/time';
import { tonightSearch } from '@/astro/tonight-search';
import { findTrains } from '@/astro/trains';
import { now } from '@/services/clock.service';
import { runJob } from '@/services/jobs/runner.service';
import { useCatalogStore } from '@/stores/catalog.store';
import { useLibraryStore } from '@/stores/library.store';
import { useLocationStore } from '@/stores/location.store';

import { getCloudCover } from './clouds';
import { visibilityLimits } from './passes';

export const restOfNight = ({ startMs, endMs }: Night): Span => ({
  startMs: Math.min(Math.max(startMs, now()), endMs),
  endMs,
});

/** Null without a location. */
export const tonightsScore = (): StargazingScore | null => {
  const { location } = useLocationStore.getState();
  return (
    location && scoreNight(nightAt(location, now()), getCloudCover(location))
  );
};

/** The visible passes still to come, soonest first. None without a location. */
export const findTonightsPasses = async (): Promise<PassEntry[]> => {
  const { location } = useLocationStore.getState();
  if (!location) return [];
  const { satellites } = useCatalogStore.getState();
  const { favorites } = useLibraryStore.getState();
  const span = restOfNight(nightAt(location, now()));
  const passes = await runJob(
    'visiblePasses',
    tonightSearch(
      satellites,
      new Set(favorites.map(({ noradId }) => noradId)),
      location,
      span,
      visibilityLimits(),
    ),
  );
  return listPasses(passes, findTrains(satellites, span.startMs));
};
