import { z } from 'zod';

import { kpReportSchema } from '@/formats/kp';
import { windReadingSchema } from '@/formats/solar-wind';

import { createPersistedStore } from './persisted';

export const useSpaceWeatherStore = createPersistedStore({
  name: 'space-weather',
  title: 'Space weather',
  version: 1,
  isCache: true,
  schema: z.object({
    kp: kpReportSchema.nullable().default(null),
    wind: z.array(windReadingSchema).nullable().default(null),
  }),
});

export const useAuroraAlertStore = createPersistedStore({
  name: 'aurora-alert',
  title: 'The time of the last aurora alert',
  version: 1,
  schema: z.object({ alertedAtMs: z.number().nullable().default(null) }),
});
