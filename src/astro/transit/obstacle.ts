import { MINUTE_MS } from '../constants';
import type { Site } from '../frames';
import { createSite } from '../frames';
import { spansAbove } from '../intervals';
import type { Orbit } from '../orbit';
import { orbitOf, stateAt } from '../orbit';
import { eachPass } from '../passes';
import { bodyLookAngles, sightingAt } from '../position';
import type { Span } from '../time';
import type { Observer, OrbitElement, SkyBody } from '../types';
import { CLOSE_APPROACH_ARCMIN } from './skip';

/** What rules out every event, whatever the luck. */
export type Obstacle =
  'decayed' | 'neverRises' | 'satelliteTooLow' | 'bodyTooLow';

const SAMPLE_MS = 120 * MINUTE_MS;

/** Stops at the first pass that reaches `enoughDeg`. */
const highestDeg = (
  orbit: Orbit,
  site: Site,
  span: Span,
  enoughDeg: number,
): number => {
  const elDegAt = (ms: number): number =>
    sightingAt(orbit, site, ms)?.elDeg ?? -90;
  let highest = elDegAt(span.startMs);
  for (const { peakMs } of eachPass(orbit, site, span)) {
    highest = Math.max(highest, elDegAt(peakMs));
    if (highest >= enoughDeg) return highest;
  }
  // A satellite that never sets has no passes.
  for (
    let ms = span.startMs;
    highest > 0 && highest < enoughDeg && ms < span.endMs;
    ms += SAMPLE_MS
  )
    highest = Math.max(highest, elDegAt(ms));
  return highest;
};

interface ObstacleQuery {
  element: OrbitElement;
  observer: Observer;
  bodies: SkyBody[];
  span: Span;
  minElevationDeg: number;
}

/** Why a search that found nothing could not have. Null if it was only unlucky. */
export const findObstacle = ({
  element,
  observer,
  bodies,
  span,
  minElevationDeg,
}: ObstacleQuery): Obstacle | null => {
  const orbit = orbitOf(element);
  const site = createSite(observer);
  if (!stateAt(orbit, span.startMs) || !stateAt(orbit, span.endMs))
    return 'decayed';
  const neededDeg = Math.max(0, minElevationDeg - CLOSE_APPROACH_ARCMIN / 60);
  const reachedDeg = highestDeg(orbit, site, span, neededDeg);
  if (reachedDeg <= 0) return 'neverRises';
  if (reachedDeg < neededDeg) return 'satelliteTooLow';
  const climbs = (body: SkyBody): boolean =>
    spansAbove(
      (ms) => bodyLookAngles(body, site, ms).elDeg - minElevationDeg,
      span,
      SAMPLE_MS,
      MINUTE_MS,
    ).length > 0;
  return bodies.some(climbs) ? null : 'bodyTooLow';
};
