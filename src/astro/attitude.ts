// From a phone's motion sensors to where its camera points. docs/sky-view.md gives the axes.
import { magvar } from 'magvar';

import { RAD_PER_DEG } from './constants';
import type { ViewAxes } from './sky-projection';
import type { Observer } from './types';
import type { Vector3 } from './vector';
import { add, cross, dot, rotateZ, scale, subtract, unit } from './vector';

export interface Attitude {
  /** Turns about the phone's z, x and y axes in that order, from lying face up with its top to magnetic north. */
  alphaRad: number;
  betaRad: number;
  gammaRad: number;
  /** How far anticlockwise from portrait the phone is held for the picture to be upright. */
  screenTurnDeg: number;
}

const SMOOTHING_MS = 70;

/** How far east of true north a compass points. */
export const declinationDeg = (
  { lat, lon, elevationM }: Observer,
  ms: number,
): number => magvar(lat, lon, elevationM / 1000, new Date(ms));

/** The rear camera's axes in ENU, with true north. */
export const cameraAxes = (
  { alphaRad, betaRad, gammaRad, screenTurnDeg }: Attitude,
  declination: number,
): ViewAxes => {
  const headingRad = alphaRad - declination * RAD_PER_DEG;
  const [cosB, sinB] = [Math.cos(betaRad), Math.sin(betaRad)];
  const [cosG, sinG] = [Math.cos(gammaRad), Math.sin(gammaRad)];
  const x = rotateZ({ x: cosG, y: sinB * sinG, z: -cosB * sinG }, headingRad);
  const y = rotateZ({ x: 0, y: cosB, z: sinB }, headingRad);
  const cos = Math.cos(screenTurnDeg * RAD_PER_DEG);
  const sin = Math.sin(screenTurnDeg * RAD_PER_DEG);
  return {
    right: subtract(scale(x, cos), scale(y, sin)),
    up: add(scale(x, sin), scale(y, cos)),
    forward: cross(y, x),
  };
};

/**
 * Moves part of the way to a new reading. It blends axes, not angles, so north and the zenith are
 * like any other direction. A leap, as when the screen rotates, is taken at once.
 */
export const smoothAxes = (
  from: ViewAxes,
  to: ViewAxes,
  elapsedMs: number,
): ViewAxes => {
  if (Math.min(dot(from.forward, to.forward), dot(from.up, to.up)) < 0.5)
    return to;
  const kept = Math.exp(-elapsedMs / SMOOTHING_MS);
  const blend = (key: keyof ViewAxes): Vector3 =>
    add(scale(from[key], kept), scale(to[key], 1 - kept));
  const forward = unit(blend('forward'));
  const right = unit(cross(forward, blend('up')));
  return { right, up: cross(right, forward), forward };
};
