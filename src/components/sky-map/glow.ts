// Sky brightness as colour on the map.
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';

import { toLatLon } from '@/astro/mercator';
import { clamp } from '@/astro/scalar';
import { BORTLE_CLASSES, NATURAL_SQM } from '@/astro/sky-quality';
import type { TileAddress } from '@/formats/map-tile';
import { TILE_EXTENT } from '@/formats/map-tile';
import type { SkyAtlas } from '@/formats/sky-atlas';
import { FINE_GRID, OVERVIEW_GRID, SQM_STEP } from '@/formats/sky-atlas';

import type { MapTint } from '../map/types';

/** Red, green, blue and opacity of each Bortle class. Each is brighter than the last, for red mode. */
export const BORTLE_COLORS = [
  [24, 44, 110, 0],
  [24, 50, 118, 90],
  [32, 62, 150, 150],
  [84, 54, 158, 185],
  [152, 52, 148, 200],
  [208, 70, 112, 205],
  [240, 110, 76, 210],
  [252, 150, 72, 215],
  [255, 200, 140, 220],
];

const NO_DATA_COLOR = [128, 128, 128, 70];

/** The last zoom at which the overview has all the detail that shows. */
const OVERVIEW_ZOOM = 4;
const SHADES_PER_STEP = 4;
const BRIGHTEST_SQM = 17;

/** Each class has its own colour at its middle, and blends into its neighbours. */
const MIDDLES = BORTLE_CLASSES.map(
  ({ minSqm }, index) =>
    (Math.max(minSqm, BRIGHTEST_SQM) +
      (BORTLE_CLASSES[index - 1]?.minSqm ?? NATURAL_SQM)) /
    2,
);

const colorAt = (sqm: number): number[] => {
  const above = MIDDLES.filter((middle) => middle > sqm).length;
  const index = clamp(above - 1, 0, MIDDLES.length - 2);
  const [from, to] = [MIDDLES[index]!, MIDDLES[index + 1]!];
  const share = clamp((from - sqm) / (from - to), 0, 1);
  return BORTLE_COLORS[index]!.map(
    (channel, at) =>
      channel + (BORTLE_COLORS[index + 1]![at]! - channel) * share,
  );
};

const asPixel = (color: number[]): number =>
  new Uint32Array(Uint8Array.from(color, Math.round).buffer)[0]!;

/** Pixels for a square of samples whose outer ones lie on the tile's edges, so that neighbours agree. */
const sampleTile = (
  atlas: SkyAtlas,
  { z, x, y }: TileAddress,
  side: number,
  shades: number[],
): Uint8Array => {
  const grid = z <= OVERVIEW_ZOOM ? OVERVIEW_GRID : FINE_GRID;
  const places = Array.from({ length: side }, (_, at) =>
    toLatLon({
      x: (x + at / (side - 1)) / 2 ** z,
      y: (y + at / (side - 1)) / 2 ** z,
    }),
  );
  const lons = places.map(({ lon }) => lon);
  const pixels = new Uint32Array(side * side).fill(asPixel(NO_DATA_COLOR));
  places.forEach(({ lat }, row) =>
    atlas.stepsAlong(lat, lons, grid)?.forEach((steps, column) => {
      pixels[row * side + column] =
        shades[Math.round(steps * SHADES_PER_STEP)]!;
    }),
  );
  return new Uint8Array(pixels.buffer);
};

export const createGlowTint = (atlas: SkyAtlas): MapTint => {
  const shades = Array.from({ length: 256 * SHADES_PER_STEP }, (_, shade) =>
    asPixel(colorAt(NATURAL_SQM - (shade / SHADES_PER_STEP) * SQM_STEP)),
  );
  return (canvas, tile) => {
    // Closer in, a tile spans so few cells that fewer samples show them all.
    const side = tile.z <= 7 ? 129 : 65;
    const data = Skia.Data.fromBytes(sampleTile(atlas, tile, side, shades));
    const image = Skia.Image.MakeImage(
      {
        width: side,
        height: side,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      },
      data,
      4 * side,
    )!;
    const sample = TILE_EXTENT / (side - 1);
    const paint = Skia.Paint();
    // Close in, a city would fill the screen and dazzle.
    paint.setAlphaf(clamp(1 - 0.1 * (tile.z - 7), 0.75, 1));
    canvas.drawImageRectOptions(
      image,
      { x: 0, y: 0, width: side, height: side },
      {
        x: -sample / 2,
        y: -sample / 2,
        width: side * sample,
        height: side * sample,
      },
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
    for (const used of [paint, image, data]) used.dispose();
  };
};
