import { DAY_MS } from '@/astro/constants';

export type OrbitAge = 'fresh' | 'stale' | 'unreliable';

/** Goes by the epoch, not by when the elements arrived. */
export const orbitAge = (epoch: string, atMs: number): OrbitAge => {
  const days = Math.abs(atMs - Date.parse(epoch)) / DAY_MS;
  return days > 30 ? 'unreliable' : days > 7 ? 'stale' : 'fresh';
};

/** The words for screens, reminders, calendar entries and widgets. */
export const ORBIT_AGE_WARNING: Record<OrbitAge, string | null> = {
  fresh: null,
  stale: 'Stale orbits',
  unreliable: 'Stale orbits: times are not reliable',
};
