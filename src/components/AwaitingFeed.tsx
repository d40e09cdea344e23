import { router } from 'expo-router';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { EmptyState } from './EmptyState';

interface AwaitingFeedProps {
  /** As in "launches". */
  what: string;
  hasFailed: boolean;
}

/** Stands where a feed's content will be, until its first reply. */
export const AwaitingFeed = ({ what, hasFailed }: AwaitingFeedProps) => {
  const palette = usePalette();
  return hasFailed ? (
    <EmptyState
      icon="cloud-off-outline"
      title={`No ${what} yet`}
      text="Check your connection and the address."
      action={{
        label: 'Data sources',
        onPress: () => router.push('/data-sources'),
      }}
    />
  ) : (
    <View className="py-10">
      <ActivityIndicator aria-label={`Loading ${what}`} color={palette.muted} />
    </View>
  );
};
