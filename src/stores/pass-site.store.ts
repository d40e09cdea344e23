import { create } from 'zustand';

import type { Observer } from '@/astro/types';

/** Sites other than the user's own, by the key that stands for them in a link. Never saved. */
export const usePassSiteStore = create<{
  sites: ReadonlyMap<string, Observer>;
}>(() => ({ sites: new Map() }));
