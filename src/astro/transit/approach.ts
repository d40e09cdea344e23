import { DEG_PER_RAD, SECOND_MS } from '../constants';
import { bodyTeme } from '../ephemeris';
import { lookAngles } from '../frames';
import { isSunlit } from '../illumination';
import { wrap360 } from '../scalar';
import { findRoot } from '../solve';
import { toIso, toMs } from '../time';
import type { Vector3 } from '../vector';
import {
  angleBetweenRad,
  cross,
  dot,
  norm,
  rotateZ,
  scale,
  subtract,
  unit,
} from '../vector';
import { closestNear } from './closest';
import type { Scene, Sight } from './scene';
import {
  across,
  ARCMIN_PER_RAD,
  createScene,
  discRadiusRad,
  sightAt,
  slipOf,
} from './scene';
import type { ApproachQuery, DiscVector, Transit } from './types';
import { uncertaintyOf } from './uncertainty';

const CONTACT_TOLERANCE_MS = 0.2;
const MAX_DOUBLINGS = 20;

export const separationRad = (sight: Sight): number =>
  angleBetweenRad(sight.toSatellite, sight.toBody);

/** When the satellite meets the limb. `guessMs` is from the middle, and negative for the entry. */
const contactMs = (scene: Scene, middleMs: number, guessMs: number): number => {
  const outsideRad = (ms: number): number => {
    const sight = sightAt(scene, ms);
    return sight
      ? separationRad(sight) - discRadiusRad(scene.body, sight.bodyRangeKm)
      : 1;
  };
  let reachMs = 1.05 * guessMs;
  for (
    let round = 0;
    round < MAX_DOUBLINGS && outsideRad(middleMs + reachMs) < 0;
    round++
  )
    reachMs *= 2;
  return findRoot(
    outsideRad,
    middleMs,
    middleMs + reachMs,
    CONTACT_TOLERANCE_MS,
  );
};

/** Everything about a moment of least separation. */
export const describeApproach = (scene: Scene, sight: Sight): Transit => {
  const { ms, toBody, toSatellite, rangeKm } = sight;
  const { site } = scene;
  const spinRad = scene.spinRad(ms);
  const look = (teme: Vector3) => lookAngles(site, rotateZ(teme, -spinRad));
  const sun = bodyTeme.sun(ms);
  const body = look(sight.disc);
  const satellite = look(sight.satellite);

  const zenith = rotateZ(site.up, spinRad);
  const right = unit(cross(toBody, zenith));
  const up = cross(right, toBody);
  const onDisc = (direction: Vector3, lengthRad: number): DiscVector => {
    const x = dot(direction, right);
    const y = dot(direction, up);
    const factor = (lengthRad * ARCMIN_PER_RAD) / (Math.hypot(x, y) || 1);
    return { rightArcmin: x * factor, upArcmin: y * factor };
  };
  const slip = slipOf(scene.body, sight);
  const sweep = scale(across(slip, toSatellite), 1 / rangeKm);
  const speedRadS = norm(sweep);

  const missRad = separationRad(sight);
  const radiusRad = discRadiusRad(scene.body, sight.bodyRangeKm);
  const halfMs =
    (SECOND_MS * Math.sqrt(Math.max(0, radiusRad ** 2 - missRad ** 2))) /
    speedRadS;
  const entryMs = halfMs > 0 ? contactMs(scene, ms, -halfMs) : ms;
  const exitMs = halfMs > 0 ? contactMs(scene, ms, halfMs) : ms;

  return {
    noradId: scene.element.noradId,
    body: scene.body,
    time: toIso(ms),
    separationArcmin: missRad * ARCMIN_PER_RAD,
    discRadiusArcmin: radiusRad * ARCMIN_PER_RAD,
    durationS: (exitMs - entryMs) / SECOND_MS,
    contacts:
      exitMs > entryMs ? { entry: toIso(entryMs), exit: toIso(exitMs) } : null,
    elDeg: body.elDeg,
    azDeg: body.azDeg,
    rangeKm,
    satElDeg: satellite.elDeg,
    satAzDeg: satellite.azDeg,
    offset: onDisc(subtract(toSatellite, toBody), missRad),
    motion: onDisc(sweep, speedRadS),
    speedArcminS: speedRadS * ARCMIN_PER_RAD,
    northDeg: wrap360(Math.atan2(right.z, up.z) * DEG_PER_RAD),
    sunlit: isSunlit(sight.satellite, sun),
    sunElDeg: look(sun).elDeg,
    uncertainty: uncertaintyOf(scene, sight),
  };
};

/**
 * The closest approach within half an orbit of `time`, however wide it is and even below the
 * horizon. Cheap enough for every frame of a drag. Null once the satellite has decayed.
 */
export const closestApproach = (query: ApproachQuery): Transit | null => {
  const ms = toMs(query.time);
  const scene = createScene(query, ms);
  const sight = closestNear(scene, ms);
  return sight && describeApproach(scene, sight);
};
