import { create } from 'zustand';

import type { Satellite } from '@/astro/types';

interface Catalog {
  /** Stations first. Craft docked to a station are folded into it. */
  satellites: Satellite[];
  byId: ReadonlyMap<number, Satellite>;
}

export const useCatalogStore = create<Catalog>(() => ({
  satellites: [],
  byId: new Map(),
}));
