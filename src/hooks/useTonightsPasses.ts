import { useMemo, useState } from 'react';

import { restOfNight } from '@/actions/tonight';
import { MINUTE_MS } from '@/astro/constants';
import type { Night } from '@/astro/night-window';
import { listPasses } from '@/astro/pass-list';
import { toIso } from '@/astro/time';
import { isFeatured, tonightSearch } from '@/astro/tonight-search';
import { findTrains } from '@/astro/trains';
import type { Observer } from '@/astro/types';
import { useCatalogStore } from '@/stores/catalog.store';
import { useLibraryStore } from '@/stores/library.store';

import { useIsOnScreen } from './useIsOnScreen';
import { useJob } from './useJob';
import { useNow } from './useNow';
import { useVisibilityLimits } from './useVisibilityLimits';

/** Keeps the last value while the screen is covered, so that typing in Settings costs nothing here. */
const useWhileOnScreen = <Value>(value: Value): Value => {
  const [kept, setKept] = useState(value);
  const isOnScreen = useIsOnScreen();
  if (isOnScreen && kept !== value) setKept(value);
  return isOnScreen ? value : kept;
};

/** Searches once for each night, catalogue, place and set of limits. The clock only drops what is over. */
export const useTonightsPasses = (observer: Observer, night: Night) => {
  const { satellites, byId } = useWhileOnScreen(useCatalogStore());
  const favorites = useWhileOnScreen(
    useLibraryStore((library) => library.favorites),
  );
  const limits = useWhileOnScreen(useVisibilityLimits());
  const nowMs = useNow(MINUTE_MS);

  const favoriteIds = useMemo(
    () => new Set(favorites.map(({ noradId }) => noradId)),
    [favorites],
  );
  const search = useMemo(
    () =>
      tonightSearch(
        satellites,
        favoriteIds,
        observer,
        restOfNight(night),
        limits,
      ),
    [satellites, favoriteIds, observer, night, limits],
  );
  const { items, ...job } = useJob('visiblePasses', search);

  // Only a satellite that is seen can be listed as part of a train, but the chain needs them all.
  const seesStarlinks = items.some(
    ({ noradId }) => byId.get(noradId)?.category === 'starlink',
  );
  const trains = useMemo(
    () => (seesStarlinks ? findTrains(satellites, night.startMs) : []),
    [seesStarlinks, satellites, night],
  );

  const lists = useMemo(() => {
    const nowIso = toIso(nowMs);
    const toCome = items.filter((pass) => pass.visiblePart!.end.time > nowIso);
    const among = (featured: boolean) =>
      toCome.filter(
        ({ noradId }) =>
          isFeatured(byId.get(noradId)!, favoriteIds) === featured,
      );
    return {
      featured: listPasses(among(true), []),
      others: listPasses(among(false), trains),
    };
  }, [items, nowMs, byId, favoriteIds, trains]);

  return { ...job, ...lists, limits, nowMs };
};

export type PassesOfNight = ReturnType<typeof useTonightsPasses>;
