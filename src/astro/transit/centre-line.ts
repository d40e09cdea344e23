// The centre line is the track of the satellite's shadow, cast by the body's centre on a ground that
// lies everywhere at the observer's elevation.
import {
  DEG_PER_RAD,
  EARTH_FLATTENING,
  EARTH_RADIUS_KM,
  SECOND_MS,
} from '../constants';
import { bodyTeme } from '../ephemeris';
import { ecefToGeodetic } from '../frames';
import { courseBetween } from '../geodesy';
import { stateAt } from '../orbit';
import { toIso, toMs } from '../time';
import type { LatLon } from '../types';
import type { Vector3 } from '../vector';
import { cross, dot, norm, rotateZ, subtract, unit } from '../vector';
import { closestNear, trendOf } from './closest';
import type { Scene, Sight } from './scene';
import {
  across,
  addScaled,
  createScene,
  discRadiusRad,
  LIGHT_KM_S,
  slipOf,
} from './scene';
import type { ApproachQuery, CentrePoint, NearestCentrePoint } from './types';

const POLE_RADIUS_KM = EARTH_RADIUS_KM * (1 - EARTH_FLATTENING);
const NEAREST_TOLERANCE_KM = 0.002;
const MAX_ROUNDS = 60;
const LANDFALL_LOOKS = 12;

/** Stretching z by this makes the ground a sphere. */
const stretchOf = ({ observer }: Scene): number =>
  (EARTH_RADIUS_KM + observer.elevationM / 1000) /
  (POLE_RADIUS_KM + observer.elevationM / 1000);

/** How far behind the satellite the ray from the direction `toBody` meets the ground. Null if it misses. */
const fallKm = (
  scene: Scene,
  satellite: Vector3,
  toBody: Vector3,
): number | null => {
  const stretch = stretchOf(scene);
  const from = { ...satellite, z: satellite.z * stretch };
  const ray = { ...toBody, z: toBody.z * stretch };
  const groundKm = EARTH_RADIUS_KM + scene.observer.elevationM / 1000;
  const along = dot(from, ray);
  const km =
    (along -
      Math.sqrt(
        along * along - dot(ray, ray) * (dot(from, from) - groundKm * groundKm),
      )) /
    dot(ray, ray);
  return km > 0 ? km : null;
};

interface Shadow {
  ms: number;
  satellite: Vector3;
  toBody: Vector3;
  ground: Vector3;
  up: Vector3;
  rangeKm: number;
  bodyRangeKm: number;
  /** The satellite's velocity across the line of sight. */
  sweep: Vector3;
}

const shadowAt = (scene: Scene, ms: number): Shadow | null => {
  const state = stateAt(scene.orbit, ms);
  if (!state) return null;
  const { position, velocity } = state;
  const disc = bodyTeme[scene.body](ms);
  const toBody = unit(subtract(disc, position));
  const lightKm = fallKm(scene, position, toBody);
  if (lightKm === null) return null;
  const satellite = addScaled(position, velocity, -lightKm / LIGHT_KM_S);
  const ray = unit(subtract(disc, satellite));
  const rangeKm = fallKm(scene, satellite, ray);
  if (rangeKm === null) return null;
  const ground = addScaled(satellite, ray, -rangeKm);
  const bodyRangeKm = norm(subtract(disc, ground));
  const slip = slipOf(scene.body, {
    ms,
    eye: ground,
    disc,
    velocity,
    rangeKm,
    bodyRangeKm,
  });
  return {
    ms,
    satellite,
    toBody: ray,
    ground,
    up: unit({ ...ground, z: ground.z * stretchOf(scene) ** 2 }),
    rangeKm,
    bodyRangeKm,
    sweep: across(slip, ray),
  };
};

const placeOf = (scene: Scene, teme: Vector3, ms: number): LatLon => {
  const { lat, lon } = ecefToGeodetic(rotateZ(teme, -scene.spinRad(ms)));
  return { lat, lon };
};

/** Square to both the ray and the shadow's travel, pointing to the left of it. */
const leftOf = ({ toBody, sweep }: Shadow): Vector3 =>
  unit(cross(toBody, sweep));

/** The shadow's cone has the size of the disc as seen from the satellite. */
const coneRad = (scene: Scene, { bodyRangeKm, rangeKm }: Shadow): number =>
  discRadiusRad(scene.body, bodyRangeKm - rangeKm);

const describeShadow = (scene: Scene, shadow: Shadow): CentrePoint => {
  const { ms, up, rangeKm } = shadow;
  return {
    time: toIso(ms),
    ...placeOf(scene, shadow.ground, ms),
    elDeg: Math.asin(Math.min(1, dot(up, shadow.toBody))) * DEG_PER_RAD,
    widthKm:
      (2 * rangeKm * coneRad(scene, shadow)) / norm(across(leftOf(shadow), up)),
    durationS:
      (2 * rangeKm * discRadiusRad(scene.body, shadow.bodyRangeKm)) /
      norm(shadow.sweep),
  };
};

/** With the body low, the shadow may be off the Earth at the closest approach and land just before or after. */
const landfallNear = (
  scene: Scene,
  closest: Sight,
  gapKm: (shadow: Shadow) => number,
): Shadow | null => {
  const stepMs = trendOf(scene, closest).straightMs / 4;
  for (let look = 1; look <= LANDFALL_LOOKS; look++) {
    const before = shadowAt(scene, closest.ms - look * stepMs);
    const after = shadowAt(scene, closest.ms + look * stepMs);
    if (before && after) return gapKm(before) < gapKm(after) ? before : after;
    if (before ?? after) return before ?? after;
  }
  return null;
};

/** Null if the shadow misses the Earth, or stays farther than `withinKm` from the observer. */
export const nearestTo = (
  scene: Scene,
  closest: Sight,
  withinKm = Infinity,
): NearestCentrePoint | null => {
  const toObserver = ({ ground, ms }: Shadow): Vector3 =>
    subtract(rotateZ(scene.site.ecef, scene.spinRad(ms)), ground);
  const gapKm = (shadow: Shadow): number => norm(toObserver(shadow));
  let best = shadowAt(scene, closest.ms) ?? landfallNear(scene, closest, gapKm);
  if (!best) return null;

  let damping = 1;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const { sweep, toBody, up, ms }: Shadow = best;
    const travel = addScaled(sweep, toBody, -dot(sweep, up) / dot(toBody, up));
    const stepS =
      (damping * dot(toObserver(best), travel)) / dot(travel, travel);
    if (Math.abs(stepS) * norm(travel) < NEAREST_TOLERANCE_KM) break;
    const next = shadowAt(scene, ms + stepS * SECOND_MS);
    if (next && gapKm(next) < gapKm(best)) best = next;
    else damping /= 2;
  }
  // The way over the ground is never shorter than this straight line.
  if (gapKm(best) > withinKm + 1) return null;
  const point = describeShadow(scene, best);
  const course = courseBetween(scene.observer, point);
  return course.distanceKm <= withinKm ? { ...point, ...course } : null;
};

/** The nearest place from which the passage around `time` is central. Null if the shadow misses the Earth. */
export const nearestCentreLine = (
  query: ApproachQuery,
): NearestCentrePoint | null => {
  const ms = toMs(query.time);
  const scene = createScene(query, ms);
  const closest = closestNear(scene, ms);
  return closest && nearestTo(scene, closest);
};

export interface PathPoint extends CentrePoint {
  /** The corridor's edges, facing the way the shadow travels. Null where that edge misses the Earth. */
  left: LatLon | null;
  right: LatLon | null;
}

/** The centre line and its corridor at each of some times, less those when the shadow is off the Earth. */
export const groundPath = (
  query: Omit<ApproachQuery, 'time'>,
  timesMs: number[],
): PathPoint[] => {
  const scene = createScene(query, timesMs[0] ?? 0);
  return timesMs.flatMap((ms) => {
    const shadow = shadowAt(scene, ms);
    if (!shadow) return [];
    const edge = (side: number): LatLon | null => {
      const ray = unit(
        addScaled(
          shadow.toBody,
          leftOf(shadow),
          -side * coneRad(scene, shadow),
        ),
      );
      const km = fallKm(scene, shadow.satellite, ray);
      return km === null
        ? null
        : placeOf(scene, addScaled(shadow.satellite, ray, -km), ms);
    };
    return [
      { ...describeShadow(scene, shadow), left: edge(1), right: edge(-1) },
    ];
  });
};
