import { Geodesic } from 'geographiclib-geodesic';

import { wrap360 } from './scalar';
import type { LatLon } from './types';

export interface Course {
  distanceKm: number;
  /** On setting out, clockwise from north. */
  bearingDeg: number;
}

/** The shortest way between two places on the WGS84 ellipsoid. */
export const courseBetween = (from: LatLon, to: LatLon): Course => {
  const { s12, azi1 } = Geodesic.WGS84.Inverse(
    from.lat,
    from.lon,
    to.lat,
    to.lon,
  );
  return { distanceKm: s12! / 1000, bearingDeg: wrap360(azi1!) };
};

export const destination = (
  from: LatLon,
  { distanceKm, bearingDeg }: Course,
): LatLon => {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(
    from.lat,
    from.lon,
    bearingDeg,
    distanceKm * 1000,
  );
  return { lat: lat2!, lon: lon2! };
};
