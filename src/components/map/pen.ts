// The few strokes that a frame of the map is made of.
import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { PaintStyle, Skia } from '@shopify/react-native-skia';

import type { MapPoint } from '@/astro/mercator';
import type { LabelSpace } from '@/helpers/label-space';
import type { ColorName } from '@/helpers/theme';

import type { Viewport } from './viewport';

export interface Pen {
  canvas: SkCanvas;
  paint: SkPaint;
  font: SkFont | null;
  colors: Record<ColorName, Float32Array>;
  view: Viewport;
  space: LabelSpace;
}

/** The pen's one paint, set to fill, or to stroke if given a width. */
export const ink = (
  { paint, colors }: Pen,
  color: ColorName,
  opacity: number,
  widthPt?: number,
): SkPaint => {
  'worklet';
  paint.setColor(colors[color]);
  paint.setAlphaf(opacity);
  paint.setStyle(widthPt ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(widthPt ?? 0);
  return paint;
};

export const drawLine = (
  pen: Pen,
  points: MapPoint[],
  paint: SkPaint,
): void => {
  'worklet';
  for (let at = 1; at < points.length; at++) {
    const [from, to] = [points[at - 1]!, points[at]!];
    pen.canvas.drawLine(from.x, from.y, to.x, to.y, paint);
  }
};

export const drawPolygon = (
  pen: Pen,
  points: MapPoint[],
  paint: SkPaint,
): void => {
  'worklet';
  const path = Skia.Path.Polygon(points, true);
  pen.canvas.drawPath(path, paint);
  path.dispose();
};

/** With a dark outline, to be read over anything. */
export const drawText = (
  pen: Pen,
  text: string,
  left: number,
  baseline: number,
  opacity: number,
): void => {
  'worklet';
  if (!pen.font) return;
  pen.canvas.drawText(
    text,
    left,
    baseline,
    ink(pen, 'page', 0.85, 3.5),
    pen.font,
  );
  pen.canvas.drawText(text, left, baseline, ink(pen, 'ink', opacity), pen.font);
};
