// The coasts and borders of the Vector style, at the least detail that the zoom cannot show up.
import { RAD_PER_DEG } from '@/astro/constants';
import type { Vector3 } from '@/astro/vector';
import { dot } from '@/astro/vector';
import type { Palette } from '@/helpers/theme';

import type { OutlineRun } from './outline-file';
import {
  OUTLINE_KINDS,
  OUTLINE_TOLERANCES_DEG,
  readOutlines,
} from './outline-file';
import type { Patch } from './patches';
import { patchesNear, patchOf } from './patches';
import type { Sketch } from './sketch';
import { trace } from './tracer';
import type { Lens, Point, View } from './view';
import { axesOf, cornerPt, groundOf, groundUnder } from './view';

const MAX_STRAY_PT = 1.25;

interface Outline extends Patch<Vector3> {
  kind: OutlineRun['kind'];
  /** Where each node is on the screen. */
  points: Point[];
}

/** How far from the centre of the view the ground in sight reaches. */
const reachRad = ({ ecef }: View): number => {
  const corner = { x: ecef.centreX + cornerPt(ecef), y: ecef.centreY };
  return Math.acos(groundUnder(ecef, corner)?.z ?? 1 / ecef.distance);
};

/** `project` for a run that is wholly on the near side, as most are. */
const projectRun = ({ nodes, points }: Outline, lens: Lens): Point[] => {
  const { cosLon, sinLon, cosLat, sinLat } = lens;
  const { distance, focalPt, centreX, centreY } = lens;
  for (let at = 0; at < nodes.length; at++) {
    const { x, y, z } = nodes[at]!;
    const outward = x * cosLon + y * sinLon;
    const size = focalPt / (distance - outward * cosLat - z * sinLat);
    const point = points[at]!;
    point.x = centreX + (y * cosLon - x * sinLon) * size;
    point.y = centreY + (outward * sinLat - z * cosLat) * size;
  }
  return points;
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
    ).map(({ kind, places }) => ({
      kind,
      points: places.map(() => ({ x: 0, y: 0 })),
      ...patchOf(places.map(groundOf)),
    })));
  };

  return (sketch: Sketch, view: View, palette: Palette, strength: number) => {
    const widthPt = Math.min(1.1, 0.35 + 0.45 * view.zoom);
    // In red mode the coasts have the colour of the dots, and must not outshine them.
    const opacity = strength * (palette.ink === palette.sunlit ? 0.35 : 0.66);
    const pens = {
      coast: { color: palette.ink, opacity, widthPt },
      border: {
        color: palette.muted,
        opacity,
        widthPt: 0.5 * widthPt,
      },
    };
    const toCamera = axesOf(view.ecef)[2];
    const near = patchesNear(outlinesFor(view), toCamera, reachRad(view));
    const cosLimb = 1 / view.ecef.distance;
    const sinLimb = Math.sqrt(1 - cosLimb * cosLimb);
    for (const kind of OUTLINE_KINDS) {
      sketch.fineLines(pens[kind], (line) => {
        for (const outline of near) {
          if (outline.kind !== kind) continue;
          const { nodes, axis, cosReach, sinReach } = outline;
          if (dot(axis, toCamera) > cosLimb * cosReach + sinLimb * sinReach)
            line(projectRun(outline, view.ecef));
          else
            trace({ line, dashes: line }, view.ecef, nodes, () => pens[kind]);
        }
      });
    }
  };
};

export type Outlines = ReturnType<typeof createOutlines>;
