import starter from '@assets/data/starter.json';

import type { Satellite } from '@/astro/types';
import { useCatalogStore } from '@/stores/catalog.store';

export const loadCatalog = async (): Promise<void> => {
  const satellites = starter as Satellite[];
  useCatalogStore.setState({
    satellites,
    byId: new Map(
      satellites.map((satellite) => [satellite.noradId, satellite]),
    ),
  });
};
