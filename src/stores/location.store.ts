import { z } from 'zod';

import { deviceStorage } from '@/services/device-storage.service';

import { createPersistedStore } from './persisted';

export const observerSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  elevationM: z.number(),
});

const locationSchema = observerSchema.extend({
  source: z.enum(['gps', 'manual']),
  updatedAt: z.string(),
});

export type ObserverLocation = z.infer<typeof locationSchema>;

export const useLocationStore = createPersistedStore({
  name: 'location',
  title: 'Your location',
  version: 1,
  schema: z.object({ location: locationSchema.nullable().default(null) }),
  storage: deviceStorage,
});
