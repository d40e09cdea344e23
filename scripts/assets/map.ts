// Cuts the base map into vector tiles: npx tsx scripts/assets/map.ts
import { writeFileSync } from 'node:fs';

import TileIndex from 'geojson-vt';

import type { MapTile } from '@/formats/map-tile';
import {
  decodeMapTile,
  encodeMapTile,
  MAP_LAYERS,
  MAP_LEVELS,
  mapSlot,
  TILE_EXTENT,
} from '@/formats/map-tile';
import { writePack } from '@/formats/tile-pack';

import { readLayers } from './map-layers';
import { placeTowns } from './map-towns';

const FILE = 'assets/map/tiles.bin';
const DEEPEST = MAP_LEVELS.at(-1)!;

const build = async (): Promise<void> => {
  const layersAt = await readLayers();
  const towns = await placeTowns();
  const tiles: MapTile[] = [];

  for (const z of MAP_LEVELS) {
    const side = 2 ** z;
    const addresses = Array.from({ length: side * side }, (_, index) => ({
      z,
      x: index % side,
      y: Math.floor(index / side),
    }));
    for (const address of addresses)
      tiles[mapSlot(address)] = decodeMapTile(new Uint8Array(0));

    const layers = layersAt(z);
    for (const layer of MAP_LAYERS) {
      const index = new TileIndex(
        { type: 'FeatureCollection', features: layers[layer] },
        {
          extent: TILE_EXTENT,
          buffer: 32,
          // The library does not simplify at its last zoom.
          maxZoom: z + 1,
          tolerance: z < DEEPEST ? 6 : 2,
        },
      );
      for (const address of addresses) {
        const features = index.getTile(z, address.x, address.y)?.features;
        tiles[mapSlot(address)]!.layers[layer] = (features ?? [])
          .flatMap((feature) => (feature.type === 1 ? [] : feature.geometry))
          .map((line) => line.flat());
      }
    }

    for (const town of towns) {
      if (z < DEEPEST && town.minZoom >= z + 2) continue;
      const [x, y] = [town.x * side, town.y * side];
      const address = { z, x: Math.floor(x) % side, y: Math.floor(y) };
      tiles[mapSlot(address)]!.towns.push({
        ...town,
        x: Math.round((x % 1) * TILE_EXTENT),
        y: Math.round((y % 1) * TILE_EXTENT),
      });
    }
  }

  const pack = writePack(tiles.map(encodeMapTile));
  writeFileSync(FILE, pack);
  console.log(`${FILE}: ${pack.length} bytes, ${towns.length} towns`);
};

void build();
