// An orbit as SGP4 samples on a fixed grid of eccentric anomaly, which is dense at perigee. The grid
// does not move with the satellite, so each sample is computed once and lines do not crawl.
import { EARTH_RADIUS_KM, RAD_PER_DEG, TWO_PI } from '@/astro/constants';
import { bodyTeme } from '@/astro/ephemeris';
import { ecefToGeodetic, temeToEcef } from '@/astro/frames';
import { isSunlit } from '@/astro/illumination';
import { orbitOf, stateAt } from '@/astro/orbit';
import type { Satellite } from '@/astro/types';
import type { Vector3 } from '@/astro/vector';
import { scale } from '@/astro/vector';

import { groundOf, toRadii } from './view';

/** A satellite at a moment, in TEME. */
export interface Fix extends Vector3 {
  ms: number;
  sunlit: boolean;
  below?: Fix;
}

/** Null once the object has decayed. */
export const fixAt = ({ element }: Satellite, ms: number): Fix | null => {
  const position = stateAt(orbitOf(element), ms)?.position;
  if (!position) return null;
  const { x, y, z } = toRadii(position);
  return { x, y, z, ms, sunlit: isSunlit(position, bodyTeme.sun(ms)) };
};

/** The same moment on the ground track, in ECEF. */
export const belowOf = (fix: Fix): Fix =>
  (fix.below ??= {
    ...fix,
    ...groundOf(
      ecefToGeodetic(temeToEcef(scale(fix, EARTH_RADIUS_KM), fix.ms)),
    ),
  });

export const createTrack = (satellite: Satellite, stepsPerTurn: number) => {
  const { eccentricity, meanAnomaly } = satellite.element;
  const { epochMs, periodMs } = orbitOf(satellite.element);
  const msPerRad = periodMs / TWO_PI;
  const perigeeMs = epochMs - meanAnomaly * RAD_PER_DEG * msPerRad;
  const kept = new Map<number, Fix | null>();

  const timeOf = (step: number): number => {
    const anomalyRad = (TWO_PI * step) / stepsPerTurn;
    return (
      perigeeMs + (anomalyRad - eccentricity * Math.sin(anomalyRad)) * msPerRad
    );
  };

  const stepBefore = (ms: number): number => {
    let step = Math.floor(((ms - perigeeMs) / periodMs) * stepsPerTurn);
    while (timeOf(step) > ms) step--;
    while (timeOf(step + 1) <= ms) step++;
    return step;
  };

  const sample = (step: number): Fix | null => {
    if (!kept.has(step)) {
      if (kept.size > 8 * stepsPerTurn) kept.clear();
      kept.set(step, fixAt(satellite, timeOf(step)));
    }
    return kept.get(step)!;
  };

  /** From `now` for some turns, backwards if they are negative. It ends early at a decay. */
  return (now: Fix, turns: number): Fix[] => {
    const direction = Math.sign(turns);
    const count = Math.round(Math.abs(turns) * stepsPerTurn);
    const fixes = [now];
    let step = stepBefore(now.ms) + (direction > 0 ? 1 : 0);
    // Dashes join alternate samples; starting at an even one keeps them in place.
    if (direction < 0 && step % 2 !== 0) fixes.push(now);
    for (; fixes.length <= count; step += direction) {
      const fix = sample(step);
      if (!fix) break;
      fixes.push(fix);
    }
    return fixes;
  };
};

export type Track = ReturnType<typeof createTrack>;
