// Web Mercator on the unit square: x runs east from 180° W, y south from the top edge.
// The map's frames are drawn on the UI thread, so these are worklets.
import { DEG_PER_RAD, EARTH_RADIUS_KM, RAD_PER_DEG, TWO_PI } from './constants';
import type { LatLon } from './types';

export interface MapPoint {
  x: number;
  y: number;
}

/** Where the square ends. */
export const MAX_MAP_LAT = 85.0511287798;

/** The side of the whole map at zoom 0, in points. Each zoom doubles it. */
export const TILE_PT = 256;

export const worldPt = (zoom: number): number => {
  'worklet';
  return TILE_PT * 2 ** zoom;
};

export const toMapPoint = ({ lat, lon }: LatLon): MapPoint => {
  'worklet';
  const onMap = Math.max(-MAX_MAP_LAT, Math.min(MAX_MAP_LAT, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(onMap * RAD_PER_DEG)) / TWO_PI,
  };
};

/** The map repeats to the east and west, so x may be any number. */
export const toLatLon = ({ x, y }: MapPoint): LatLon => {
  'worklet';
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * TWO_PI)) * DEG_PER_RAD,
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
};

/** The repeat of `x` that lies nearest to `nearX`. */
export const nearestRepeat = (x: number, nearX: number): number => {
  'worklet';
  return x + Math.round(nearX - x);
};

/** The ground that one width of the map covers at the height `y`. */
export const parallelKm = (y: number): number => {
  'worklet';
  return (TWO_PI * EARTH_RADIUS_KM) / Math.cosh((0.5 - y) * TWO_PI);
};

/** Each step goes the short way, so a line runs on over the date line instead of back across the map. */
export const toMapLine = (places: readonly LatLon[]): MapPoint[] => {
  const line: MapPoint[] = [];
  for (const { x, y } of places.map(toMapPoint))
    line.push({ x: nearestRepeat(x, line.at(-1)?.x ?? x), y });
  return line;
};
