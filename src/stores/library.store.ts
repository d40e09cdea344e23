import { z } from 'zod';

import { createPersistedStore } from './persisted';

const collectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  noradIds: z.array(z.int()),
  order: z.int(),
  updatedAt: z.string(),
});

export type Collection = z.infer<typeof collectionSchema>;

export const useLibraryStore = createPersistedStore({
  name: 'library',
  title: 'Your Library',
  version: 1,
  schema: z.object({
    favorites: z
      .array(z.object({ noradId: z.int(), addedAt: z.string() }))
      .default([]),
    collections: z.array(collectionSchema).default([]),
    /** Names by catalogue number, for objects that later leave the catalogue. */
    names: z.record(z.string(), z.string()).default({}),
  }),
});
