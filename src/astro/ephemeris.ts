// A position from astronomy-engine costs as much as dozens of SGP4 calls, so the Sun and Moon are
// computed on a fixed grid of times and interpolated. That adds under 1″.
import {
  Body,
  GeoVector,
  KM_PER_AU,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  SetDeltaTFunction,
  SiderealTime,
} from 'astronomy-engine';

import { DAY_MS, HOUR_MS, RAD_PER_DEG } from './constants';
import { earthAngleRad } from './frames';
import type { SkyBody } from './types';
import type { Vector3 } from './vector';
import { rotateZ, scale } from './vector';

// TT − UTC since 2017. The library's own model extrapolates, and is several seconds off.
SetDeltaTFunction(() => 69.184);

const MAX_KEPT_NODES = 4096;

/** The geocentric apparent place of the Sun, the Moon or a planet, in TEME km. */
export const exactBodyTeme = (body: Body, ms: number): Vector3 => {
  const time = MakeTime(new Date(ms));
  const ofDate = RotateVector(
    Rotation_EQJ_EQD(time),
    GeoVector(body, time, true),
  );
  const equinoxOffsetRad =
    earthAngleRad(ms) - SiderealTime(time) * 15 * RAD_PER_DEG;
  return scale(rotateZ(ofDate, equinoxOffsetRad), KM_PER_AU);
};

const interpolated = (
  body: Body,
  stepMs: number,
): ((ms: number) => Vector3) => {
  const nodes = new Map<number, Vector3>();
  const node = (index: number): Vector3 => {
    let place = nodes.get(index);
    if (!place) {
      if (nodes.size >= MAX_KEPT_NODES) nodes.clear();
      place = exactBodyTeme(body, index * stepMs);
      nodes.set(index, place);
    }
    return place;
  };
  return (ms) => {
    const index = Math.floor(ms / stepMs);
    const t = ms / stepMs - index;
    const a = node(index - 1);
    const b = node(index);
    const c = node(index + 1);
    const d = node(index + 2);
    const wa = (-t * (t - 1) * (t - 2)) / 6;
    const wb = ((t + 1) * (t - 1) * (t - 2)) / 2;
    const wc = (-(t + 1) * t * (t - 2)) / 2;
    const wd = ((t + 1) * t * (t - 1)) / 6;
    return {
      x: wa * a.x + wb * b.x + wc * c.x + wd * d.x,
      y: wa * a.y + wb * b.y + wc * c.y + wd * d.y,
      z: wa * a.z + wb * b.z + wc * c.z + wd * d.z,
    };
  };
};

/** Geocentric apparent places in TEME km. */
export const bodyTeme: Record<SkyBody, (ms: number) => Vector3> = {
  sun: interpolated(Body.Sun, 4 * DAY_MS),
  moon: interpolated(Body.Moon, 8 * HOUR_MS),
};
