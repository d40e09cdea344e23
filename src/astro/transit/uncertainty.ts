import { DAY_MS, MINUTE_MS } from '../constants';
import { toIso } from '../time';
import type { Vector3 } from '../vector';
import { cross, dot, norm, unit } from '../vector';
import { orbitDrift } from './drift';
import type { Scene, Sight } from './scene';
import { across, ARCMIN_PER_RAD, discRadiusRad, groundVelocity } from './scene';
import type { Uncertainty } from './types';

const ROUGH_TIME_S = 30;
/** The longest period among the orbits that the drift was measured on, with some room. */
const LOW_ORBIT_PERIOD_MS = 128 * MINUTE_MS;
/** Orbits fetched this long before an event are about a day old when it happens. */
const CHECK_AHEAD_MS = DAY_MS;

/**
 * Turns the drift of the orbit into that of one event. A late satellite follows the same path among
 * the stars, but the Earth has meanwhile carried the observer sideways.
 */
export const uncertaintyOf = (
  scene: Scene,
  sight: Sight,
  drift: Vector3,
  zenith: Vector3,
): Uncertainty => {
  const { lateS, asideKm } = orbitDrift(scene.orbit, sight.ms);
  const sweep = across(drift, sight.toSatellite);
  const sideways = unit(cross(sight.toSatellite, sweep));
  const shiftKm = Math.hypot(
    lateS * dot(groundVelocity(sight.eye), sideways),
    asideKm,
  );
  const timeS =
    (lateS * Math.abs(dot(sight.velocity, sweep))) / dot(sweep, sweep);
  const inRadii =
    shiftKm / sight.rangeKm / discRadiusRad(scene.body, sight.bodyRangeKm);
  const grade =
    inRadii > 2 || timeS > ROUGH_TIME_S
      ? 'rough'
      : inRadii > 0.5
        ? 'likely'
        : 'firm';
  const checkMs = sight.ms - CHECK_AHEAD_MS;
  return {
    timeS,
    groundKm: shiftKm / norm(across(sideways, zenith)),
    discArcmin: (shiftKm / sight.rangeKm) * ARCMIN_PER_RAD,
    grade,
    checkAgain:
      grade !== 'firm' && checkMs > scene.orbit.epochMs ? toIso(checkMs) : null,
    calibrated: scene.orbit.periodMs < LOW_ORBIT_PERIOD_MS,
  };
};

/** The place value of the last digit worth showing of a figure known to ± `error`: 0.1 for ± 0.4, 10 for ± 35. */
export const honestStep = (error: number): number =>
  10 ** Math.floor(Math.log10(error));
