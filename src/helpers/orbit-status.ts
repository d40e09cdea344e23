// What to tell the user about the age of one orbit, or of the catalogue.
import type { Satellite } from '@/astro/types';

import { formatNumber } from './figures';
import { ORBIT_AGE_WARNING, orbitAge } from './orbit-age';
import { formatDuration } from './times';

export interface Staleness {
  warning: string;
  detail: string;
}

const describeAge = (epoch: string, nowMs: number): string => {
  const ageMs = nowMs - Date.parse(epoch);
  return `${formatDuration(Math.abs(ageMs), 1)} ${ageMs < 0 ? 'ahead of this device’s clock' : 'old'}`;
};

/** Null while the orbit is fresh. */
export const orbitStaleness = (
  { element: { epoch } }: Satellite,
  nowMs: number,
): Staleness | null => {
  const warning = ORBIT_AGE_WARNING[orbitAge(epoch, nowMs)];
  return warning
    ? { warning, detail: `This orbit is ${describeAge(epoch, nowMs)}.` }
    : null;
};

const medianEpochs = new WeakMap<Satellite[], string>();

const medianEpoch = (satellites: Satellite[]): string => {
  if (!medianEpochs.has(satellites)) {
    // An even sample is enough, and spares sorting a large catalogue.
    const step = Math.ceil(satellites.length / 1000);
    const epochs = satellites
      .filter((_, at) => at % step === 0)
      .map(({ element }) => element.epoch)
      .sort();
    medianEpochs.set(satellites, epochs[epochs.length >> 1]!);
  }
  return medianEpochs.get(satellites)!;
};

/**
 * Every real catalogue holds a few old orbits, so it is judged by its median and by its first
 * object, the ISS. Null while both are fresh.
 */
export const catalogStaleness = (
  satellites: Satellite[],
  nowMs: number,
): Staleness | null => {
  const [first] = satellites;
  if (!first) return null;
  const median = medianEpoch(satellites);
  const bulkAge = orbitAge(median, nowMs);
  const firstAge = orbitAge(first.element.epoch, nowMs);
  const bulk = `Most of the ${formatNumber(satellites.length)} orbits are`;
  if (bulkAge === 'fresh')
    return firstAge === 'fresh'
      ? null
      : {
          warning: 'Some stale orbits',
          detail: `${bulk} fresh, but that of the ${first.name} is ${describeAge(first.element.epoch, nowMs)}.`,
        };
  const detail = `${bulk} about ${describeAge(median, nowMs)}`;
  return firstAge === 'fresh'
    ? {
        warning: 'Some stale orbits',
        detail: `${detail}. That of the ${first.name} is fresh.`,
      }
    : { warning: ORBIT_AGE_WARNING[firstAge]!, detail: `${detail}.` };
};
