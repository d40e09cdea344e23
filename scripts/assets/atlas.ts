// Computes the light-pollution atlas (see docs/maps.md): npx tsx scripts/assets/atlas.ts
import { writeFileSync } from 'node:fs';

import { RAD_PER_DEG } from '@/astro/constants';
import type { AtlasGrid } from '@/formats/sky-atlas';
import {
  ATLAS_NORTH,
  ATLAS_TILE_CELLS,
  FINE_GRID,
  OVERVIEW_GRID,
  SQM_STEP,
} from '@/formats/sky-atlas';
import { writePack } from '@/formats/tile-pack';

import { KM_PER_DEG, readEmission } from './atlas-lights';
import type { Place } from './map-places';
import { readPlaces } from './map-places';

const FILE = 'assets/atlas/sky.bin';
const REACH_KM = 250;
const CORE_KM2 = 9.4;

const { cellDeg, columns, rows } = FINE_GRID;
const CELL_KM = cellDeg * KM_PER_DEG;
const REACH_ROWS = Math.ceil(REACH_KM / CELL_KM);
/** Spare columns on both sides keep the date line out of the inner loops. */
const MARGIN = 200;
const STRIDE = columns + 2 * MARGIN;

/** Artificial over natural brightness. */
const glow = new Float64Array(rows * STRIDE);

const latOf = (row: number): number => ATLAS_NORTH - (row + 0.5) * cellDeg;

const fallOff = (km2: number): number => 1 / (km2 * Math.sqrt(km2));

/** How many columns to each side are in reach, on a row so far away. */
const reachColumns = (northKm: number, widthKm: number): number =>
  Math.sqrt(REACH_KM ** 2 - northKm ** 2) / widthKm;

const THIRDS = [-1 / 3, 0, 1 / 3];

/** The glow that a whole cell of unit emission gives the cell `east` and `south` of it. */
const cellGlow = (east: number, south: number, widthKm: number): number => {
  let sum = 0;
  for (const x of THIRDS)
    for (const y of THIRDS)
      sum += fallOff(
        ((east + x) * widthKm) ** 2 + ((south + y) * CELL_KM) ** 2 + CORE_KM2,
      );
  return (sum / 9) * widthKm * CELL_KM;
};

const addLitRow = (row: number, emission: Float64Array): void => {
  const widthKm = CELL_KM * Math.cos(latOf(row) * RAD_PER_DEG);
  for (let south = -REACH_ROWS; south <= REACH_ROWS; south++) {
    const reach = Math.floor(reachColumns(south * CELL_KM, widthKm));
    if (row + south < 0 || row + south >= rows || Number.isNaN(reach)) continue;
    const kernel = Float64Array.from({ length: 2 * reach + 1 }, (_, at) =>
      cellGlow(at - reach, south, widthKm),
    );
    const start = (row + south) * STRIDE + MARGIN - reach;
    for (let column = 0; column < columns; column++) {
      const strength = emission[column]!;
      if (strength === 0) continue;
      for (let at = 0; at < kernel.length; at++)
        glow[start + column + at]! += strength * kernel[at]!;
    }
  }
};

const addTown = ({ lat, lon, population }: Place): void => {
  const widthKm = CELL_KM * Math.cos(lat * RAD_PER_DEG);
  const x = (lon + 180) / cellDeg - 0.5 + MARGIN;
  const y = (ATLAS_NORTH - lat) / cellDeg - 0.5;
  const lastRow = Math.min(rows - 1, y + REACH_ROWS);
  for (
    let row = Math.max(0, Math.ceil(y - REACH_ROWS));
    row <= lastRow;
    row++
  ) {
    const northKm = (row - y) * CELL_KM;
    const reach = reachColumns(northKm, widthKm);
    const coreKm2 = northKm ** 2 + CORE_KM2 + 0.000016 * population;
    for (let column = Math.ceil(x - reach); column <= x + reach; column++) {
      const eastKm = (column - x) * widthKm;
      glow[row * STRIDE + column]! +=
        0.00415 * population * fallOff(eastKm * eastKm + coreKm2);
    }
  }
};

const glowAt = (row: number, column: number): number => {
  const at = row * STRIDE + MARGIN + column;
  const fromEast = column < MARGIN ? glow[at + columns]! : 0;
  const fromWest = column >= columns - MARGIN ? glow[at - columns]! : 0;
  return glow[at]! + fromEast + fromWest;
};

const cutTiles = (grid: AtlasGrid): Uint8Array[] => {
  const merged = columns / grid.columns;
  const stepsAt = (row: number, column: number): number => {
    if (row >= grid.rows) return 0;
    let sum = 0;
    for (let y = 0; y < merged; y++)
      for (let x = 0; x < merged; x++)
        sum += glowAt(row * merged + y, column * merged + x);
    return Math.round((2.5 * Math.log10(1 + sum / merged ** 2)) / SQM_STEP);
  };
  const tiles: Uint8Array[] = [];
  for (let top = 0; top < grid.rows; top += ATLAS_TILE_CELLS) {
    for (let left = 0; left < grid.columns; left += ATLAS_TILE_CELLS) {
      const tile = new Uint8Array(ATLAS_TILE_CELLS ** 2).map((_, at) =>
        stepsAt(
          top + Math.floor(at / ATLAS_TILE_CELLS),
          left + (at % ATLAS_TILE_CELLS),
        ),
      );
      tiles.push(tile.some(Boolean) ? tile : new Uint8Array(0));
    }
  }
  return tiles;
};

const build = async (): Promise<void> => {
  const towns = readPlaces();
  const emissionAt = await readEmission(towns);
  for (let row = 0; row < rows; row++) {
    addLitRow(
      row,
      new Float64Array(columns).map((_, column) =>
        emissionAt(latOf(row), (column + 0.5) * cellDeg - 180),
      ),
    );
  }
  towns.forEach(addTown);
  const pack = writePack([FINE_GRID, OVERVIEW_GRID].flatMap(cutTiles));
  writeFileSync(FILE, pack);
  console.log(`${FILE}: ${pack.length} bytes`);
};

void build();
