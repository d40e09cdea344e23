// Makes the bundled orbits and the brightness table from the CSV files in scripts/assets/starter.
import { readFileSync, writeFileSync } from 'node:fs';

import Papa from 'papaparse';

import type { Category } from '@/astro/types';
import { readElements } from '@/formats';
import { writeOrbitChunk } from '@/formats/orbit-chunk';

const read = (name: string): string =>
  readFileSync(`scripts/assets/starter/${name}.csv`, 'utf8');

const table = <Row>(name: string): Row[] =>
  Papa.parse<Row>(read(name), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;

const { elements, problems } = readElements(read('elements'));
if (problems.length > 0) throw new Error(JSON.stringify(problems));
const categories = table<{ CATEGORY: Category }>('elements');
writeFileSync(
  'assets/data/starter.json',
  writeOrbitChunk(
    elements.map((element, at) => ({
      element,
      category: categories[at]!.CATEGORY,
    })),
  ),
);

const brightness = table<{
  noradId: number;
  intrinsicMag: number;
  radarCrossSectionM2: number | null;
}>('brightness').sort((a, b) => a.noradId - b.noradId);
writeFileSync(
  'assets/data/brightness.json',
  JSON.stringify({
    noradIds: brightness.map((row) => row.noradId),
    intrinsicMags: brightness.map((row) => row.intrinsicMag),
    radarCrossSectionsM2: brightness.map((row) => row.radarCrossSectionM2 ?? 0),
  }),
);
