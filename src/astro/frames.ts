// TEME is SGP4's inertial frame; ECEF turns with the Earth. Both are in km. UT1 is taken as UTC.
import { eciToGeodetic, geodeticToEcf, gstime } from 'satellite.js';

import { DAY_MS, DEG_PER_RAD, RAD_PER_DEG } from './constants';
import { wrap360 } from './scalar';
import type { LatLon, Observer, SkyDirection } from './types';
import type { Vector3 } from './vector';
import { cross, dot, norm, rotateZ, subtract } from './vector';

const UNIX_EPOCH_JULIAN_DAY = 2_440_587.5;

/** Greenwich mean sidereal angle: how far ECEF has turned from TEME. */
export const earthAngleRad = (ms: number): number =>
  gstime(ms / DAY_MS + UNIX_EPOCH_JULIAN_DAY);

export const temeToEcef = (teme: Vector3, ms: number): Vector3 =>
  rotateZ(teme, -earthAngleRad(ms));

export const ecefToTeme = (ecef: Vector3, ms: number): Vector3 =>
  rotateZ(ecef, earthAngleRad(ms));

export const ecefToGeodetic = (
  ecef: Vector3,
): LatLon & { altitudeKm: number } => {
  const { latitude, longitude, height } = eciToGeodetic(ecef, 0);
  return {
    lat: latitude * DEG_PER_RAD,
    lon: longitude * DEG_PER_RAD,
    altitudeKm: height,
  };
};

/** An observer's position and local axes, in ECEF. */
export interface Site {
  ecef: Vector3;
  east: Vector3;
  north: Vector3;
  up: Vector3;
}

export const createSite = ({ lat, lon, elevationM }: Observer): Site => {
  if (!(Math.abs(lat) <= 90))
    throw new RangeError(`Latitude must be from −90 to 90, not ${lat}.`);
  if (!(Math.abs(lon) <= 180))
    throw new RangeError(`Longitude must be from −180 to 180, not ${lon}.`);
  if (!Number.isFinite(elevationM))
    throw new RangeError(
      `Elevation must be a number of metres, not ${elevationM}.`,
    );
  const latitude = lat * RAD_PER_DEG;
  const longitude = lon * RAD_PER_DEG;
  const up = rotateZ(
    { x: Math.cos(latitude), y: 0, z: Math.sin(latitude) },
    longitude,
  );
  const east = { x: -Math.sin(longitude), y: Math.cos(longitude), z: 0 };
  return {
    ecef: geodeticToEcf({ latitude, longitude, height: elevationM / 1000 }),
    east,
    north: cross(up, east),
    up,
  };
};

export interface LookAngles extends SkyDirection {
  rangeKm: number;
}

export const lookAngles = (site: Site, targetEcef: Vector3): LookAngles => {
  const sight = subtract(targetEcef, site.ecef);
  const east = dot(sight, site.east);
  const north = dot(sight, site.north);
  return {
    azDeg: wrap360(Math.atan2(east, north) * DEG_PER_RAD),
    elDeg:
      Math.atan2(dot(sight, site.up), Math.hypot(east, north)) * DEG_PER_RAD,
    rangeKm: norm(sight),
  };
};
