import { z } from 'zod';
import { create } from 'zustand';

import type { Observer } from '@/astro/types';
import { deviceStorage } from '@/services/device-storage.service';

import { observerSchema } from './location.store';
import { createPersistedStore } from './persisted';

/** As many spots as fit the 2 KB that device storage is sure to hold in one value. */
export const MAX_SAVED_TRANSITS = 30;

const savedTransitSchema = z.object({
  /** The link it was saved under. It stays the same when the time moves. */
  id: z.string(),
  name: z.string(),
  body: z.enum(['sun', 'moon']),
  /** To the minute, since a finer time would tell where the user stands. */
  time: z.iso.datetime(),
  /** The orbit that the user last heard about, against which a newer one is compared. */
  element: z.object({
    noradId: z.int(),
    name: z.string(),
    epoch: z.string(),
    meanMotion: z.number(),
    eccentricity: z.number(),
    inclination: z.number(),
    raan: z.number(),
    argPericenter: z.number(),
    meanAnomaly: z.number(),
    bstar: z.number(),
  }),
  /** What new orbits changed, until the user dismisses it. */
  news: z.string().nullable(),
});

export type SavedTransit = z.infer<typeof savedTransitSchema>;

export const useSavedTransitsStore = createPersistedStore({
  name: 'saved-transits',
  title: 'Your saved transits',
  version: 1,
  schema: z.object({ transits: z.array(savedTransitSchema).default([]) }),
});

const { lat, lon, elevationM } = observerSchema.shape;
const spotSchema = z.tuple([lat, lon, elevationM]);

export type PackedSpot = z.infer<typeof spotSchema>;

/** Kept apart from the transits, because coordinates go into no backup. */
export const useTransitSpotsStore = createPersistedStore({
  name: 'transit-spots',
  title: 'The spots of your saved transits',
  version: 1,
  schema: z.object({ spots: z.record(z.string(), spotSchema).default({}) }),
  storage: deviceStorage,
});

/** The spot being tried on the map, by link id. The countdown reads it here, as no link may carry it. */
export const useTrialSpotsStore = create<Record<string, Observer | undefined>>(
  () => ({}),
);
