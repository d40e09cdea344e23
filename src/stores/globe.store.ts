import { z } from 'zod';
import { create } from 'zustand';

import { CATEGORIES } from '@/astro/types';
import type { Playback } from '@/helpers/playback';

import { createPersistedStore } from './persisted';

const schema = z.object({
  clouds: z.boolean().default(true),
  rings: z.boolean().default(false),
  orbits: z.boolean().default(true),
  labels: z.boolean().default(true),
  hiddenCategories: z.array(z.enum(CATEGORIES)).default([]),
});

export type GlobeLayer = Exclude<
  keyof z.infer<typeof schema>,
  'hiddenCategories'
>;

export const useGlobeStore = createPersistedStore({
  name: 'globe',
  title: 'Your globe layers',
  version: 1,
  schema,
});

interface GlobeSession {
  selectedId: number | null;
  isFollowing: boolean;
  /** Null while the globe is live. */
  playback: Playback | null;
}

/** Not saved: the app always starts live. */
export const useGlobeSessionStore = create<GlobeSession>(() => ({
  selectedId: null,
  isFollowing: false,
  playback: null,
}));
