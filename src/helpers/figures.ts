// Numbers, angles and lengths as the app shows them.
import { wrap360 } from '@/astro/scalar';
import type { LatLon } from '@/astro/types';

export type Units = 'metric' | 'imperial';

export const KM_PER_MILE = 1.609344;
export const METRES_PER_FOOT = 0.3048;

const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(
  ' ',
);

/** With grouped thousands and a true minus sign, and never "−0". */
export const formatNumber = (value: number, decimals = 0): string => {
  const [whole = '', fraction] = Math.abs(value).toFixed(decimals).split('.');
  const digits =
    whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
};

export const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatDegrees = (deg: number, decimals = 0): string =>
  `${formatNumber(deg, decimals)}°`;

export const compassPoint = (azDeg: number, points: 8 | 16 = 16): string =>
  COMPASS[
    (Math.round((wrap360(azDeg) / 360) * points) % points) * (16 / points)
  ]!;

export const formatBearing = (azDeg: number): string =>
  `${wrap360(Math.round(azDeg))}° ${compassPoint(azDeg)}`;

export const formatMagnitude = (
  magnitude: number | null | undefined,
): string =>
  magnitude === null || magnitude === undefined
    ? '—'
    : formatNumber(magnitude, 1);

export const formatLatitude = (lat: number, decimals = 2): string =>
  `${formatDegrees(Math.abs(lat), decimals)} ${lat < 0 ? 'S' : 'N'}`;

export const formatLongitude = (lon: number, decimals = 2): string =>
  `${formatDegrees(Math.abs(lon), decimals)} ${lon < 0 ? 'W' : 'E'}`;

export const formatCoordinates = ({ lat, lon }: LatLon, decimals = 2): string =>
  `${formatLatitude(lat, decimals)}, ${formatLongitude(lon, decimals)}`;

export interface LengthFormat {
  distance(km: number, decimals?: number): string;
  height(metres: number): string;
  speed(kmPerS: number, decimals?: number): string;
}

export const lengthFormat = (units: Units): LengthFormat => {
  const metric = units === 'metric';
  const distance = (km: number, decimals = 0): string =>
    metric
      ? `${formatNumber(km, decimals)} km`
      : `${formatNumber(km / KM_PER_MILE, decimals)} mi`;
  return {
    distance,
    height: (metres) =>
      metric
        ? `${formatNumber(metres)} m`
        : `${formatNumber(metres / METRES_PER_FOOT)} ft`,
    speed: (kmPerS, decimals = 2) => `${distance(kmPerS, decimals)}/s`,
  };
};
