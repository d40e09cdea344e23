import { DEG_PER_RAD, MINUTE_MS, SECOND_MS } from '../constants';
import type { Span } from '../time';
import { searchSpan } from '../time';
import { dot, rotateZ } from '../vector';
import { describeApproach, separationRad } from './approach';
import { nearestTo } from './centre-line';
import { descend, trendOf } from './closest';
import type { Scene, Sight } from './scene';
import { ARCMIN_PER_RAD, createScene, discRadiusRad, sightAt } from './scene';
import type { Beam } from './skip';
import { CLOSE_APPROACH_ARCMIN, createSkipper } from './skip';
import type { ApproachQuery, TransitEvent } from './types';

export const MAX_TRANSIT_DAYS = 30;
export const MAX_TRAVEL_KM = 200;

/** The satellite may be in the beam this long before or after its least separation. */
const OVERSCAN_MS = 3 * MINUTE_MS;
/** A skip this long is worth taking without a closer look. */
const WORTHWHILE_SKIP_MS = 3 * SECOND_MS;

/** Every local minimum of separation next to which the satellite enters the beam, and a few more. */
const minimaIn = (
  scene: Scene,
  { startMs, endMs }: Span,
  beam: Beam,
): Sight[] => {
  const skipFrom = createSkipper(scene, beam);
  const worthwhileMs = Math.max(
    WORTHWHILE_SKIP_MS,
    scene.orbit.periodMs / 2000,
  );
  const minima: Sight[] = [];
  let isLeavingLast = false;
  for (let ms = startMs - OVERSCAN_MS; ms < endMs + OVERSCAN_MS;) {
    const skipMs = skipFrom(ms);
    if (skipMs === null) break;
    if (skipMs >= worthwhileMs) {
      isLeavingLast = false;
      ms += skipMs;
      continue;
    }
    let sight = sightAt(scene, ms)!;
    if (!isLeavingLast || trendOf(scene, sight).aheadMs > 0) {
      const closest = descend(scene, sight);
      if (closest && closest.ms > (minima.at(-1)?.ms ?? -Infinity) + SECOND_MS)
        minima.push(closest);
      if (closest && closest.ms > ms) sight = closest;
      isLeavingLast = true;
    }
    ms = sight.ms + trendOf(scene, sight).straightMs;
  }
  return minima.filter(({ ms }) => ms >= startMs && ms < endMs);
};

export interface TransitQuery
  extends Omit<ApproachQuery, 'time'>, Partial<Beam> {
  start: string;
  days: number;
}

/**
 * Every least separation under 120′ with the body above `minElevationDeg` (default 0), and every
 * wider one whose centre line is within `travelKm` (default 0). Soonest first.
 */
export const findTransits = ({
  start,
  days,
  travelKm = 0,
  minElevationDeg = 0,
  ...subject
}: TransitQuery): TransitEvent[] => {
  if (!(travelKm >= 0 && travelKm <= MAX_TRAVEL_KM))
    throw new RangeError(
      `The travel radius must be from 0 to ${MAX_TRAVEL_KM} km, not ${travelKm}.`,
    );
  if (!(minElevationDeg >= 0 && minElevationDeg < 90))
    throw new RangeError(
      `The minimum height must be at least 0° and under 90°, not ${minElevationDeg}.`,
    );
  const span = searchSpan(start, days, MAX_TRANSIT_DAYS);
  const scene = createScene(subject, span.startMs);

  return minimaIn(scene, span, { travelKm, minElevationDeg }).flatMap(
    (sight) => {
      const zenith = rotateZ(scene.site.up, scene.spinRad(sight.ms));
      if (
        Math.asin(Math.min(1, dot(zenith, sight.toBody))) * DEG_PER_RAD <=
        minElevationDeg
      )
        return [];
      const missRad = separationRad(sight);
      const isMiss = missRad >= discRadiusRad(scene.body, sight.bodyRangeKm);
      const travel =
        isMiss && travelKm > 0 ? nearestTo(scene, sight, travelKm) : null;
      return travel || missRad * ARCMIN_PER_RAD < CLOSE_APPROACH_ARCMIN
        ? [{ ...describeApproach(scene, sight), travel }]
        : [];
    },
  );
};
