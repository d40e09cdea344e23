import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { toMapPoint, worldPt } from '@/astro/mercator';
import type { LatLon } from '@/astro/types';

import type { MapTile } from './map-tile';
import {
  decodeMapTile,
  encodeMapTile,
  MAP_LAYERS,
  MAP_LEVELS,
  mapSlot,
  storedTileFor,
  TILE_EXTENT,
  TOWN_FONT_PT,
} from './map-tile';
import { checkPack, readPackedTile } from './tile-pack';

const pack = checkPack(readFileSync('assets/map/tiles.bin'));

const tileAt = (place: LatLon, z: number): MapTile => {
  const { x, y } = toMapPoint(place);
  const address = { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
  return decodeMapTile(readPackedTile(pack, mapSlot(storedTileFor(address))));
};

test('a tile comes back as it was written', () => {
  const coordinate = fc.integer({ min: -64, max: TILE_EXTENT + 64 });
  const line = fc
    .array(fc.tuple(coordinate, coordinate))
    .map((points) => points.flat());
  const town = fc.record({
    name: fc.constantFrom('Reykjavík', 'Łódź', "St. John's", 'Y'),
    x: coordinate,
    y: coordinate,
    minZoom: fc.nat(56).map((quarters) => quarters / 4),
    widthPt: fc.nat(400),
    isCity: fc.boolean(),
  });
  const layers = fc.record(
    Object.fromEntries(MAP_LAYERS.map((name) => [name, fc.array(line)])),
  );
  fc.assert(
    fc.property(fc.record({ layers, towns: fc.array(town) }), (tile) => {
      expect(decodeMapTile(encodeMapTile(tile as MapTile))).toEqual(tile);
    }),
  );
});

test('a tile that is cut short is refused', () => {
  const bytes = readPackedTile(pack, 0);
  expect(() => decodeMapTile(bytes.subarray(0, 500))).toThrow('cut short');
});

describe('the bundled tiles', () => {
  test('all decode', () => {
    const count = MAP_LEVELS.reduce((sum, level) => sum + 4 ** level, 0);
    let towns = 0;
    for (let slot = 0; slot < count; slot++)
      towns += decodeMapTile(readPackedTile(pack, slot)).towns.length;
    expect(towns).toBeGreaterThan(190_000);
  });

  test.each([
    ['Denver', 39.74, -104.98],
    ['Sydney', -33.87, 151.21],
    ['São Paulo', -23.55, -46.64],
    ['Tromsø', 69.65, 18.96],
  ])('have %s, with land and roads', (name, lat, lon) => {
    const { towns, layers } = tileAt({ lat, lon }, 12);
    expect(towns.map((town) => town.name)).toContain(name);
    expect(layers.land).not.toEqual([]);
    expect([...layers.roads, ...layers.highways]).not.toEqual([]);
  });

  test.each([3, 5.5, 8, 10.25, 14])(
    'have no names that overlap at zoom %d',
    (zoom) => {
      const z = Math.floor(zoom);
      const level = storedTileFor({ z, x: 0, y: 0 }).z;
      const ptPerUnit = worldPt(zoom - level) / TILE_EXTENT;
      const shown = tileAt({ lat: 51.4, lon: 7 }, z).towns.filter(
        (town) => town.minZoom <= zoom,
      );
      const overlapping = shown.filter((a, index) =>
        shown
          .slice(0, index)
          .some(
            (b) =>
              Math.abs(a.x - b.x) * ptPerUnit < (a.widthPt + b.widthPt) / 2 &&
              Math.abs(a.y - b.y) * ptPerUnit < TOWN_FONT_PT,
          ),
      );
      expect(shown.length).toBeGreaterThan(4);
      expect(overlapping).toEqual([]);
    },
  );
});
