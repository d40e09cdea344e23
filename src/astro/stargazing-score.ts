import type { Night } from './night-window';
import { lengthMs } from './night-window';

/** The parts run from 0 to 1. */
export interface StargazingScore {
  /** A whole number from 0 to 100. */
  score: number;
  /** The share of the night that is astronomically dark. */
  darkness: number;
  /** The Moon's illumination times the share of the night that it is up. */
  moonlight: number;
  /** Null when unknown, which counts as clear. */
  cloudCover: number | null;
}

const MOON_WEIGHT = 0.6;

export const scoreNight = (
  night: Night,
  cloudCover: number | null,
): StargazingScore => {
  const darkness = night.dark ? lengthMs(night.dark) / lengthMs(night) : 0;
  const moonUpMs = night.moonlit.reduce((sum, up) => sum + lengthMs(up), 0);
  const moonlight = (night.moonIllumination * moonUpMs) / lengthMs(night);
  const score =
    100 * darkness * (1 - MOON_WEIGHT * moonlight) * (1 - (cloudCover ?? 0));
  return { score: Math.round(score), darkness, moonlight, cloudCover };
};
