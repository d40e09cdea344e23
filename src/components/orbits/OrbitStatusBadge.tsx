import { router } from 'expo-router';

import type { Satellite } from '@/astro/types';
import { useOrbitStatus } from '@/hooks/useOrbitStatus';

import { Badge } from '../Badge';

interface OrbitStatusBadgeProps {
  /** Without one, the badge speaks for the whole catalogue. */
  satellite?: Satellite;
}

/** How old the orbits are. It leads to where they are renewed. */
export const OrbitStatusBadge = ({ satellite }: OrbitStatusBadgeProps) => {
  const { staleness, updated, failure } = useOrbitStatus(satellite);
  const label = staleness?.warning ?? `Orbits ${updated}`;
  return (
    <Badge
      label={failure ? `${label} · refresh failed` : label}
      dot={failure ? 'danger' : staleness ? 'warning' : 'accent'}
      onPress={() => router.push('/data-sources')}
    />
  );
};
