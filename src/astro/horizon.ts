// Finds horizon crossings with few SGP4 calls. The satellite's height above the horizon plane has a
// bounded second derivative, so each sample tells how far the search may step without passing a zero.
import {
  EARTH_MU_KM3_S2,
  EARTH_RADIUS_KM,
  EARTH_SPIN_RAD_S,
  SECOND_MS,
  TWO_PI,
} from './constants';
import type { Site } from './frames';
import { earthAngleRad } from './frames';
import type { Orbit, OrbitState } from './orbit';
import { stateAt } from './orbit';
import { dot } from './vector';

/** A pass shorter than this, which peaks within 0.00001° of the horizon, may be missed. */
const SHORTEST_STEP_S = 0.25;
const CROSSING_TOLERANCE_S = 0.005;
/** Covers the drift of the orbit's plane, at most 10° a day, and its short-period wobble. */
const PLANE_DRIFT_RAD_S = 2.2e-6;
const PLANE_WOBBLE_RAD = 0.004;

export interface Crossing {
  ms: number;
  /** Whether the satellite is up on the far side, in the direction of the search. */
  intoSky: boolean;
}

export interface HorizonSearch {
  /** Null once decayed. */
  isUp(ms: number): boolean | null;
  /** The first crossing from `fromMs` towards `untilMs`, which may be earlier. Null if there is none before decay. */
  nextCrossing(fromMs: number, untilMs: number): Crossing | null;
  /** Has the sign of the rate of elevation, and is nearly linear through a peak. */
  climbAt(ms: number): number;
}

export const createHorizonSearch = (
  orbit: Orbit,
  site: Site,
): HorizonSearch => {
  const meanMotionRadS = (TWO_PI * SECOND_MS) / orbit.periodMs;
  const semiMajorKm = Math.cbrt(EARTH_MU_KM3_S2 / meanMotionRadS ** 2);
  // With room for drag and the Moon to change the orbit.
  const lowestKm = Math.max(
    EARTH_RADIUS_KM,
    0.8 * semiMajorKm * (1 - orbit.satrec.ecco),
  );
  const highestKm = 1.02 * semiMajorKm * (1 + orbit.satrec.ecco);

  const cosLat = Math.hypot(site.up.x, site.up.y);
  const sinLat = site.up.z;
  const siteAxisKm = Math.hypot(site.ecef.x, site.ecef.y);
  const siteZKm = site.ecef.z;
  const planeKm = dot(site.ecef, site.up);
  const zenithRateRadS = EARTH_SPIN_RAD_S * cosLat;
  const maxBendKmS2 =
    EARTH_MU_KM3_S2 / lowestKm ** 2 +
    zenithRateRadS *
      (2 * Math.sqrt((2 * EARTH_MU_KM3_S2) / lowestKm) +
        EARTH_SPIN_RAD_S * highestKm);
  const reachRad =
    Math.acos(Math.min(1, planeKm / highestKm)) + PLANE_WOBBLE_RAD;
  const sinReach = Math.sin(Math.min(reachRad, Math.PI / 2));
  const meridianAtEpochRad =
    Math.atan2(-site.east.x, site.east.y) + earthAngleRad(orbit.epochMs);

  // The last sample, kept in variables because this is the app's hottest loop.
  let state: OrbitState | null = null;
  let cos = 1;
  let sin = 0;
  let heightKm = 0;
  let riseKmS = 0;

  const sample = (ms: number): boolean => {
    state = stateAt(orbit, ms);
    if (!state) return false;
    const { position: r, velocity: v } = state;
    const meridianRad =
      meridianAtEpochRad +
      (EARTH_SPIN_RAD_S * (ms - orbit.epochMs)) / SECOND_MS;
    cos = Math.cos(meridianRad);
    sin = Math.sin(meridianRad);
    heightKm = cosLat * (r.x * cos + r.y * sin) + sinLat * r.z - planeKm;
    riseKmS =
      cosLat * (v.x * cos + v.y * sin) +
      sinLat * v.z +
      zenithRateRadS * (r.y * cos - r.x * sin);
    return true;
  };

  /** How long the site stays too far from the orbit's plane to see any part of the orbit. */
  const outOfReachS = ({ position: r, velocity: v }: OrbitState): number => {
    const x = r.y * v.z - r.z * v.y;
    const y = r.z * v.x - r.x * v.z;
    const z = r.x * v.y - r.y * v.x;
    const sinOffPlane =
      Math.abs(cosLat * (x * cos + y * sin) + sinLat * z) /
      Math.sqrt(x * x + y * y + z * z);
    if (sinOffPlane <= sinReach || dot(r, r) > highestKm * highestKm) return 0;
    return (
      (Math.asin(Math.min(1, sinOffPlane)) - reachRad) /
      (zenithRateRadS + PLANE_DRIFT_RAD_S)
    );
  };

  /** Newton's method from the last sample, where the height is known to run straight to a zero. */
  const closeIn = (fromMs: number): number | null => {
    let ms = fromMs;
    for (let round = 0; round < 12; round++) {
      const stepS = -heightKm / riseKmS;
      ms += stepS * SECOND_MS;
      if (
        maxBendKmS2 * stepS * stepS <
        2 * CROSSING_TOLERANCE_S * Math.abs(riseKmS)
      )
        break;
      if (!sample(ms)) return null;
    }
    return ms;
  };

  const nextCrossing = (fromMs: number, untilMs: number): Crossing | null => {
    const direction = Math.sign(untilMs - fromMs);
    let ms = fromMs;
    if (direction === 0 || !sample(ms)) return null;
    const wasUp = heightKm > 0;
    const side = wasUp ? 1 : -1;
    for (;;) {
      const gapKm = side * heightKm;
      const awayKmS = side * direction * riseKmS;
      const bend = 2 * maxBendKmS2 * gapKm;
      if (awayKmS < 0 && awayKmS * awayKmS > 1.5 * bend) {
        const crossingMs = closeIn(ms);
        return crossingMs === null || direction * (crossingMs - untilMs) > 0
          ? null
          : { ms: crossingMs, intoSky: !wasUp };
      }
      const safeS =
        (awayKmS + Math.sqrt(awayKmS * awayKmS + bend)) / maxBendKmS2;
      const stepMs =
        direction *
        SECOND_MS *
        Math.max(SHORTEST_STEP_S, safeS, wasUp ? 0 : outOfReachS(state!));
      if (
        !(direction * (untilMs - ms) > safeS * SECOND_MS) ||
        !sample(ms + stepMs)
      )
        return null;
      if (heightKm > 0 !== wasUp)
        return {
          ms: ms + (stepMs * gapKm) / (gapKm - side * heightKm),
          intoSky: !wasUp,
        };
      ms += stepMs;
    }
  };

  const climbAt = (ms: number): number => {
    if (!sample(ms)) return 0;
    const { position: r, velocity: v } = state!;
    const x = r.x - siteAxisKm * cos;
    const y = r.y - siteAxisKm * sin;
    const z = r.z - siteZKm;
    const siteKmS = siteAxisKm * EARTH_SPIN_RAD_S;
    const recession =
      x * (v.x + siteKmS * sin) + y * (v.y - siteKmS * cos) + z * v.z;
    return riseKmS * (x * x + y * y + z * z) - heightKm * recession;
  };

  return {
    isUp: (ms) => (sample(ms) ? heightKm > 0 : null),
    nextCrossing,
    climbAt,
  };
};
