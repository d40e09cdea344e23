// How long a search may skip without losing an event. An event needs the satellite in the "beam":
// within 120′ of the line of sight to the body, or within the travel radius of it. Each bound below
// is a distance from that beam divided by the greatest speed at which it can close.
import {
  DAY_MS,
  EARTH_MU_KM3_S2,
  EARTH_SPIN_RAD_S,
  RAD_PER_DEG,
  SECOND_MS,
  TWO_PI,
} from '../constants';
import { bodyTeme } from '../ephemeris';
import type { OrbitState } from '../orbit';
import { stateAt } from '../orbit';
import { cross, dot, norm } from '../vector';
import type { Scene } from './scene';
import { ARCMIN_PER_RAD } from './scene';

export const CLOSE_APPROACH_ARCMIN = 120;

/** With room for light time, which the bounds leave out. */
const BEAM_RAD = (CLOSE_APPROACH_ARCMIN + 1) / ARCMIN_PER_RAD;
const BEAM_SLOPE = Math.tan(BEAM_RAD);
const BEAM_COS = Math.cos(BEAM_RAD);
/** The fastest that the body moves against the stars, parallax included. */
const BODY_RATE_RAD_S = { sun: 2.1e-7, moon: 4.6e-6 };
/** The orbit's plane drifts by at most 10° a day, and wobbles within each revolution. */
const PLANE_DRIFT_RAD_S = 2.2e-6;
const PLANE_WOBBLE_RAD = 0.003;
/** Covers the vertical's lean from the Earth's radius, and the minutes between a closest approach and its centre line. */
const ELEVATION_MARGIN_RAD = 0.6 * RAD_PER_DEG;
/** Drag and the Moon change an orbit, so its extremes are measured anew this often. */
const LIMITS_LAST_MS = DAY_MS;
const LONGEST_SKIP_S = 43_200;
/** Below this height an orbit may collapse within a day. */
const COLLAPSING_KM = 200;

export interface Beam {
  travelKm: number;
  minElevationDeg: number;
}

const limitsOf = (
  { position, velocity }: OrbitState,
  siteKm: number,
  { travelKm, minElevationDeg }: Beam,
) => {
  const momentum = norm(cross(position, velocity));
  const semiMajorKm =
    1 / (2 / norm(position) - dot(velocity, velocity) / EARTH_MU_KM3_S2);
  const eccentricity = Math.sqrt(
    Math.max(0, 1 - (momentum * momentum) / (EARTH_MU_KM3_S2 * semiMajorKm)),
  );
  const slackKm = semiMajorKm * (0.008 + 0.05 * eccentricity);
  const perigeeKm = semiMajorKm * (1 - eccentricity) - slackKm;
  const lowestKm = perigeeKm - siteKm < COLLAPSING_KM ? siteKm : perigeeKm;
  const highestKm = semiMajorKm * (1 + eccentricity) + slackKm;

  const lowestSightRad =
    minElevationDeg * RAD_PER_DEG - ELEVATION_MARGIN_RAD - BEAM_RAD;
  const shellKm = highestKm + travelKm;
  const reachRad =
    Math.acos((siteKm * Math.cos(lowestSightRad)) / shellKm) - lowestSightRad;
  return {
    highestKm,
    fastestKmS: (1.01 * momentum) / lowestKm,
    fastestRadS: (1.01 * momentum) / (lowestKm * lowestKm),
    slowestRadS: (0.99 * momentum) / (highestKm * highestKm),
    /** The part of the line of sight beside which the satellite can be. */
    nearKm: Math.max(0, BEAM_COS * (lowestKm - siteKm) - travelKm),
    farKm: (shellKm * Math.sin(reachRad)) / Math.cos(lowestSightRad),
    /** The beam ends within this angle of the observer, seen from the Earth's centre. */
    reachRad: reachRad + travelKm / lowestKm + PLANE_WOBBLE_RAD,
  };
};

/** Gives the ms from a time in which no event can happen: 0 inside the beam, null once decayed. */
export const createSkipper = (
  scene: Scene,
  beam: Beam,
): ((ms: number) => number | null) => {
  const { orbit, site, spinRad } = scene;
  const { travelKm } = beam;
  const bodyAt = bodyTeme[scene.body];
  const bodyRateRadS = BODY_RATE_RAD_S[scene.body];
  const siteKm = norm(site.ecef);
  const axisKm = Math.hypot(site.ecef.x, site.ecef.y);
  const eyeZ = site.ecef.z;
  const lonRad = scene.observer.lon * RAD_PER_DEG;
  const eyeKmS = EARTH_SPIN_RAD_S * axisKm;
  const eyeRadS = eyeKmS / siteKm;
  const lowestBodyRad =
    beam.minElevationDeg * RAD_PER_DEG - ELEVATION_MARGIN_RAD;
  let limits: ReturnType<typeof limitsOf> | undefined;
  let limitsUntilMs = -Infinity;

  // Written out in numbers, because this is where a search spends its time.
  return (ms) => {
    const meridianRad = lonRad + spinRad(ms);
    const eyeX = axisKm * Math.cos(meridianRad);
    const eyeY = axisKm * Math.sin(meridianRad);
    const disc = bodyAt(ms);
    let ux = disc.x - eyeX;
    let uy = disc.y - eyeY;
    let uz = disc.z - eyeZ;
    const bodyKm = Math.sqrt(ux * ux + uy * uy + uz * uz);
    ux /= bodyKm;
    uy /= bodyKm;
    uz /= bodyKm;

    // 1. The body is too low.
    const bodyRad = Math.asin((ux * eyeX + uy * eyeY + uz * eyeZ) / siteKm);
    const tooLowS = (lowestBodyRad - bodyRad) / (eyeRadS + bodyRateRadS);
    if (tooLowS * SECOND_MS > orbit.periodMs) return tooLowS * SECOND_MS;

    const state = stateAt(orbit, ms);
    if (!state) return null;
    if (!limits || ms > limitsUntilMs) {
      limits = limitsOf(state, siteKm, beam);
      limitsUntilMs = ms + LIMITS_LAST_MS;
    }
    const { highestKm, nearKm, farKm, reachRad } = limits;
    const { x, y, z } = state.position;
    const v = state.velocity;
    const beamKmS = eyeKmS + farKm * bodyRateRadS;

    // 2. The satellite is far from the beam.
    const dx = x - eyeX;
    const dy = y - eyeY;
    const dz = z - eyeZ;
    const alongKm = Math.max(0, dx * ux + dy * uy + dz * uz);
    const asideKm = Math.sqrt(
      Math.max(0, dx * dx + dy * dy + dz * dz - alongKm * alongKm),
    );
    const farOffS =
      (BEAM_COS * (asideKm - Math.max(travelKm, alongKm * BEAM_SLOPE))) /
      (limits.fastestKmS + beamKmS);

    // 3. The whole beam is on one side of the orbit's plane.
    let nx = y * v.z - z * v.y;
    let ny = z * v.x - x * v.z;
    let nz = x * v.y - y * v.x;
    const momentum = Math.sqrt(nx * nx + ny * ny + nz * nz);
    nx /= momentum;
    ny /= momentum;
    nz /= momentum;
    const eyeOffKm = nx * eyeX + ny * eyeY + nz * eyeZ;
    const lean = nx * ux + ny * uy + nz * uz;
    const side = eyeOffKm + nearKm * lean > 0 ? 1 : -1;
    const offPlaneKm = Math.min(
      side * (eyeOffKm + nearKm * lean) -
        Math.max(travelKm, nearKm * BEAM_SLOPE),
      side * (eyeOffKm + farKm * lean) - Math.max(travelKm, farKm * BEAM_SLOPE),
    );
    const offPlaneS =
      (offPlaneKm - highestKm * PLANE_WOBBLE_RAD) /
      (beamKmS + highestKm * PLANE_DRIFT_RAD_S);

    // 4. The satellite has passed the observer, and must go round before it is in reach again.
    let goingRoundS = 0;
    const chaseRadS = eyeRadS + 2 * PLANE_DRIFT_RAD_S;
    if (limits.slowestRadS > chaseRadS && reachRad < 1) {
      const aheadRad = Math.atan2(
        nx * (y * eyeZ - z * eyeY) +
          ny * (z * eyeX - x * eyeZ) +
          nz * (x * eyeY - y * eyeX),
        x * eyeX + y * eyeY + z * eyeZ,
      );
      if (Math.abs(aheadRad) > reachRad)
        goingRoundS =
          ((aheadRad > 0 ? aheadRad : aheadRad + TWO_PI) - reachRad) /
          (limits.fastestRadS + chaseRadS);
    }

    return (
      SECOND_MS *
      Math.min(
        LONGEST_SKIP_S,
        Math.max(0, tooLowS, farOffS, offPlaneS, goingRoundS),
      )
    );
  };
};
