import type { MapPoint } from '@/astro/mercator';
import { claimBox, placeBeside } from '@/helpers/label-space';

import type { Pen } from './pen';
import { drawLine, drawPolygon, ink } from './pen';
import type { MapMarker } from './types';
import { toScreenNearest } from './viewport';

interface PlacedMarker extends Omit<MapMarker, 'at'> {
  point: MapPoint;
  labelWidthPt: number;
}

const LABEL_HEIGHT_PT = 22;
const LABEL_PADDING_PT = 8;
const PIN_HEIGHT_PT = 17;

const drawSymbol = (pen: Pen, kind: MapMarker['kind'], { x, y }: MapPoint) => {
  'worklet';
  const { canvas } = pen;
  if (kind === 'home') {
    canvas.drawCircle(x, y, 8, ink(pen, 'page', 0.8));
    canvas.drawCircle(x, y, 6.5, ink(pen, 'ink', 1));
    canvas.drawCircle(x, y, 4.5, ink(pen, 'shadow', 1));
  } else if (kind === 'pin') {
    const head = y - PIN_HEIGHT_PT;
    const tip = [
      { x, y },
      { x: x - 7.6, y: head + 4.8 },
      { x: x + 7.6, y: head + 4.8 },
    ];
    drawPolygon(pen, tip, ink(pen, 'page', 1, 3));
    canvas.drawCircle(x, head, 10.5, ink(pen, 'page', 1));
    drawPolygon(pen, tip, ink(pen, 'accent', 1));
    canvas.drawCircle(x, head, 9, ink(pen, 'accent', 1));
    canvas.drawCircle(x, head, 3.5, ink(pen, 'page', 1));
  } else {
    const diamond = [
      { x, y: y - 7 },
      { x: x + 7, y },
      { x, y: y + 7 },
      { x: x - 7, y },
    ];
    drawPolygon(pen, diamond, ink(pen, 'page', 1, 4));
    drawPolygon(pen, diamond, ink(pen, 'ink', 1));
  }
};

/** A ring with cross hairs, open in the middle so that the ground shows. */
const drawSpot = (pen: Pen, { x, y }: MapPoint): void => {
  'worklet';
  for (const isOutline of [true, false]) {
    const paint = isOutline ? ink(pen, 'page', 0.7, 5) : ink(pen, 'ink', 1, 2);
    pen.canvas.drawCircle(x, y, 13, paint);
    for (const side of [-1, 1]) {
      const [near, far] = [9 * side, 17 * side];
      drawLine(
        pen,
        [
          { x: x + near, y },
          { x: x + far, y },
        ],
        paint,
      );
      drawLine(
        pen,
        [
          { x, y: y + near },
          { x, y: y + far },
        ],
        paint,
      );
    }
  }
};

const drawLabel = (pen: Pen, marker: PlacedMarker, { x, y }: MapPoint) => {
  'worklet';
  const { canvas, font, space } = pen;
  const width = marker.labelWidthPt + 2 * LABEL_PADDING_PT;
  const height = LABEL_HEIGHT_PT;
  const hasRoom = [14, 22, 38].some((gap) =>
    placeBeside(space, x, y, width, height, gap),
  );
  if (!hasRoom || !font) return;
  const { left, top } = space;
  const pill = { rect: { x: left, y: top, width, height }, rx: 8, ry: 8 };
  canvas.drawRRect(pill, ink(pen, 'raised', 0.95));
  canvas.drawText(
    marker.label!,
    left + LABEL_PADDING_PT,
    top + 15,
    ink(pen, 'ink', 1),
    font,
  );
};

export const drawMarkers = (
  pen: Pen,
  markers: PlacedMarker[],
  spot: MapPoint | undefined,
): void => {
  'worklet';
  const { view, space } = pen;
  const spotAt = spot && toScreenNearest(view, spot);
  if (spotAt) claimBox(space, spotAt.x - 17, spotAt.y - 17, 34, 34);
  const middles = markers.map(({ kind, point }) => {
    const at = toScreenNearest(view, point);
    drawSymbol(pen, kind, at);
    const isPin = kind === 'pin';
    const y = isPin ? at.y - PIN_HEIGHT_PT : at.y;
    claimBox(space, at.x - 10, y - 10, 20, isPin ? 10 + PIN_HEIGHT_PT : 20);
    return { x: at.x, y };
  });
  if (spotAt) drawSpot(pen, spotAt);
  markers.forEach((marker, index) => {
    if (marker.label) drawLabel(pen, marker, middles[index]!);
  });
};
