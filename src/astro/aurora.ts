import { DEG_PER_RAD, HOUR_MS, RAD_PER_DEG } from './constants';
import { clamp } from './scalar';
import type { LatLon } from './types';
import { dot, unit } from './vector';

/** Towards the north geomagnetic pole, Earth-fixed: −(g11, h11, g10) of IGRF-14 for 2025. */
const DIPOLE_AXIS = unit({ x: 1410.3, y: -4545.5, z: 29_350 });

export const KP_PERIOD_MS = 3 * HOUR_MS;

/** A value is published after its period ends and stays the newest for another; one hour is slack. */
export const KP_LIFE_MS = 2 * KP_PERIOD_MS + HOUR_MS;

export const geomagneticLatitudeDeg = ({ lat, lon }: LatLon): number => {
  const cosLat = Math.cos(lat * RAD_PER_DEG);
  const up = {
    x: cosLat * Math.cos(lon * RAD_PER_DEG),
    y: cosLat * Math.sin(lon * RAD_PER_DEG),
    z: Math.sin(lat * RAD_PER_DEG),
  };
  return Math.asin(clamp(dot(up, DIPOLE_AXIS), -1, 1)) * DEG_PER_RAD;
};

export type AuroraChance = 'high' | 'moderate' | 'low';

export interface AuroraOutlook {
  chance: AuroraChance;
  /** Negative in the south. */
  geomagneticLatDeg: number;
  /** The absolute geomagnetic latitude of the oval's edge towards the equator. */
  ovalEdgeDeg: number;
  /** The least Kp that gives a high chance here. Above 9, none does. */
  kpForHighChance: number;
}

const QUIET_EDGE_DEG = 66.5;
const EDGE_DEG_PER_KP = 2;
const HIGH_GAP_DEG = 2;
const MODERATE_GAP_DEG = 5;

export const auroraOutlook = (
  kp: number,
  geomagneticLatDeg: number,
): AuroraOutlook => {
  const ovalEdgeDeg = QUIET_EDGE_DEG - EDGE_DEG_PER_KP * kp;
  const gapDeg = ovalEdgeDeg - Math.abs(geomagneticLatDeg);
  return {
    chance:
      gapDeg <= HIGH_GAP_DEG
        ? 'high'
        : gapDeg <= MODERATE_GAP_DEG
          ? 'moderate'
          : 'low',
    geomagneticLatDeg,
    ovalEdgeDeg,
    kpForHighChance: Math.max(
      0,
      kp + (gapDeg - HIGH_GAP_DEG) / EDGE_DEG_PER_KP,
    ),
  };
};

/** Whether a measured Kp still describes the present. The device's clock may be a little slow. */
export const isKpCurrent = (periodStart: string, atMs: number): boolean => {
  const ageMs = atMs - Date.parse(periodStart);
  return ageMs >= -HOUR_MS && ageMs <= KP_LIFE_MS;
};
