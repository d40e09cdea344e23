import { useIsFocused } from 'expo-router';

import { useForegroundStore } from '@/stores/foreground.store';

/** False while another screen covers this one, or the app is in the background. */
export const useIsOnScreen = (): boolean => {
  const isForeground = useForegroundStore((state) => state.isForeground);
  return useIsFocused() && isForeground;
};
