import { z } from 'zod';

import { createPersistedStore } from './persisted';

/** The system's handle for each launch on the Lock Screen, by launch id. */
export const useCountdownsStore = createPersistedStore({
  name: 'countdowns',
  title: 'The Lock Screen countdowns',
  version: 1,
  isCache: true,
  schema: z.object({ handles: z.record(z.string(), z.string()).default({}) }),
});
