import { DEG_PER_RAD, RAD_PER_DEG } from '@/astro/constants';
import { clamp, wrap180 } from '@/astro/scalar';

import type { Camera, Point, Viewport } from './view';
import { groundUnder, lensOf } from './view';

/** From beyond the geostationary ring to about 750 km across. */
export const MIN_ZOOM = 0.1;
export const MAX_ZOOM = 12;
export const HOME_ZOOM = 0.86;

const MAX_LAT_RAD = 89.9 * RAD_PER_DEG;
/** Near a pole or the limb, holding the ground exactly would spin the globe wildly. */
const MAX_TURN_GAIN = 6;
/** A tiny Earth still turns at a usable pace. */
const MIN_DRAG_SCALE_PT = 130;

export const shortestTurn = (rad: number): number =>
  wrap180(rad * DEG_PER_RAD) * RAD_PER_DEG;

export const turned = (
  { latRad, lonRad, zoom }: Camera,
  northRad: number,
  eastRad: number,
): Camera => ({
  latRad: clamp(latRad + northRad, -MAX_LAT_RAD, MAX_LAT_RAD),
  lonRad: shortestTurn(lonRad + eastRad),
  zoom,
});

/** The turn that brings the ground under `from`, seen at one zoom, under `to`, seen at another. */
const holdGround = (
  camera: Camera,
  viewport: Viewport,
  from: Point,
  to: Point,
  zoom: number,
): [northRad: number, eastRad: number] | null => {
  const held = groundUnder(lensOf(camera, viewport), from);
  const goal = groundUnder(lensOf({ ...camera, zoom }, viewport), to);
  if (!held || !goal) return null;
  const eastOf = ({ x, y, z }: typeof held, latRad: number): number =>
    Math.atan2(x, z * Math.cos(latRad) - y * Math.sin(latRad));
  const height =
    held.y * Math.cos(camera.latRad) + held.z * Math.sin(camera.latRad);
  const nearSide = Math.asin(height / Math.hypot(goal.y, goal.z));
  if (Number.isNaN(nearSide)) return null;
  const isBeyondPole = Math.cos(eastOf(held, camera.latRad)) < 0;
  const latRad =
    (isBeyondPole ? Math.sign(height) * Math.PI - nearSide : nearSide) -
    Math.atan2(goal.y, goal.z);
  return [
    latRad - camera.latRad,
    shortestTurn(eastOf(held, camera.latRad) - eastOf(goal, latRad)),
  ];
};

/** Keeps the ground under a moving finger. Beside the globe, the finger turns it at a steady pace. */
export const dragged = (
  camera: Camera,
  viewport: Viewport,
  from: Point,
  to: Point,
): Camera => {
  const { focalPt, distance } = lensOf(camera, viewport);
  const groundPt = focalPt / (distance - 1);
  const [right, down] = [to.x - from.x, to.y - from.y];
  const exact = holdGround(camera, viewport, from, to, camera.zoom);
  const limitRad = (MAX_TURN_GAIN * Math.hypot(right, down)) / groundPt;
  if (exact && Math.hypot(...exact) <= limitRad)
    return turned(camera, ...exact);
  const scalePt = Math.max(groundPt, MIN_DRAG_SCALE_PT);
  return turned(camera, down / scalePt, -right / scalePt);
};

/** Zooms while keeping the ground under `about`, if there is any. */
export const zoomed = (
  camera: Camera,
  viewport: Viewport,
  factor: number,
  about?: Point,
): Camera => {
  const zoom = clamp(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const exact = about && holdGround(camera, viewport, about, about, zoom);
  const limitRad = (MAX_TURN_GAIN / 2) * Math.abs(Math.log(factor));
  return exact && Math.hypot(...exact) <= limitRad
    ? { ...turned(camera, ...exact), zoom }
    : { ...camera, zoom };
};
