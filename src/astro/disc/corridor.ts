import { SECOND_MS } from '../constants';
import { courseBetween } from '../geodesy';
import { toMs } from '../time';
import type { PathPoint } from '../transit/centre-line';
import { groundPath, nearestCentreLine } from '../transit/centre-line';
import type { NearestCentrePoint } from '../transit/types';
import type { Observer } from '../types';
import type { ShotQuery } from './shot';

/** Closer than this, two places are one to a photographer. */
export const SAME_PLACE_KM = 0.05;

const REACH_KM = 150;
const POINTS_EACH_WAY = 30;

/** At the spot's elevation. Null if the satellite's shadow misses the Earth. */
export const nearestLinePoint = ({
  satellite: { element },
  spot,
  body,
  time,
}: ShotQuery): NearestCentrePoint | null =>
  nearestCentreLine({ element, observer: spot, body, time });

/** The nearest place from which the passage is central, at the same elevation. */
export const spotOnLine = (query: ShotQuery): Observer | null => {
  const point = nearestLinePoint(query);
  return (
    point && {
      lat: point.lat,
      lon: point.lon,
      elevationM: query.spot.elevationM,
    }
  );
};

/** The centre line and its edges for about 150 km either way from a point on it. */
export const corridorAround = (
  { satellite: { element }, spot, body }: ShotQuery,
  middle: NearestCentrePoint,
): PathPoint[] => {
  const subject = { element, observer: spot, body };
  const middleMs = toMs(middle.time);
  const [beside] = groundPath(subject, [
    middleMs + SECOND_MS,
    middleMs - SECOND_MS,
  ]);
  if (!beside) return [];
  const stepMs =
    (SECOND_MS * REACH_KM) /
    POINTS_EACH_WAY /
    courseBetween(middle, beside).distanceKm;
  return groundPath(
    subject,
    Array.from(
      { length: 2 * POINTS_EACH_WAY + 1 },
      (_, index) => middleMs + (index - POINTS_EACH_WAY) * stepMs,
    ),
  );
};
