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
  thrust: 'none' | 'reboost' | 'stationKeeping';
}

export interface OrbitDrift {
  /** Early or late along the orbit. */
  lateS: number;
  /** Square to the path. */
  asideKm: number;
}

const CREWED_STATIONS = [25544, 48274];
const LOW_ORBIT_REVS_A_DAY = 11.25;

const isStarlink = ({ name }: OrbitElement): boolean => /^starlink/i.test(name);

/** Starlinks manoeuvre often, and high orbits were checked at one age only. */
export const isCalibrated = (element: OrbitElement): boolean =>
  element.meanMotion > LOW_ORBIT_REVS_A_DAY && !isStarlink(element);

export const driftCause = (element: OrbitElement, ms: number): DriftCause => {
  const { epochMs, satrec } = orbitOf(element);
  const isBoosted =
    CREWED_STATIONS.includes(element.noradId) || isStarlink(element);
  const isGeosynchronous = Math.abs(element.meanMotion - 1.0027) < 0.01;
  return {
    days: Math.abs(ms - epochMs) / DAY_MS,
    // SGP4 advances the mean anomaly by 1.5 C1 t², with t in minutes.
    dragS:
      (1.5 * Math.abs(satrec.cc1) * DAY_MS * DAY_MS) / MINUTE_MS / SECOND_MS,
    thrust: isBoosted
      ? 'reboost'
      : isGeosynchronous
        ? 'stationKeeping'
        : 'none',
  };
};

export const orbitDrift = (
  { days, dragS, thrust }: DriftCause,
  model: DriftModel = fitted,
): OrbitDrift => {
  const keeping = thrust === 'stationKeeping' ? model.stationKeepingFactor : 1;
  const reboostS =
    thrust === 'reboost'
      ? ((model.reboostS + model.reboostPerDrag * dragS) * days ** 2) /
        (1 + (model.reboostOnsetDays / days) ** model.reboostOnsetPower)
      : 0;
  return {
    lateS:
      keeping * (model.lateS + model.lateSPerDay * days) +
      model.dragShare * dragS * days ** 2 +
      reboostS,
    asideKm:
      keeping *
      (model.asideKm +
        (model.asideKmPerDay + model.asideKmPerDrag * dragS) * days),
  };
};
