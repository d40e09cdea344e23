// Follows the satellites above one horizon, cheaply enough for every frame. Those near it are
// propagated every few seconds and coast in between; the rest sleep until they could have risen.
import { EARTH_SPIN_RAD_S, SECOND_MS } from './constants';
import { bodyTeme } from './ephemeris';
import type { Site } from './frames';
import { apparentMagnitude, isSunlit } from './illumination';
import { orbitOf, stateAt } from './orbit';
import type { SatelliteLight } from './sky-objects';
import { localFrame } from './sky-objects';
import type { Satellite } from './types';
import type { Vector3 } from './vector';
import { norm, subtract } from './vector';

/** Coasting for this long is off by 0.1 km, which is 0.02° at 300 km. */
const RENEW_MS = 5 * SECOND_MS;
/** After a pause, an object is hidden until it has been propagated again. */
const TRUSTED_MS = 3 * RENEW_MS;
const ESCAPE_KM_S = 11.2;

interface Followed extends SatelliteLight {
  atMs: number;
  /** ENU from the site, in km and km/s. */
  place: Vector3;
  motion: Vector3;
}

interface Overhead {
  /** The objects are updated in place, so one of them can be followed. */
  above: SatelliteLight[];
  /** False if `hasTime` ran out before every satellite that was due had been propagated. */
  advance(ms: number, hasTime: () => boolean): boolean;
}

export const createOverhead = (
  satellites: Satellite[],
  site: Site,
): Overhead => {
  const dueMs = new Float64Array(satellites.length);
  const followed = new Map<number, Followed>();
  const above: SatelliteLight[] = [];
  let cursor = 0;
  let lastMs = 0;

  const propagateDue = (ms: number, hasTime: () => boolean): boolean => {
    const { siteTeme, toLocal } = localFrame(site, ms);
    const sun = bodyTeme.sun(ms);

    /** Returns how long the satellite can be left alone. */
    const renew = (index: number): number => {
      const satellite = satellites[index]!;
      const state = stateAt(orbitOf(satellite.element), ms);
      if (!state) {
        followed.delete(index);
        return Infinity;
      }
      const { position, velocity } = state;
      const place = toLocal(subtract(position, siteTeme));
      const fastestKmS = ESCAPE_KM_S + EARTH_SPIN_RAD_S * norm(position);
      const belowForMs = (-place.z / fastestKmS) * SECOND_MS;
      if (belowForMs > RENEW_MS) {
        followed.delete(index);
        return belowForMs;
      }
      const { name, intrinsicMag } = satellite;
      const sunlit = isSunlit(position, sun);
      const fix = {
        atMs: ms,
        place,
        motion: toLocal({
          x: velocity.x + EARTH_SPIN_RAD_S * position.y,
          y: velocity.y - EARTH_SPIN_RAD_S * position.x,
          z: velocity.z,
        }),
        sunlit,
        magnitude:
          sunlit && intrinsicMag !== undefined
            ? apparentMagnitude(intrinsicMag, position, sun, siteTeme)
            : null,
      };
      const known = followed.get(index);
      if (known) {
        Object.assign(known, fix);
      } else {
        const enu = { x: 0, y: 0, z: 0 };
        followed.set(index, {
          kind: 'satellite',
          name,
          satellite,
          enu,
          rangeKm: 0,
          ...fix,
        });
      }
      // Unequal waits spread the work over the frames.
      return RENEW_MS - (index % 64) * 16;
    };

    const count = dueMs.length;
    for (let step = 0, index = cursor; step < count; step++, index++) {
      if (index === count) index = 0;
      if (dueMs[index]! > ms) continue;
      if (!hasTime()) {
        cursor = index;
        return false;
      }
      dueMs[index] = ms + renew(index);
    }
    return true;
  };

  const coast = (light: Followed): void => {
    const { place, motion, enu } = light;
    const seconds = (lastMs - light.atMs) / SECOND_MS;
    const x = place.x + motion.x * seconds;
    const y = place.y + motion.y * seconds;
    const z = place.z + motion.z * seconds;
    const rangeKm = Math.sqrt(x * x + y * y + z * z);
    enu.x = x / rangeKm;
    enu.y = y / rangeKm;
    enu.z = z / rangeKm;
    light.rangeKm = rangeKm;
    if (z > 0 && Math.abs(lastMs - light.atMs) < TRUSTED_MS) above.push(light);
  };

  return {
    above,
    advance: (ms, hasTime) => {
      const wasClockSetBack = ms < lastMs;
      if (wasClockSetBack) dueMs.fill(0);
      lastMs = ms;
      const isComplete = propagateDue(ms, hasTime);
      above.length = 0;
      followed.forEach(coast);
      return isComplete;
    },
  };
};
