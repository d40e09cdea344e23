// How far a real satellite strays from an ageing element set, four times in five.
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../constants';
import { orbitOf } from '../orbit';
import type { OrbitElement } from '../types';
import fitted from './drift-model.json';

/** Written by scripts/calibration/calibrate.ts. */
export type DriftModel = typeof fitted;

export interface DriftCause {
  /** From the epoch. */
  days: number;
  /** The seconds by which the set's own drag term moves the satellite in its first day. */
  dragS: number;
  /** Engines that SGP4 knows nothing of: reboosts against drag, or holding a place over the equator. */
  thrust: 'none' | 'iss' | 'tiangong' | 'stationKeeping';
}

export interface OrbitDrift {
  /** Early or late along the orbit. */
  lateS: number;
  /** Square to the path. */
  asideKm: number;
}

const REBOOSTED: Record<number, DriftCause['thrust']> = {
  25544: 'iss',
  48274: 'tiangong',
};
/** The strongest drag among the reboosts that were measured. */
const MAX_REBOOST_DRAG_S = 4;
/** Nothing younger was measured, and even a new set has errors. */
const YOUNGEST_DAYS = 0.5;
const LOW_ORBIT_REVS_A_DAY = 11.25;

const isStarlink = ({ name }: OrbitElement): boolean => /^starlink/i.test(name);

/** Starlinks manoeuvre often, and high orbits were checked at one age only. */
export const isCalibrated = (element: OrbitElement): boolean =>
  element.meanMotion > LOW_ORBIT_REVS_A_DAY && !isStarlink(element);

const thrustOf = (element: OrbitElement): DriftCause['thrust'] => {
  // No history of a Starlink was measured, so it borrows that of the most restless satellite that was.
  if (isStarlink(element)) return 'iss';
  const isGeosynchronous = Math.abs(element.meanMotion - 1.0027) < 0.01;
  return (
    REBOOSTED[element.noradId] ?? (isGeosynchronous ? 'stationKeeping' : 'none')
  );
};

export const driftCause = (element: OrbitElement, ms: number): DriftCause => {
  const { epochMs, satrec } = orbitOf(element);
  return {
    days: Math.max(YOUNGEST_DAYS, Math.abs(ms - epochMs) / DAY_MS),
    // SGP4 advances the mean anomaly by 1.5 C1 t², with t in minutes.
    dragS:
      (1.5 * Math.abs(satrec.cc1) * DAY_MS * DAY_MS) / MINUTE_MS / SECOND_MS,
    thrust: thrustOf(element),
  };
};

/** Grows with the drag that calls for reboosts, and sets in once one is likely to have happened. */
const reboostS = (
  { days, dragS, thrust }: DriftCause,
  model: DriftModel,
): number => {
  if (thrust !== 'iss' && thrust !== 'tiangong') return 0;
  const pull =
    (model.reboostDragFloorS + Math.min(dragS, MAX_REBOOST_DRAG_S)) **
    model[`${thrust}DragPower`];
  return (
    (model[`${thrust}ReboostS`] * pull * days ** 2) /
    (1 + (model[`${thrust}OnsetDays`] / days) ** model.onsetPower)
  );
};

export const orbitDrift = (
  cause: DriftCause,
  model: DriftModel = fitted,
): OrbitDrift => {
  const { days, dragS, thrust } = cause;
  const keeping = thrust === 'stationKeeping' ? model.stationKeepingFactor : 1;
  return {
    lateS:
      keeping * model.lateSPerDay * days +
      model.dragShare * dragS * days ** model.dragDaysPower +
      reboostS(cause, model),
    asideKm:
      keeping *
      (model.asideKm +
        (model.asideKmPerDay + model.asideKmPerDrag * dragS) * days),
  };
};
