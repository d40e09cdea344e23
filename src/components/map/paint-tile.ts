// Turns vector tiles into pictures once, so that a frame of the map only has to place a few images.
import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

import { TILE_PT } from '@/astro/mercator';
import type { MapLayer, MapTile, TileAddress } from '@/formats/map-tile';
import { storedTileFor, TILE_EXTENT } from '@/formats/map-tile';

import type { MapTint } from './types';

/** A tile is shown at up to 1.4 times its size before the next zoom takes over. */
export const TILE_PX =
  TILE_PT * Math.min(3, Math.ceil(3 * PixelRatio.get()) / 2);

const UNITS_PER_PT = TILE_EXTENT / TILE_PT;
const WATER = '#070d16';

interface LayerStyle {
  layer: MapLayer;
  color: string;
  /** For a line, at zoom 8. An area has none. */
  widthPt?: number;
}

const GROUND: LayerStyle[] = [
  { layer: 'land', color: '#1b1e23' },
  { layer: 'urban', color: '#282b31' },
  { layer: 'rivers', color: '#1f3b57', widthPt: 1 },
  { layer: 'lakes', color: WATER },
];

// Translucent, so that they stand out from a tint as they do from plain land.
const LINES: LayerStyle[] = [
  { layer: 'lakes', color: '#7fb0dc40', widthPt: 0.7 },
  { layer: 'coasts', color: '#8fbde680', widthPt: 0.9 },
  { layer: 'regions', color: '#c9c2e040', widthPt: 0.9 },
  { layer: 'roads', color: '#ffffff24', widthPt: 0.8 },
  { layer: 'highways', color: '#ffeccc40', widthPt: 1.2 },
  { layer: 'borders', color: '#c9c2e080', widthPt: 1.2 },
];

const HATCHING = Array.from({ length: 32 }, (_, line) => {
  const along = (line * TILE_EXTENT) / 16;
  return [along + 64, -64, -64, along + 64];
});

const drawLines = (
  canvas: SkCanvas,
  lines: number[][],
  color: string,
  width?: number,
): void => {
  // One string crosses to native code far faster than a call for each point.
  const path = Skia.Path.MakeFromSVGString(
    lines.map((line) => `M${line.join(' ')}`).join(''),
  );
  if (!path) return;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (width) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeCap(StrokeCap.Round);
  }
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
};

/** False if every point lies beyond one same side of the square. */
const mayTouch = (line: number[], left: number, top: number, side: number) => {
  let sides = 0;
  for (let at = 0; at < line.length && sides !== 15; at += 2) {
    const x = line[at]! - left;
    const y = line[at + 1]! - top;
    sides |=
      (x > 0 ? 1 : 0) |
      (x < side ? 2 : 0) |
      (y > 0 ? 4 : 0) |
      (y < side ? 8 : 0);
  }
  return sides === 15;
};

const drawLayers = (
  canvas: SkCanvas,
  address: TileAddress,
  { layers }: MapTile,
  styles: LayerStyle[],
): void => {
  const scale = 2 ** (address.z - storedTileFor(address).z);
  const side = TILE_EXTENT / scale;
  const [left, top] = [(address.x % scale) * side, (address.y % scale) * side];
  const bleed = side / 64;
  const boldness = Math.min(2.5, Math.max(0.65, 1.2 ** (address.z - 8)));
  canvas.save();
  canvas.scale(scale, scale);
  canvas.translate(-left, -top);
  for (const { layer, color, widthPt } of styles) {
    const lines = layers[layer].filter((line) =>
      mayTouch(line, left - bleed, top - bleed, side + 2 * bleed),
    );
    const width = widthPt && (widthPt * boldness * UNITS_PER_PT) / scale;
    if (lines.length) drawLines(canvas, lines, color, width);
  }
  canvas.restore();
};

let surface: SkSurface | null = null;

/** `stored` is the stored tile that covers the address; null paints the placeholder. */
export const paintTile = (
  address: TileAddress,
  stored: MapTile | null,
  tint?: MapTint,
): SkImage => {
  surface ??= Skia.Surface.Make(TILE_PX, TILE_PX)!;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(WATER));
  canvas.save();
  canvas.scale(TILE_PX / TILE_EXTENT, TILE_PX / TILE_EXTENT);
  if (stored) drawLayers(canvas, address, stored, GROUND);
  tint?.(canvas, address);
  if (stored) drawLayers(canvas, address, stored, LINES);
  else drawLines(canvas, HATCHING, '#ffffff24', UNITS_PER_PT);
  canvas.restore();
  return surface.makeImageSnapshot();
};
