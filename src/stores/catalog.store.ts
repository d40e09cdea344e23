import { create } from 'zustand';

import type { Catalog } from '@/helpers/catalog/build';

export const useCatalogStore = create<Catalog>(() => ({
  satellites: [],
  byId: new Map(),
}));
