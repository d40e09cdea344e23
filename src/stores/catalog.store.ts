import { create } from 'zustand';

import type { Satellite } from '@/astro/types';

interface Catalog {
  /** Stations first. Craft docked to a station are folded into it. */
  satellites: Satellite[];
  /** A docked craft's number gives its station. */
  byId: ReadonlyMap<number, Satellite>;
  /** When orbits last arrived. Undefined while there are only the bundled ones. */
  updatedAt?: string;
}

export const useCatalogStore = create<Catalog>(() => ({
  satellites: [],
  byId: new Map(),
}));
