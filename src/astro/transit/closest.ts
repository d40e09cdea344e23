// Finds the moment of least separation: downhill in strides, then in steps of 1 s, then between them.
import { EARTH_MU_KM3_S2, HOUR_MS, SECOND_MS } from '../constants';
import { clamp } from '../scalar';
import type { Vector3 } from '../vector';
import { add, dot, norm, scale, subtract } from '../vector';
import type { Scene, Sight } from './scene';
import { across, addScaled, sightAt, slipOf } from './scene';

const MAX_STRIDES = 200;
const MAX_SECOND_STEPS = 600;
/** The observer's own, from the Earth's spin, with room for the turning of the line of sight. */
const GROUND_ACCELERATION_KM_S2 = 5e-5;

export interface Trend {
  /** To the least separation, were the satellite to keep its course. Negative once it is past. */
  aheadMs: number;
  /** For this long the track across the sky is too straight to hold both a minimum and a maximum. */
  straightMs: number;
}

export const trendOf = (scene: Scene, sight: Sight): Trend => {
  const slip = slipOf(scene.body, sight);
  const sweep = across(slip, sight.toSatellite);
  const sweepKmS = norm(sweep);
  const aheadRad = Math.atan2(
    dot(sight.toBody, sweep) / sweepKmS,
    dot(sight.toBody, sight.toSatellite),
  );
  const accelerationKmS2 =
    EARTH_MU_KM3_S2 / dot(sight.satellite, sight.satellite) +
    GROUND_ACCELERATION_KM_S2;
  return {
    aheadMs: (SECOND_MS * aheadRad * sight.rangeKm) / sweepKmS,
    straightMs:
      SECOND_MS *
      Math.max(
        1,
        0.2 * Math.min(sight.rangeKm / norm(slip), sweepKmS / accelerationKmS2),
      ),
  };
};

/** To within about a second of the minimum. */
const strideDownhill = (scene: Scene, from: Sight): number | null => {
  let sight: Sight | null = from;
  let earliestMs = -Infinity;
  let latestMs = Infinity;
  for (let stride = 0; sight && stride < MAX_STRIDES; stride++) {
    const { aheadMs, straightMs } = trendOf(scene, sight);
    if (aheadMs > 0) earliestMs = sight.ms;
    else latestMs = sight.ms;
    if (Math.abs(aheadMs) < SECOND_MS) return sight.ms + aheadMs;
    if (latestMs - earliestMs < SECOND_MS) return sight.ms;
    const nextMs: number = sight.ms + clamp(aheadMs, -straightMs, straightMs);
    // Where the track curves tightly the estimate overshoots, and halving the bracket does better.
    const overshoots =
      Math.abs(nextMs - sight.ms) > (latestMs - earliestMs) / 2;
    sight = sightAt(scene, overshoots ? (earliestMs + latestMs) / 2 : nextMs);
  }
  return null;
};

const offsetAt = (scene: Scene, ms: number): Vector3 | null => {
  const sight = sightAt(scene, ms);
  return sight && subtract(sight.toSatellite, sight.toBody);
};

/** Where a parabola through three offsets, a second apart, comes closest to zero, in seconds from the middle one. */
const betweenStepsS = (
  before: Vector3,
  middle: Vector3,
  after: Vector3,
): number => {
  const rate = scale(subtract(after, before), 0.5);
  const bend = addScaled(add(before, after), middle, -2);
  let s = 0;
  for (let round = 0; round < 3; round++) {
    const offset = addScaled(addScaled(middle, rate, s), bend, (s * s) / 2);
    const velocity = addScaled(rate, bend, s);
    s = clamp(
      s - dot(offset, velocity) / (dot(velocity, velocity) + dot(offset, bend)),
      -1,
      1,
    );
  }
  return s;
};

/** The local minimum of separation that lies downhill of a sight. Null if the satellite decays first. */
export const descend = (scene: Scene, from: Sight): Sight | null => {
  const nearMs = strideDownhill(scene, from);
  if (nearMs === null) return null;
  let ms = Math.round(nearMs / SECOND_MS) * SECOND_MS;
  let before = offsetAt(scene, ms - SECOND_MS);
  let middle = offsetAt(scene, ms);
  let after = offsetAt(scene, ms + SECOND_MS);
  for (
    let step = 0;
    before && middle && after && step < MAX_SECOND_STEPS;
    step++
  ) {
    const least = dot(middle, middle);
    if (dot(after, after) < least) {
      ms += SECOND_MS;
      [before, middle, after] = [
        middle,
        after,
        offsetAt(scene, ms + SECOND_MS),
      ];
    } else if (dot(before, before) < least) {
      ms -= SECOND_MS;
      [before, middle, after] = [
        offsetAt(scene, ms - SECOND_MS),
        before,
        middle,
      ];
    } else {
      return sightAt(
        scene,
        ms + SECOND_MS * betweenStepsS(before, middle, after),
      );
    }
  }
  return null;
};

/** From within 20° of the body, downhill leads to the passage that was meant. */
const COS_SAME_PASSAGE = 0.94;
const LOOKS_EACH_WAY = 24;

/** The passage nearest to a time that may be off by up to half an orbit. */
export const closestNear = (scene: Scene, ms: number): Sight | null => {
  let best = sightAt(scene, ms);
  if (!best) return null;
  if (dot(best.toSatellite, best.toBody) < COS_SAME_PASSAGE) {
    const offLineKm = ({ toSatellite, toBody, rangeKm }: Sight): number =>
      rangeKm * norm(subtract(toSatellite, toBody));
    const stepMs =
      Math.min(scene.orbit.periodMs / 2, 6 * HOUR_MS) / LOOKS_EACH_WAY;
    for (let look = -LOOKS_EACH_WAY; look <= LOOKS_EACH_WAY; look++) {
      const sight = sightAt(scene, ms + look * stepMs);
      if (sight && offLineKm(sight) < offLineKm(best)) best = sight;
    }
  }
  return descend(scene, best);
};
