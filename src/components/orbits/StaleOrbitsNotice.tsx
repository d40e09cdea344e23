import { router } from 'expo-router';

import type { Satellite } from '@/astro/types';
import { useOrbitStatus } from '@/hooks/useOrbitStatus';

import { Notice } from '../Notice';

interface StaleOrbitsNoticeProps {
  /** Without one, the notice speaks for the whole catalogue. */
  satellite?: Satellite;
}

/** Draws nothing while the orbits are fresh and their refresh works. */
export const StaleOrbitsNotice = ({ satellite }: StaleOrbitsNoticeProps) => {
  const { staleness, updated, failure } = useOrbitStatus(satellite);
  if (!staleness && !failure) return null;
  return (
    <Notice
      icon="clock-alert-outline"
      title={staleness?.warning ?? `Orbits ${updated}`}
      text={[
        staleness?.detail,
        failure ? `The last refresh failed. ${failure}` : 'Get fresh orbits.',
      ]
        .filter(Boolean)
        .join(' ')}
      onPress={() => router.push('/data-sources')}
    />
  );
};
