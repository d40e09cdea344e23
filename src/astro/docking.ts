import { orbitOf, stateAt } from './orbit';
import type { OrbitElement } from './types';
import { norm, subtract } from './vector';

const SAME_PLACE_KM = 10;

/**
 * Whether a craft flies with a station. Docked craft mostly repeat the station's elements, but some
 * get a fit of their own, so the two are compared by position at the craft's epoch.
 */
export const sharesOrbit = (
  craft: OrbitElement,
  station: OrbitElement,
): boolean => {
  if (
    Math.abs(craft.inclination - station.inclination) > 0.01 ||
    Math.abs(craft.meanMotion - station.meanMotion) > 0.002
  )
    return false;
  const orbit = orbitOf(craft);
  const here = stateAt(orbit, orbit.epochMs);
  const there = stateAt(orbitOf(station), orbit.epochMs);
  return (
    here !== null &&
    there !== null &&
    norm(subtract(here.position, there.position)) < SAME_PLACE_KM
  );
};
