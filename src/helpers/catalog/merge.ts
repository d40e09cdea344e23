// How arriving orbits join those already known. Nothing is ever removed.
import { DAY_MS } from '@/astro/constants';
import { sharesOrbit } from '@/astro/docking';
import { toIso } from '@/astro/time';
import type { Category, OrbitElement } from '@/astro/types';
import { placeholderName } from '@/formats/elements/reading';
import type { OrbitRecord } from '@/formats/orbit-chunk';

import { STATION_IDS } from './known-objects';

export type OrbitRecords = ReadonlyMap<number, OrbitRecord>;

const MAX_NAME_LENGTH = 60;

/**
 * The newest epoch wins, unless it lies over 30 days ahead of the clock and the arriving one does
 * not: one mistyped year would otherwise shut out every later update. ISO epochs sort as text.
 */
export const supersedesAt = (nowMs: number) => {
  const horizon = toIso(nowMs + 30 * DAY_MS);
  return (arriving: OrbitElement, known?: OrbitElement): boolean =>
    !known ||
    arriving.epoch > known.epoch ||
    (known.epoch > horizon && arriving.epoch <= horizon);
};

export interface Merge {
  /** To be put in place of the known ones. */
  changes: OrbitRecord[];
  /** Counts of objects. */
  added: number;
  updated: number;
  unchanged: number;
}

export const mergeOrbits = (
  known: OrbitRecords,
  elements: OrbitElement[],
  nowMs: number,
  category?: Category,
): Merge => {
  const newest = new Map<number, OrbitElement>();
  for (const element of elements)
    if (element.epoch > (newest.get(element.noradId)?.epoch ?? ''))
      newest.set(element.noradId, element);
  const stations = STATION_IDS.flatMap(
    (id) => newest.get(id) ?? known.get(id)?.element ?? [],
  );
  const supersedes = supersedesAt(nowMs);
  const fetchedAt = toIso(nowMs);

  const merge: Merge = { changes: [], added: 0, updated: 0, unchanged: 0 };
  newest.forEach((element, noradId) => {
    const before = known.get(noradId);
    if (!supersedes(element, before?.element)) {
      merge.unchanged++;
      if (before && category && !before.category)
        merge.changes.push({ ...before, category });
      return;
    }
    merge[before ? 'updated' : 'added']++;
    const name =
      before && element.name === placeholderName(noradId)
        ? before.element.name
        : element.name.slice(0, MAX_NAME_LENGTH);
    merge.changes.push({
      element: { ...element, name, fetchedAt },
      category: before?.category ?? category,
      dockedTo: STATION_IDS.includes(noradId)
        ? undefined
        : stations.find((station) => sharesOrbit(element, station))?.noradId,
    });
  });
  return merge;
};
