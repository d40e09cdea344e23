import type { Obstacle } from '@/astro/transit/obstacle';
import type { Satellite } from '@/astro/types';
import { BODY_NAMES, obstacleText } from '@/helpers/transit-text';
import { useFormat } from '@/hooks/useFormat';
import type { TransitSearch } from '@/stores/transit-search.store';
import {
  SEARCH_LIMITS,
  useTransitSearchStore,
} from '@/stores/transit-search.store';

import { EmptyState } from '../EmptyState';
import { chooseTarget } from './SearchControls';

const WIDEST = {
  bodies: 'both',
  days: SEARCH_LIMITS.days.max,
  travelKm: SEARCH_LIMITS.travelKm.max,
  minElevationDeg: SEARCH_LIMITS.minElevationDeg.min,
} as const;

const WIDEN = {
  label: 'Widen the search',
  onPress: () => useTransitSearchStore.setState(WIDEST),
};
const TRY_ALL = {
  label: 'Search all large satellites',
  onPress: () => chooseTarget('large'),
};

interface NoTransitsProps {
  /** Undefined for all large satellites. */
  satellite?: Satellite;
  search: TransitSearch;
  obstacle?: Obstacle;
}

/** Says why nothing was found, and what to change. */
export const NoTransits = ({
  satellite,
  search,
  obstacle,
}: NoTransitsProps) => {
  const format = useFormat();
  if (obstacle && satellite)
    return (
      <EmptyState
        icon="satellite-variant"
        {...obstacleText(obstacle, { ...search, name: satellite.name })}
        action={
          obstacle === 'decayed' || obstacle === 'neverRises' ? TRY_ALL : WIDEN
        }
      />
    );

  const ways = [
    search.days < WIDEST.days && `more days (up to ${WIDEST.days})`,
    search.travelKm < WIDEST.travelKm - 1 &&
      `more travel (up to ${format.distance(WIDEST.travelKm)})`,
    search.minElevationDeg > WIDEST.minElevationDeg && 'a lower minimum height',
    search.bodies !== WIDEST.bodies && 'both Sun and Moon',
  ].filter(Boolean);
  const advice =
    ways.length > 0
      ? `Try ${ways.join(', or ')}.`
      : `The search is as wide as it goes. ${satellite ? 'Try other satellites' : 'Get fresh orbits'}, or come back in a week.`;
  return (
    <EmptyState
      icon="telescope"
      title={`Nothing crosses or passes near the ${BODY_NAMES[search.bodies]}`}
      text={advice}
      action={ways.length > 0 ? WIDEN : satellite && TRY_ALL}
    />
  );
};
