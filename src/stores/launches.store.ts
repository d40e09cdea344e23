import { z } from 'zod';

import { launchSchema } from '@/formats/launches';

import { createPersistedStore } from './persisted';

export const useLaunchesStore = createPersistedStore({
  name: 'launches',
  title: 'The list of launches',
  version: 1,
  isCache: true,
  schema: z.object({
    launches: z.array(launchSchema).nullable().default(null),
  }),
});

/** The launches whose Lock Screen countdown is on. Apart from the cache, so that it outlives it. */
export const useFollowedLaunchesStore = createPersistedStore({
  name: 'followed-launches',
  title: 'The launches you follow',
  version: 1,
  schema: z.object({ ids: z.array(z.string()).default([]) }),
});
