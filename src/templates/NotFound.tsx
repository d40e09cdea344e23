import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export const NotFound = () => (
  <Screen title="Not found">
    <EmptyState
      icon="compass-off-outline"
      title="This link leads nowhere in the app"
      action={{ label: 'Open the globe', onPress: () => router.replace('/') }}
    />
  </Screen>
);
