// The one projection of the sky. Directions are unit vectors in ENU: x east, y north, z up.
import { DEG_PER_RAD, RAD_PER_DEG } from './constants';
import { wrap360 } from './scalar';
import type { SkyDirection } from './types';
import type { Vector3 } from './vector';
import { add, scale, unit } from './vector';

/** Where the screen's right, its top and the line of sight point. */
export interface ViewAxes {
  right: Vector3;
  up: Vector3;
  forward: Vector3;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface SkyCamera extends ViewAxes {
  centre: ScreenPoint;
  focalPx: number;
  /**
   * How far behind the centre of the celestial sphere the eye sits: 0 is a lens, and 1 is the
   * stereographic chart, which keeps the shapes of constellations down to the horizon.
   */
  setBack: 0 | 1;
}

export const toEnu = ({ azDeg, elDeg }: SkyDirection): Vector3 => {
  const level = Math.cos(elDeg * RAD_PER_DEG);
  return {
    x: level * Math.sin(azDeg * RAD_PER_DEG),
    y: level * Math.cos(azDeg * RAD_PER_DEG),
    z: Math.sin(elDeg * RAD_PER_DEG),
  };
};

export const fromEnu = ({ x, y, z }: Vector3): SkyDirection => ({
  azDeg: wrap360(Math.atan2(x, y) * DEG_PER_RAD),
  elDeg: Math.atan2(z, Math.hypot(x, y)) * DEG_PER_RAD,
});

/** The whole sky as seen lying down: north at the top, and so east on the left. */
export const domeCamera = (
  centre: ScreenPoint,
  horizonRadiusPx: number,
): SkyCamera => ({
  right: { x: -1, y: 0, z: 0 },
  up: { x: 0, y: 1, z: 0 },
  forward: { x: 0, y: 0, z: 1 },
  centre,
  focalPx: horizonRadiusPx,
  setBack: 1,
});

/** A lens whose 4:3 picture, `fieldDeg` along its longer side, is cropped to fill the window. */
export const lensCamera = (
  axes: ViewAxes,
  width: number,
  height: number,
  fieldDeg: number,
): SkyCamera => ({
  ...axes,
  centre: { x: width / 2, y: height / 2 },
  focalPx:
    Math.max(width, height, (Math.min(width, height) * 4) / 3) /
    (2 * Math.tan((fieldDeg / 2) * RAD_PER_DEG)),
  setBack: 0,
});

/** Writes a direction's place into `point`. False, with nothing written, for one behind the eye. */
export const projectInto = (
  { right, up, forward, centre, focalPx, setBack }: SkyCamera,
  { x, y, z }: Vector3,
  point: ScreenPoint,
): boolean => {
  const depth = x * forward.x + y * forward.y + z * forward.z + setBack;
  if (!(depth > 0.01)) return false;
  const zoom = focalPx / depth;
  point.x = centre.x + zoom * (x * right.x + y * right.y + z * right.z);
  point.y = centre.y - zoom * (x * up.x + y * up.y + z * up.z);
  return true;
};

export const project = (
  camera: SkyCamera,
  direction: Vector3,
): ScreenPoint | null => {
  const point = { x: 0, y: 0 };
  return projectInto(camera, direction, point) ? point : null;
};

export const unproject = (
  { right, up, forward, centre, focalPx, setBack }: SkyCamera,
  point: ScreenPoint,
): Vector3 => {
  const across = (point.x - centre.x) / focalPx;
  const along = (centre.y - point.y) / focalPx;
  const ahead = setBack ? (1 - across * across - along * along) / 2 : 1;
  return unit(
    add(add(scale(right, across), scale(up, along)), scale(forward, ahead)),
  );
};
