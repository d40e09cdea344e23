import { z } from 'zod';

import { createPersistedStore } from './persisted';

/** Starts the key of each group's feed. */
export const ORBIT_FEED_PREFIX = 'orb.';

export const useOrbitGroupsStore = createPersistedStore({
  name: 'orbit-groups',
  title: 'Your choice of orbit groups',
  version: 1,
  schema: z.object({
    /** The groups that the user has turned on or off, by id. The rest keep their default. */
    chosen: z.record(z.string(), z.boolean()).default({}),
  }),
});
