// The plane of the sky around the Sun or Moon, as the eye or a camera sees it: never mirrored.
import { bodyTeme } from '../ephemeris';
import type { Site } from '../frames';
import { ecefToTeme } from '../frames';
import type { SkyBody } from '../types';
import type { Vector3 } from '../vector';
import { cross, dot, scale, subtract, unit } from '../vector';

/** What is at the top: as on an alt-azimuth mount, or as on an equatorial one. */
export type DiscUp = 'zenith' | 'north';

/** Unit vectors in TEME, right-handed. */
export interface DiscFrame {
  right: Vector3;
  up: Vector3;
  toViewer: Vector3;
}

export const CELESTIAL_POLE: Vector3 = { x: 0, y: 0, z: 1 };

export const frameAlong = (sight: Vector3, top: Vector3): DiscFrame => {
  const toViewer = scale(unit(sight), -1);
  const right = unit(cross(top, toViewer));
  return { right, up: cross(toViewer, right), toViewer };
};

export const discFrame = (
  body: SkyBody,
  site: Site,
  ms: number,
  up: DiscUp,
): DiscFrame =>
  frameAlong(
    subtract(bodyTeme[body](ms), ecefToTeme(site.ecef, ms)),
    up === 'north' ? CELESTIAL_POLE : ecefToTeme(site.up, ms),
  );

/** A TEME vector as x to the right, y up and z towards the viewer. */
export const inFrame = (frame: DiscFrame, teme: Vector3): Vector3 => ({
  x: dot(teme, frame.right),
  y: dot(teme, frame.up),
  z: dot(teme, frame.toViewer),
});
