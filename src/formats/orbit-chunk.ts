// The compact form in which orbits are bundled and stored.
import type { Category, OrbitElement } from '@/astro/types';
import { CATEGORIES } from '@/astro/types';

import { findFault } from './elements/reading';

/** An orbit, and what its source said of the object. */
export interface OrbitRecord {
  element: OrbitElement;
  /** Of the group that it came in. */
  category?: Category;
  /** The station whose orbit it shared on arrival. */
  dockedTo?: number;
}

type Row = [
  noradId: number,
  name: string,
  epoch: string,
  meanMotion: number,
  eccentricity: number,
  inclination: number,
  raan: number,
  argPericenter: number,
  meanAnomaly: number,
  bstar: number,
  category?: Category | 0,
  dockedTo?: number,
];

const VERSION = 1;

const toRow = ({ element: e, category, dockedTo }: OrbitRecord): Row => {
  // prettier-ignore
  const row: Row = [
    e.noradId, e.name, e.epoch, e.meanMotion, e.eccentricity, e.inclination,
    e.raan, e.argPericenter, e.meanAnomaly, e.bstar,
  ];
  if (category || dockedTo) row[10] = category ?? 0;
  if (dockedTo) row[11] = dockedTo;
  return row;
};

/** Rows are listed under the time of their arrival, which is empty for bundled ones. */
export const writeOrbitChunk = (records: OrbitRecord[]): string => {
  const arrivals: Record<string, Row[]> = {};
  for (const record of records)
    (arrivals[record.element.fetchedAt ?? ''] ??= []).push(toRow(record));
  return JSON.stringify({ version: VERSION, arrivals });
};

// By index and without a schema: this runs for every object at each start, with no JIT.
const fromRow = (row: Row, fetchedAt: string): OrbitRecord => {
  const element: OrbitElement = {
    noradId: +row[0],
    name: row[1],
    epoch: row[2],
    meanMotion: +row[3],
    eccentricity: +row[4],
    inclination: +row[5],
    raan: +row[6],
    argPericenter: +row[7],
    meanAnomaly: +row[8],
    bstar: +row[9],
  };
  if (fetchedAt) element.fetchedAt = fetchedAt;
  const category = row[10] || undefined;
  if (
    findFault(element) ||
    typeof element.name !== 'string' ||
    Number.isNaN(Date.parse(element.epoch)) ||
    (category && !CATEGORIES.includes(category))
  )
    throw new Error('A stored orbit is damaged.');
  return { element, category, dockedTo: row[11] };
};

/** Takes a chunk's parsed JSON. Throws if it is damaged, or of another version. */
export const readOrbitChunk = (json: unknown): OrbitRecord[] => {
  const { version, arrivals } = json as {
    version: number;
    arrivals: Record<string, Row[]>;
  };
  if (version !== VERSION) throw new Error(`Unknown version ${version}.`);
  return Object.entries(arrivals).flatMap(([fetchedAt, rows]) =>
    rows.map((row) => fromRow(row, fetchedAt)),
  );
};
