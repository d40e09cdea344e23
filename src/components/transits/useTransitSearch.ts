import { useMemo, useState } from 'react';

import { MINUTE_MS } from '@/astro/constants';
import { toIso, toMs } from '@/astro/time';
import type { Obstacle } from '@/astro/transit/obstacle';
import { timeOf } from '@/astro/transit/shortlist';
import type { TransitEvent } from '@/astro/transit/types';
import type { Observer, Satellite, SkyBody } from '@/astro/types';
import { useJob } from '@/hooks/useJob';
import type { TransitSearch } from '@/stores/transit-search.store';

/** The window moves on in steps, so that the search is not redone every minute. */
const WINDOW_STEP_MS = 10 * MINUTE_MS;
const BODIES: Record<TransitSearch['bodies'], SkyBody[]> = {
  sun: ['sun'],
  moon: ['moon'],
  both: ['sun', 'moon'],
};

export interface TransitResults {
  /** All that are still to come, in no order. */
  events: TransitEvent[];
  obstacle?: Obstacle;
  progress: number;
  done: boolean;
  error?: string;
}

/** Searches again whenever anything changes. `satellites` must be memoised. */
export const useTransitSearch = (
  satellites: Satellite[],
  observer: Observer,
  { bodies, days, travelKm, minElevationDeg }: TransitSearch,
  nowMs: number,
): TransitResults => {
  const startMs = nowMs - (nowMs % WINDOW_STEP_MS);
  const input = useMemo(
    () => ({
      elements: satellites.map(({ element }) => element),
      observer,
      bodies: BODIES[bodies],
      start: toIso(startMs),
      days,
      travelKm,
      minElevationDeg,
    }),
    [satellites, observer, bodies, startMs, days, travelKm, minElevationDeg],
  );
  const { items, progress, done, error } = useJob('transits', input);

  // The last results stay until new ones arrive, or the list would blink at each step of a slider.
  const [shown, setShown] = useState(items);
  if (shown !== items && (done || items.length > 0)) setShown(items);

  const events = useMemo(
    () =>
      shown.filter(
        (item): item is TransitEvent =>
          typeof item !== 'string' && toMs(timeOf(item)) >= nowMs,
      ),
    [shown, nowMs],
  );
  return {
    events,
    obstacle: shown.find((item) => typeof item === 'string'),
    progress,
    done,
    error,
  };
};
