import { clamp } from '@/astro/scalar';

import type { Pose } from './mesh';

const DEG_PER_PT = 0.55;
const COAST_MS = 550;
const RESTING_DEG_MS = 0.002;
/** The model swings in through this angle, which shows that it can turn. */
const ENTRANCE_DEG = 50;

/** A pose that follows a finger and then coasts to rest, unless motion is to be reduced. */
export const createTurntable = (resting: Pose, coasts: boolean) => {
  const swingDeg = coasts ? ENTRANCE_DEG : 0;
  const pose = {
    yawDeg: resting.yawDeg - swingDeg,
    pitchDeg: resting.pitchDeg,
  };
  let spinDegMs = swingDeg / COAST_MS;
  let listener: (() => void) | undefined;

  return {
    pose,
    onTouch: (next?: () => void): void => {
      listener = next;
    },
    drag: (rightPt: number, downPt: number): void => {
      spinDegMs = 0;
      pose.yawDeg += rightPt * DEG_PER_PT;
      pose.pitchDeg = clamp(pose.pitchDeg + downPt * DEG_PER_PT, -90, 90);
      listener?.();
    },
    release: (rightPtS: number): void => {
      if (coasts) spinDegMs = clamp((rightPtS / 1000) * DEG_PER_PT, -1, 1);
      listener?.();
    },
    /** False once it rests. */
    advance: (elapsedMs: number): boolean => {
      const kept = Math.exp(-elapsedMs / COAST_MS);
      pose.yawDeg += spinDegMs * COAST_MS * (1 - kept);
      spinDegMs *= kept;
      return Math.abs(spinDegMs) > RESTING_DEG_MS;
    },
  };
};
