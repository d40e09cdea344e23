// The brightest that an object can possibly get, from its elements alone, so that most are never searched.
import { DAY_MS, EARTH_MU_KM3_S2, EARTH_RADIUS_KM, TWO_PI } from './constants';
import { magnitudeFrom } from './illumination';
import type { OrbitElement } from './types';

/** For the Earth's pull on the orbit, and an observer on a mountain. */
const HEIGHT_MARGIN_KM = 20;
const HEIGHT_STEP_KM = 5;
/** SGP4's air density falls with the fourth power of the height above this. */
const AIR_BASE_KM = 78;
const AIR_SCALE_KM = 42;
const DRAG_SAFETY = 2;

/** The least height at `ms`, with room for what drag has done since the epoch. */
const lowestHeightKm = (element: OrbitElement, ms: number): number => {
  const radPerDay = element.meanMotion * TWO_PI;
  const axisKm = Math.cbrt(EARTH_MU_KM3_S2 * (86_400 / radPerDay) ** 2);
  const aboveBaseKm =
    axisKm * (1 - element.eccentricity) - EARTH_RADIUS_KM - AIR_BASE_KM;
  const days = (ms - Date.parse(element.epoch)) / DAY_MS;
  const firstOrderDropKm =
    ((2 * axisKm * axisKm) / EARTH_RADIUS_KM) *
    (AIR_SCALE_KM / aboveBaseKm) ** 4 *
    radPerDay *
    Math.max(0, element.bstar * days);
  const left = 1 - (5 * DRAG_SAFETY * firstOrderDropKm) / aboveBaseKm;
  return (
    AIR_BASE_KM + aboveBaseKm * Math.max(0, left) ** 0.2 - HEIGHT_MARGIN_KM
  );
};

const gains = new Map<number, number>();

/**
 * The most that range and phase can add to the intrinsic magnitude at a height. A sunlit object has
 * the Sun above the Earth's limb, so a fuller phase costs a longer, slanting line of sight.
 */
const bestGain = (heightKm: number): number => {
  let gain = gains.get(heightKm);
  if (gain === undefined) {
    const radiusKm = EARTH_RADIUS_KM + heightKm;
    const limbRad = Math.asin(EARTH_RADIUS_KM / radiusKm);
    gain = Infinity;
    for (let step = 0; step < 24; step++) {
      const offNadirRad = (limbRad * step) / 24;
      const rangeKm =
        radiusKm * Math.cos(offNadirRad) -
        Math.sqrt(
          EARTH_RADIUS_KM ** 2 - (radiusKm * Math.sin(offNadirRad)) ** 2,
        );
      gain = Math.min(gain, magnitudeFrom(0, rangeKm, limbRad - offNadirRad));
    }
    gains.set(heightKm, gain);
  }
  return gain;
};

/** No pass around `ms`, from anywhere, is brighter than this. */
export const brightestPossible = (
  element: OrbitElement,
  intrinsicMag: number,
  ms: number,
): number => {
  const steps = Math.floor(lowestHeightKm(element, ms) / HEIGHT_STEP_KM);
  return intrinsicMag + bestGain(Math.max(1, steps) * HEIGHT_STEP_KM);
};
