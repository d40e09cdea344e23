import { readFileSync } from 'node:fs';

import { AlphaType, ColorType } from '@shopify/react-native-skia';

import { toMapPoint } from '@/astro/mercator';
import type { LatLon } from '@/astro/types';
import { mapSlot } from '@/formats/map-tile';
import * as tilePack from '@/formats/tile-pack';

import { TILE_PX } from './paint-tile';
import type { TileCache } from './tile-cache';
import { createTileCache } from './tile-cache';
import type { TileRange } from './viewport';

const pack = readFileSync('assets/map/tiles.bin');
const LONDON = { lat: 51.507, lon: -0.128 };

const rangeAt = (place: LatLon, z: number, columns = 1): TileRange => {
  const { x, y } = toMapPoint(place);
  const [left, top] = [Math.floor(x * 2 ** z), Math.floor(y * 2 ** z)];
  return { z, left, right: left + columns - 1, top, bottom: top };
};

const paintAll = (cache: TileCache, range: TileRange) => {
  while (cache.paintNext(range));
  return cache.collect(range);
};

const redAt = (place: LatLon, z: number): number => {
  const [tile] = paintAll(createTileCache(pack), rangeAt(place, z)).shown;
  const { x, y } = toMapPoint(place);
  const [left, top] = [x, y].map((at) =>
    Math.floor(((at * 2 ** z) % 1) * TILE_PX),
  );
  return tile!.image.readPixels(left, top, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })![0]!;
};

afterEach(() => jest.restoreAllMocks());

test.each([4, 8, 15])('at zoom %d land is lighter than seas and lakes', (z) => {
  const water = [
    { lat: 0, lon: -150 },
    { lat: 42, lon: 50.5 },
    { lat: 47.6, lon: -87.2 },
  ];
  const land = [
    { lat: 25, lon: 1 },
    { lat: 67, lon: -179.5 },
    { lat: -80, lon: 100 },
  ];
  for (const place of water) expect(redAt(place, z)).toBeLessThan(12);
  for (const place of land) expect(redAt(place, z)).toBeGreaterThan(24);
});

test('only the stored tiles in view are unpacked, each once', () => {
  const read = jest.spyOn(tilePack, 'readPackedTile');
  const { shown } = paintAll(createTileCache(pack), rangeAt(LONDON, 10, 4));
  expect(read.mock.calls.map(([, slot]) => slot).sort()).toEqual(
    [63, 64].map((x) => mapSlot({ z: 7, x, y: 42 })),
  );
  expect(shown.flatMap(({ towns }) => towns.map(({ name }) => name))).toContain(
    'London',
  );
});

test('columns past the date line come from the other side', () => {
  const range = rangeAt({ lat: -17, lon: 179.9 }, 6, 2);
  const { shown } = paintAll(createTileCache(pack), range);
  expect(shown.map(({ x }) => x)).toEqual([63, 0]);
});

test('a wider tile fills in until the closer one is painted', () => {
  const cache = createTileCache(pack);
  paintAll(cache, rangeAt(LONDON, 8));
  const closer = rangeAt(LONDON, 9);
  expect(cache.collect(closer).shown.map(({ z }) => z)).toEqual([8]);
  expect(paintAll(cache, closer).shown.map(({ z }) => z)).toEqual([9]);
});

test('a long pan keeps few images, and gives up every other one', () => {
  const cache = createTileCache(pack);
  let dropped = 0;
  for (let lon = -170; lon < -130; lon++)
    dropped += paintAll(cache, rangeAt({ lat: -50, lon }, 10)).dropped.length;
  const kept = cache.empty().length;
  expect(kept).toBeLessThan(16);
  expect(kept + dropped).toBe(40);
});

test('a damaged tile becomes the placeholder and spares its neighbour', () => {
  const damaged = Buffer.from(pack);
  const start = damaged.readUInt32LE(4 * mapSlot({ z: 7, x: 63, y: 42 }));
  damaged.fill(0xff, start, start + 16);
  const { shown } = paintAll(createTileCache(damaged), rangeAt(LONDON, 7, 2));
  expect(shown.map(({ isMissing }) => isMissing)).toEqual([true, false]);
});
