/** Mean elements for SGP4. Angles are degrees, mean motion is revolutions a day. */
export interface OrbitElement {
  noradId: number;
  name: string;
  epoch: string;
  meanMotion: number;
  eccentricity: number;
  inclination: number;
  raan: number;
  argPericenter: number;
  meanAnomaly: number;
  bstar: number;
  fetchedAt?: string;
}

export interface LatLon {
  lat: number;
  lon: number;
}

/** A place on the WGS84 ellipsoid. */
export interface Observer extends LatLon {
  elevationM: number;
}

/** Azimuth clockwise from north, and geometric elevation. */
export interface SkyDirection {
  azDeg: number;
  elDeg: number;
}

export type SkyBody = 'sun' | 'moon';

export const CATEGORIES = [
  'station',
  'starlink',
  'weather',
  'navigation',
  'science',
  'bright',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export interface Satellite {
  noradId: number;
  /** The name people use, such as "Hubble". The catalogue's own is `element.name`. */
  name: string;
  category: Category;
  notable: boolean;
  modelAsset?: 'iss' | 'tiangong' | 'hubble' | 'starlink';
  /** At 1000 km, half lit. */
  intrinsicMag?: number;
  radarCrossSectionM2?: number;
  element: OrbitElement;
}
