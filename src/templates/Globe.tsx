import { Redirect } from 'expo-router';

import { GlobeStage } from '@/components/globe/GlobeStage';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

export const Globe = () => {
  const onboarded = useSettingsStore((settings) => settings.onboarded);
  const hasLocation = useLocationStore((state) => state.location !== null);
  return onboarded || hasLocation ? (
    <GlobeStage />
  ) : (
    <Redirect href="/onboarding" />
  );
};
