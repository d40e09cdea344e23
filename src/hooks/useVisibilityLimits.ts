import { useShallow } from 'zustand/react/shallow';

import { visibilityLimits } from '@/actions/passes';
import type { VisibilityLimits } from '@/astro/visibility';
import { useSettingsStore } from '@/stores/settings.store';

/** The same object until either setting changes. */
export const useVisibilityLimits = (): VisibilityLimits =>
  useSettingsStore(useShallow(visibilityLimits));
