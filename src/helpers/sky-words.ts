// What is said of an object in the sky.
import type { SkyObject } from '@/astro/sky-objects';
import { fromEnu } from '@/astro/sky-projection';
import type { Vector3 } from '@/astro/vector';

import { formatBearing, formatDegrees, formatMagnitude } from './figures';

const KINDS = {
  sun: 'Never look straight at it',
  moon: 'The Earth’s moon',
  planet: 'Planet',
  star: 'Star',
};

export const describeObject = (object: SkyObject): string => {
  if (object.kind === 'sun') return KINDS.sun;
  if (object.kind === 'satellite' && !object.sunlit)
    return 'Satellite · in shadow, not visible';
  const kind =
    object.kind === 'satellite' ? 'Satellite · sunlit' : KINDS[object.kind];
  return `${kind} · magnitude ${formatMagnitude(object.magnitude)}`;
};

export const describeDirection = (enu: Vector3): string => {
  const { azDeg, elDeg } = fromEnu(enu);
  return `${formatBearing(azDeg)}, ${formatDegrees(Math.abs(elDeg))} ${elDeg < -0.5 ? 'down' : 'up'}`;
};

/** Stays the same while the object moves. */
export const keyOf = (object: SkyObject): string =>
  object.kind === 'satellite'
    ? String(object.satellite.noradId)
    : `${object.name} ${object.kind === 'star' ? object.magnitude : ''}`;
