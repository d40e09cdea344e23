// The catalogue: the bundled orbits, overlaid with those that were downloaded or imported.
import type { Category, OrbitElement } from '@/astro/types';
import type { OrbitRecord } from '@/formats/orbit-chunk';
import { buildCatalog, starterRecords } from '@/helpers/catalog/build';
import type { Merge } from '@/helpers/catalog/merge';
import { mergeOrbits, supersedesAt } from '@/helpers/catalog/merge';
import { now } from '@/services/clock.service';
import { useCatalogStore } from '@/stores/catalog.store';
import { ORBIT_FEED_PREFIX } from '@/stores/orbit-groups.store';

import { expireFeeds } from './feed';
import { loadOrbits, saveOrbits } from './orbit-cache';

let records = new Map<number, OrbitRecord>();

const publish = (): void => useCatalogStore.setState(buildCatalog(records));

export const loadCatalog = async (): Promise<void> => {
  const { stored, isDamaged } = await loadOrbits();
  const supersedes = supersedesAt(now());
  records = starterRecords();
  // A new release may bundle orbits that are newer than the stored ones.
  for (const record of stored) {
    const { noradId } = record.element;
    if (supersedes(record.element, records.get(noradId)?.element))
      records.set(noradId, record);
  }
  publish();
  if (isDamaged) {
    expireFeeds(ORBIT_FEED_PREFIX);
    void saveOrbits(records, []);
  }
};

/** Merges orbits into the catalogue, and resolves once they are saved. */
export const addOrbits = async (
  elements: OrbitElement[],
  category?: Category,
): Promise<Omit<Merge, 'changes'>> => {
  const { changes, ...counts } = mergeOrbits(
    records,
    elements,
    now(),
    category,
  );
  for (const record of changes) records.set(record.element.noradId, record);
  if (changes.length > 0) publish();
  await saveOrbits(records, changes);
  return counts;
};

/** Goes back to the bundled orbits. The Library is untouched. */
export const resetCatalog = async (): Promise<void> => {
  records = starterRecords();
  publish();
  await saveOrbits(records);
  expireFeeds(ORBIT_FEED_PREFIX);
};
