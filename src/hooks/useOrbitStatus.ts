import { ORBIT_SOURCES } from '@/actions/orbit-feed';
import { MINUTE_MS } from '@/astro/constants';
import type { Satellite } from '@/astro/types';
import type { Staleness } from '@/helpers/orbit-status';
import { catalogStaleness, orbitStaleness } from '@/helpers/orbit-status';
import { formatAgo } from '@/helpers/times';
import { useCatalogStore } from '@/stores/catalog.store';

import { useFeedStates } from './useFeedStates';
import { useNow } from './useNow';

interface OrbitStatus {
  staleness: Staleness | null;
  /** "updated 3 h ago". Bundled orbits count from their epoch. */
  updated: string;
  /** Why the last refresh failed. */
  failure?: string;
}

/** Of one satellite, or else of the whole catalogue. */
export const useOrbitStatus = (satellite?: Satellite): OrbitStatus => {
  const nowMs = useNow(MINUTE_MS);
  const satellites = useCatalogStore((catalog) => catalog.satellites);
  const updatedAt = useCatalogStore((catalog) => catalog.updatedAt);
  const feeds = useFeedStates(ORBIT_SOURCES.flatMap(({ feeds }) => feeds()));
  const arrivedAt =
    (satellite ? satellite.element.fetchedAt : updatedAt) ??
    (satellite ?? satellites[0])?.element.epoch;
  return {
    staleness: satellite
      ? orbitStaleness(satellite, nowMs)
      : catalogStaleness(satellites, nowMs),
    updated: `updated ${formatAgo(arrivedAt ? nowMs - Date.parse(arrivedAt) : 0)}`,
    failure: feeds.find(({ status }) => status?.error)?.status?.error,
  };
};
