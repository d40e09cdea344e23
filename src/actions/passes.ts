import type { Observer } from '@/astro/types';
import type { PredictedPass, VisibilityLimits } from '@/astro/visibility';
import { now } from '@/services/clock.service';
import { usePassSiteStore } from '@/stores/pass-site.store';
import type { Settings } from '@/stores/settings.store';
import { useSettingsStore } from '@/stores/settings.store';

export const visibilityLimits = (
  { minElevationDeg, maxMagnitude }: Settings = useSettingsStore.getState(),
): VisibilityLimits => ({
  minElevationDeg,
  maxMagnitude,
});

/** The link to a pass. Another site than the user's stays in memory, and the link holds only a key. */
export const passRoute = (pass: PredictedPass, site?: Observer): string => {
  if (!site) return `/pass/${pass.id}`;
  const key = now().toString(36);
  usePassSiteStore.setState(({ sites }) => ({
    sites: new Map(sites).set(key, site),
  }));
  return `/pass/${pass.id}?site=${key}`;
};
