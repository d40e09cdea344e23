import { Redirect, router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

export const Globe = () => {
  const onboarded = useSettingsStore((settings) => settings.onboarded);
  const hasLocation = useLocationStore((state) => state.location !== null);
  const insets = useSafeAreaInsets();
  if (!onboarded && !hasLocation) return <Redirect href="/onboarding" />;
  return (
    <View
      testID="globe"
      className="flex-1 items-end gap-2 bg-well px-3"
      style={{ paddingTop: insets.top + 12 }}
    >
      <IconButton
        floating
        icon="magnify"
        label="Search"
        onPress={() => router.push('/catalog')}
      />
      <IconButton
        floating
        icon="cog"
        label="Settings"
        onPress={() => router.push('/settings')}
      />
    </View>
  );
};
