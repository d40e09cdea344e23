import { router } from 'expo-router';

import { EmptyState } from './EmptyState';

interface NeedsLocationProps {
  /** What cannot be shown, as the start of a sentence: "Transits". */
  what: string;
}

export const NeedsLocation = ({ what }: NeedsLocationProps) => (
  <EmptyState
    icon="map-marker-question-outline"
    title="No location yet"
    text={`${what} depend on where you stand. Your location stays on this device.`}
    action={{ label: 'Set location', onPress: () => router.push('/location') }}
  />
);
