// The coasts and borders of the Vector style, at the least detail that the zoom cannot show up.
import { RAD_PER_DEG } from '@/astro/constants';
import type { Vector3 } from '@/astro/vector';
import type { Palette } from '@/helpers/theme';

import type { OutlineRun } from './outline-file';
import { OUTLINE_TOLERANCES_DEG, readOutlines } from './outline-file';
import type { Patch } from './patches';
import { patchesNear, patchOf } from './patches';
import type { Sketch } from './sketch';
import { trace } from './tracer';
import type { View } from './view';
import { axesOf, cornerPt, groundOf, groundUnder } from './view';

const MAX_STRAY_PT = 1.1;

interface Outline extends Patch<Vector3> {
  kind: OutlineRun['kind'];
}

/** How far from the centre of the view the ground in sight reaches. */
const reachRad = ({ ecef }: View): number => {
  const corner = { x: ecef.centreX + cornerPt(ecef), y: ecef.centreY };
  return Math.acos(groundUnder(ecef, corner)?.z ?? 1 / ecef.distance);
};

export const createOutlines = (file: Uint8Array) => {
  const details: Outline[][] = [];

  const outlinesFor = ({ groundPt }: View): Outline[] => {
    const tooCoarse = OUTLINE_TOLERANCES_DEG.slice(0, -1).filter(
      (deg) => deg * RAD_PER_DEG * groundPt > MAX_STRAY_PT,
    );
    return (details[tooCoarse.length] ??= readOutlines(
      file,
      tooCoarse.length,
    ).map(({ kind, places }) => ({ kind, ...patchOf(places.map(groundOf)) })));
  };

  return (sketch: Sketch, view: View, palette: Palette, strength: number) => {
    const widthPt = Math.min(1.1, 0.35 + 0.45 * view.zoom);
    const pens = {
      coast: { color: palette.ink, opacity: 0.85 * strength, widthPt },
      border: {
        color: palette.muted,
        opacity: 0.55 * strength,
        widthPt: 0.8 * widthPt,
      },
    };
    const toCamera = axesOf(view.ecef)[2];
    const near = patchesNear(outlinesFor(view), toCamera, reachRad(view));
    for (const { kind, nodes } of near)
      trace(sketch, view.ecef, nodes, () => pens[kind]);
  };
};

export type Outlines = ReturnType<typeof createOutlines>;
