import { EARTH_RADIUS_KM } from './constants';
import type { Vector3 } from './vector';
import { angleBetweenRad, dot, norm, subtract, unit } from './vector';

/**
 * How far the line from the satellite to the Sun's centre clears a spherical Earth; negative in
 * shadow. Both positions are geocentric, in one frame.
 */
export const shadowClearanceKm = (satellite: Vector3, sun: Vector3): number => {
  const sunward = Math.min(0, dot(satellite, unit(subtract(sun, satellite))));
  return (
    Math.sqrt(Math.max(0, dot(satellite, satellite) - sunward * sunward)) -
    EARTH_RADIUS_KM
  );
};

export const isSunlit = (satellite: Vector3, sun: Vector3): boolean =>
  shadowClearanceKm(satellite, sun) > 0;

/** A diffuse sphere. `phaseRad` is the Sun–satellite–observer angle. */
export const magnitudeFrom = (
  intrinsicMag: number,
  rangeKm: number,
  phaseRad: number,
): number =>
  intrinsicMag +
  5 * Math.log10(rangeKm / 1000) -
  2.5 *
    Math.log10(Math.sin(phaseRad) + (Math.PI - phaseRad) * Math.cos(phaseRad));

/** All three positions are geocentric, in one frame. */
export const apparentMagnitude = (
  intrinsicMag: number,
  satellite: Vector3,
  sun: Vector3,
  observer: Vector3,
): number => {
  const toObserver = subtract(observer, satellite);
  return magnitudeFrom(
    intrinsicMag,
    norm(toObserver),
    angleBetweenRad(subtract(sun, satellite), toObserver),
  );
};
