import type { OrbitElement, Satellite } from '@/astro/types';
import { buildCatalog, starterRecords } from '@/helpers/catalog/build';
import { mergeOrbits } from '@/helpers/catalog/merge';

/** The bundled catalogue, with these elements merged in as an import would. */
export const satellitesWith = (elements: OrbitElement[] = []): Satellite[] => {
  const records = starterRecords();
  const { changes } = mergeOrbits(records, elements, Date.UTC(2100, 0));
  for (const record of changes) records.set(record.element.noradId, record);
  return buildCatalog(records).satellites;
};
