import starter from '@assets/data/starter.json';

import type { Satellite } from '@/astro/types';
import type { OrbitRecord } from '@/formats/orbit-chunk';
import { readOrbitChunk } from '@/formats/orbit-chunk';

import { describeSatellite } from './describe';
import { NOTABLE, STATION_OF_MODULE } from './known-objects';
import type { OrbitRecords } from './merge';

export interface Catalog {
  /** Stations first, then the other notable objects, then by number. Docked craft are left out. */
  satellites: Satellite[];
  /** A docked craft's number gives its station. */
  byId: ReadonlyMap<number, Satellite>;
  /** When orbits last arrived. Undefined while there are only the bundled ones. */
  updatedAt?: string;
}

export const starterRecords = (): Map<number, OrbitRecord> =>
  new Map(
    readOrbitChunk(starter).map((record) => [record.element.noradId, record]),
  );

/** An unchanged record keeps its satellite, so that what was worked out for it stays valid. */
const described = new WeakMap<OrbitRecord, Satellite>();

export const buildCatalog = (records: OrbitRecords): Catalog => {
  const satellites: Satellite[] = [];
  const byId = new Map<number, Satellite>();
  let updatedAt = '';

  const add = (noradId: number): void => {
    const record = records.get(noradId);
    if (!record || byId.has(noradId)) return;
    const { fetchedAt = '' } = record.element;
    if (fetchedAt > updatedAt) updatedAt = fetchedAt;
    const stationId = record.dockedTo ?? STATION_OF_MODULE[noradId];
    let satellite = stationId ? byId.get(stationId) : undefined;
    if (!satellite) {
      satellite = described.get(record) ?? describeSatellite(record);
      described.set(record, satellite);
      satellites.push(satellite);
    }
    byId.set(noradId, satellite);
  };
  [...NOTABLE.keys()].forEach(add);
  Uint32Array.from(records.keys()).sort().forEach(add);
  return { satellites, byId, updatedAt: updatedAt || undefined };
};
