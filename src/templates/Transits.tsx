import { useLocalSearchParams } from 'expo-router';

import { HOUR_MS } from '@/astro/constants';
import { NeedsLocation } from '@/components/NeedsLocation';
import { Screen } from '@/components/Screen';
import { TransitFinder } from '@/components/transits/TransitFinder';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useLocationStore } from '@/stores/location.store';

export const Transits = () => {
  const { satellite } = useLocalSearchParams<{ satellite?: string }>();
  const location = useLocationStore((state) => state.location);
  const format = useFormat();
  const nowMs = useNow(HOUR_MS);

  return (
    <Screen
      title="Transits"
      subtitle={location ? format.zone(nowMs) : undefined}
      layout={location ? 'list' : 'page'}
    >
      {location ? (
        <TransitFinder observer={location} linkedTarget={satellite} />
      ) : (
        <NeedsLocation what="Transits" />
      )}
    </Screen>
  );
};
