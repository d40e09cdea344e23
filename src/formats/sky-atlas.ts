// The light-pollution atlas: grids of one byte a cell, cut into square tiles in one pack.
import { NATURAL_SQM } from '@/astro/sky-quality';
import type { LatLon } from '@/astro/types';

import { readPackedTile } from './tile-pack';

export const ATLAS_NORTH = 75;
export const ATLAS_SOUTH = -65;
export const ATLAS_TILE_CELLS = 200;

/** A cell holds how many of these steps the sky is brighter than a natural one. */
export const SQM_STEP = 0.05;

export interface AtlasGrid {
  cellDeg: number;
  columns: number;
  rows: number;
  firstSlot: number;
}

export const FINE_GRID: AtlasGrid = {
  cellDeg: 0.05,
  columns: 7200,
  rows: 2800,
  firstSlot: 0,
};

/** Means of the fine grid, so that a view of a continent unpacks a few tiles and not hundreds. */
export const OVERVIEW_GRID: AtlasGrid = {
  cellDeg: 0.2,
  columns: 1800,
  rows: 700,
  firstSlot: (FINE_GRID.columns * FINE_GRID.rows) / ATLAS_TILE_CELLS ** 2,
};

export interface SkyAtlas {
  /** Sky brightness in mag/arcsec²; null outside the atlas. Throws if a tile is damaged. */
  sqmAt(place: LatLon): number | null;
  /** Steps at each longitude along a parallel; null outside the atlas. */
  stepsAlong(lat: number, lons: number[], grid: AtlasGrid): number[] | null;
}

const KEPT_TILES = 64;

/** Tiles are unpacked as they are asked for. */
export const openAtlas = (pack: Uint8Array): SkyAtlas => {
  const tiles = new Map<number, Uint8Array>();
  const tileIn = (slot: number): Uint8Array => {
    if (!tiles.has(slot)) {
      if (tiles.size >= KEPT_TILES) tiles.clear();
      tiles.set(slot, readPackedTile(pack, slot));
    }
    return tiles.get(slot)!;
  };

  /** Reads one row by column, looking a tile up only when the column leaves the last one. */
  const rowReader = (grid: AtlasGrid, anyRow: number) => {
    const row = Math.max(0, Math.min(grid.rows - 1, anyRow));
    const slot =
      grid.firstSlot +
      (Math.floor(row / ATLAS_TILE_CELLS) * grid.columns) / ATLAS_TILE_CELLS;
    const rowStart = (row % ATLAS_TILE_CELLS) * ATLAS_TILE_CELLS;
    let tile: Uint8Array | undefined;
    let firstColumn = 0;
    return (anyColumn: number): number => {
      const column = (anyColumn + grid.columns) % grid.columns;
      const within = column % ATLAS_TILE_CELLS;
      if (!tile || column - within !== firstColumn) {
        firstColumn = column - within;
        tile = tileIn(slot + firstColumn / ATLAS_TILE_CELLS);
      }
      // A wholly dark tile is stored empty.
      return tile[rowStart + within] ?? 0;
    };
  };

  const stepsAlong: SkyAtlas['stepsAlong'] = (lat, lons, grid) => {
    if (!(lat >= ATLAS_SOUTH && lat <= ATLAS_NORTH)) return null;
    const y = (ATLAS_NORTH - lat) / grid.cellDeg - 0.5;
    const row = Math.floor(y);
    const [above, below] = [rowReader(grid, row), rowReader(grid, row + 1)];
    const down = (column: number): number =>
      above(column) * (row + 1 - y) + below(column) * (y - row);
    return lons.map((lon) => {
      const x = (lon + 180) / grid.cellDeg - 0.5;
      const column = Math.floor(x);
      return down(column) * (column + 1 - x) + down(column + 1) * (x - column);
    });
  };

  return {
    stepsAlong,
    sqmAt: ({ lat, lon }) => {
      const steps = stepsAlong(lat, [lon], FINE_GRID);
      return steps && NATURAL_SQM - steps[0]! * SQM_STEP;
    },
  };
};
