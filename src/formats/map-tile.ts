// A vector tile of the base map, as variable-length whole numbers followed by the towns' names.
import { strFromU8, strToU8 } from 'fflate';

export const MAP_LAYERS = [
  'land',
  'urban',
  'rivers',
  'lakes',
  'coasts',
  'regions',
  'roads',
  'highways',
  'borders',
] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

/** Coordinates run from 0 to this across a tile, and a little beyond. */
export const TILE_EXTENT = 4096;

/** The zooms that have tiles. Each also serves the zooms after it. */
export const MAP_LEVELS = [1, 3, 5, 7];

/** Names are spaced for this size when the tiles are made. */
export const TOWN_FONT_PT = 11;
export const TOWN_ZOOM_STEP = 0.25;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Town {
  name: string;
  x: number;
  y: number;
  /** From this zoom on, a multiple of `TOWN_ZOOM_STEP`, its name overlaps no other. */
  minZoom: number;
  widthPt: number;
  isCity: boolean;
}

export interface MapTile {
  /** Each line or ring is x, y, x, y… */
  layers: Record<MapLayer, number[][]>;
  towns: Town[];
}

export const mapSlot = ({ z, x, y }: TileAddress): number =>
  MAP_LEVELS.reduce(
    (slot, level) => (level < z ? slot + 4 ** level : slot),
    y * 2 ** z + x,
  );

/** The stored tile that holds the ground of a tile of any zoom. */
export const storedTileFor = ({ z, x, y }: TileAddress): TileAddress => {
  const level = Math.max(...MAP_LEVELS.filter((stored) => stored <= z));
  return { z: level, x: x >> (z - level), y: y >> (z - level) };
};

export const encodeMapTile = ({ layers, towns }: MapTile): Uint8Array => {
  const bytes: number[] = [];
  const put = (value: number): void => {
    let rest = (value << 1) ^ (value >> 31);
    for (; rest > 127; rest >>= 7) bytes.push((rest & 127) | 128);
    bytes.push(rest);
  };
  for (const layer of MAP_LAYERS) {
    const pen = [0, 0];
    put(layers[layer].length);
    for (const line of layers[layer]) {
      put(line.length / 2);
      line.forEach((value, at) => {
        put(value - pen[at % 2]!);
        pen[at % 2] = value;
      });
    }
  }
  put(towns.length);
  for (const { x, y, minZoom, widthPt, isCity } of towns)
    [x, y, minZoom / TOWN_ZOOM_STEP, widthPt, Number(isCity)].forEach(put);
  if (bytes.every((byte) => byte === 0)) return new Uint8Array(0);
  const names = strToU8(towns.map((town) => town.name).join('\n'));
  return Uint8Array.from([...bytes, ...names]);
};

/** No bytes are open sea. Throws if the tile is cut short. */
export const decodeMapTile = (bytes: Uint8Array): MapTile => {
  let at = 0;
  const take = (): number => {
    let value = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[at++];
      if (byte === undefined) throw new Error('A map tile is cut short.');
      value |= (byte & 127) << shift;
      if (byte < 128) return (value >>> 1) ^ -(value & 1);
    }
  };
  const takeList = <Item>(takeItem: () => Item): Item[] => {
    const items: Item[] = [];
    for (let left = bytes.length && take(); left > 0; left--)
      items.push(takeItem());
    return items;
  };
  const takeLines = (): number[][] => {
    let [x, y] = [0, 0];
    return takeList(() => {
      const line: number[] = [];
      for (let left = take(); left > 0; left--)
        line.push((x += take()), (y += take()));
      return line;
    });
  };

  const layers = Object.fromEntries(
    MAP_LAYERS.map((layer) => [layer, takeLines()]),
  ) as MapTile['layers'];
  const towns = takeList<Town>(() => ({
    name: '',
    x: take(),
    y: take(),
    minZoom: take() * TOWN_ZOOM_STEP,
    widthPt: take(),
    isCity: take() === 1,
  }));
  const names = strFromU8(bytes.subarray(at)).split('\n');
  towns.forEach((town, index) => (town.name = names[index] ?? ''));
  return { layers, towns };
};
