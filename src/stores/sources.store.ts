import { z } from 'zod';

import { createPersistedStore } from './persisted';

/** The builder's addresses. Expo inlines these variables only when they are spelled out. */
const BUILT_IN = {
  orb: process.env.EXPO_PUBLIC_ORB_URL,
  launches: process.env.EXPO_PUBLIC_LAUNCHES_URL,
  kp: process.env.EXPO_PUBLIC_KP_URL,
  solarWind: process.env.EXPO_PUBLIC_SOLAR_WIND_URL,
  crew: process.env.EXPO_PUBLIC_CREW_URL,
  clouds: process.env.EXPO_PUBLIC_CLOUDS_URL,
  stream: process.env.EXPO_PUBLIC_STREAM_URL,
};

export type SourceName = keyof typeof BUILT_IN;

const schema = z.object({
  /** The user's addresses. An empty one turns the builder's off. */
  addresses: z.record(z.string(), z.string()).default({}),
});

export const useSourcesStore = createPersistedStore({
  name: 'sources',
  title: 'Your data sources',
  version: 1,
  schema,
});

/** Empty when the source has no address. */
export const addressOf = (
  name: SourceName,
  { addresses } = useSourcesStore.getState(),
): string => addresses[name] ?? BUILT_IN[name] ?? '';
