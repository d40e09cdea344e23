// The stars, the Sun and the Moon. They are drawn before the Earth, which hides them.
import { EARTH_RADIUS_KM, RAD_PER_DEG } from '@/astro/constants';
import { bodyTeme } from '@/astro/ephemeris';
import type { Star } from '@/astro/stars';
import { starsOfDate } from '@/astro/stars';
import type { Vector3 } from '@/astro/vector';
import { dot, norm, scale, subtract } from '@/astro/vector';

import type { Labeller } from './labeller';
import type { Patch } from './patches';
import { patchesNear, patchOf } from './patches';
import type { Pen, Sketch } from './sketch';
import type { Point, View } from './view';
import { axesOf, cornerPt, isOnCanvas, project, toRadii } from './view';

const SUN_RADIUS_RAD = 0.267 * RAD_PER_DEG;
const MOON_RADIUS = 1737.4 / EARTH_RADIUS_KM;
/** Far enough that the camera's own offset moves nothing. */
const FAR = 1e6;
const CELLS_PER_UNIT = 3;
/** Fainter stars share the colour of their whole magnitude, and so one draw call. */
const TINTED_MAGNITUDE = 2.5;

interface Brush {
  pen: Pen;
  points: Point[];
}

interface SkyStar extends Vector3 {
  far: Vector3;
  point: Point;
  brush: Brush;
}

const arrange = (stars: Star[]) => {
  const brushes = new Map<string, Brush>();
  const cells = new Map<string, SkyStar[]>();
  for (const { teme, magnitude, color } of stars) {
    const grade = Math.max(0, Math.round(magnitude));
    const pen = {
      color: magnitude < TINTED_MAGNITUDE ? color : stars[0]!.color,
      opacity: 1 - 0.085 * grade,
      widthPt: 2.5 * 0.855 ** grade,
    };
    const kind = `${grade} ${pen.color}`;
    if (!brushes.has(kind)) brushes.set(kind, { pen, points: [] });
    const cell = [teme.x, teme.y, teme.z]
      .map((part) => Math.round(part * CELLS_PER_UNIT))
      .join();
    if (!cells.has(cell)) cells.set(cell, []);
    cells.get(cell)!.push({
      ...teme,
      far: scale(teme, FAR),
      point: { x: 0, y: 0 },
      brush: brushes.get(kind)!,
    });
  }
  const patches: Patch<SkyStar>[] = [...cells.values()].map(patchOf);
  return { stars, brushes: [...brushes.values()], patches };
};

let sky: ReturnType<typeof arrange> | undefined;

const drawStars = (sketch: Sketch, view: View, strength: number): void => {
  const lens = view.teme;
  const stars = starsOfDate(view.ms);
  if (sky?.stars !== stars) sky = arrange(stars);
  const ahead = scale(axesOf(lens)[2], -1);
  const fieldRad = Math.atan(cornerPt(lens) / lens.focalPt);
  for (const { nodes } of patchesNear(sky.patches, ahead, fieldRad)) {
    for (let at = 0; at < nodes.length; at++) {
      const { far, point, brush } = nodes[at]!;
      if (project(lens, far, point) && isOnCanvas(lens, point))
        brush.points.push(point);
    }
  }
  for (const { pen, points } of sky.brushes) {
    if (points.length === 0) continue;
    sketch.dots(points, { ...pen, opacity: pen.opacity * strength });
    points.length = 0;
  }
};

/** Where a body is drawn, hidden by the Earth or not. Null if it is behind the camera. */
const placeBody = ({ teme }: View, position: Vector3) => {
  const toCamera = axesOf(teme)[2];
  const sight = subtract(position, scale(toCamera, teme.distance));
  if (dot(sight, toCamera) > -0.3 * norm(sight)) return null;
  const at = { x: 0, y: 0 };
  const isClear = project(teme, position, at) && isOnCanvas(teme, at);
  return { at, isClear, range: norm(sight) };
};

const placeSun = (view: View) => placeBody(view, scale(view.sunTeme, FAR));

const placeMoon = (view: View) =>
  placeBody(view, toRadii(bodyTeme.moon(view.ms)));

export const drawHeavens = (
  sketch: Sketch,
  view: View,
  strength: number,
): void => {
  const { focalPt, radiusPt } = view.teme;
  if (strength === 0 || radiusPt > 1.02 * cornerPt(view.teme)) return;
  drawStars(sketch, view, strength);
  const [sun, moon] = [placeSun(view), placeMoon(view)];
  if (sun) sketch.sun(sun.at, focalPt * SUN_RADIUS_RAD, strength);
  if (moon) {
    const toSun = axesOf(view.teme).map((axis) => dot(axis, view.sunTeme));
    sketch.moon(moon.at, (focalPt * MOON_RADIUS) / moon.range, toSun, strength);
  }
};

export const nameBodies = (
  labeller: Labeller,
  view: View,
  color: string,
): void => {
  const [sun, moon] = [placeSun(view), placeMoon(view)];
  if (sun?.isClear) labeller.beside('Sun', sun.at, { color, gapPt: 26 });
  if (moon?.isClear) labeller.beside('Moon', moon.at, { color, gapPt: 8 });
};
