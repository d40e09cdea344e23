import { z } from 'zod';

import { MAX_TRANSIT_DAYS, MAX_TRAVEL_KM } from '@/astro/transit/search';

import { createPersistedStore } from './persisted';

const ISS_NORAD_ID = 25544;

export const SEARCH_LIMITS = {
  days: { min: 1, max: MAX_TRANSIT_DAYS, initial: MAX_TRANSIT_DAYS },
  travelKm: { min: 0, max: MAX_TRAVEL_KM, initial: 50 },
  minElevationDeg: { min: 0, max: 80, initial: 10 },
};

export type SearchLimit = keyof typeof SEARCH_LIMITS;

const limit = (name: SearchLimit): z.ZodDefault<z.ZodNumber> => {
  const { min, max, initial } = SEARCH_LIMITS[name];
  return z.number().min(min).max(max).default(initial);
};

const schema = z.object({
  /** A catalogue number, or all large satellites. */
  target: z.union([z.number(), z.literal('large')]).default(ISS_NORAD_ID),
  bodies: z.enum(['sun', 'moon', 'both']).default('both'),
  days: limit('days'),
  travelKm: limit('travelKm'),
  minElevationDeg: limit('minElevationDeg'),
});

export type TransitSearch = z.infer<typeof schema>;

export const useTransitSearchStore = createPersistedStore({
  name: 'transit-search',
  title: 'Your transit search',
  version: 1,
  schema,
});
