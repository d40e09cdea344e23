import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from './persisted';

const statusSchema = z.object({
  /** The address that the rest describes. */
  url: z.string(),
  /** Of the last reply that was taken. */
  fetchedAtMs: z.number().optional(),
  /** The same, but from any address: the age of what the cache holds. */
  cachedAtMs: z.number().optional(),
  /** What that reply held, in words. */
  summary: z.string().optional(),
  /** Why the last attempt failed. */
  error: z.string().optional(),
  failures: z.int().default(0),
  /** No automatic attempt before this. */
  backOffUntilMs: z.number().default(0),
  /** No attempt of any kind before this: the server asked for it. */
  holdUntilMs: z.number().default(0),
  /** Whether the last attempt got any reply. */
  reached: z.boolean().default(true),
});

export type FeedStatus = z.infer<typeof statusSchema>;

export const useFeedsStore = createPersistedStore({
  name: 'feeds',
  title: 'The state of your data sources',
  version: 1,
  isCache: true,
  schema: z.object({
    statuses: z.record(z.string(), statusSchema).default({}),
  }),
});

/** The keys of the feeds being downloaded. */
export const useDownloadsStore = create<{ keys: string[] }>(() => ({
  keys: [],
}));
