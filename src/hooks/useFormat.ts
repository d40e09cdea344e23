import { useMemo } from 'react';

import type { Format } from '@/actions/format';
import { currentFormat, timeZoneFor } from '@/actions/format';
import { useForegroundStore } from '@/stores/foreground.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

export const useFormat = (): Format => {
  const location = useLocationStore((state) => state.location);
  const units = useSettingsStore((settings) => settings.units);
  const deviceZone = useForegroundStore((state) => state.timeZone);
  return useMemo(
    () => currentFormat(timeZoneFor(location, deviceZone), units),
    [location, deviceZone, units],
  );
};
