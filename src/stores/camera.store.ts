import { z } from 'zod';

import type { Camera } from '@/astro/disc/camera';

import { createPersistedStore } from './persisted';

export const CAMERA_SETTINGS = {
  focalLengthMm: { min: 10, max: 50_000, initial: 1000 },
  pixelUm: { min: 0.5, max: 30, initial: 3.76 },
  framesPerS: { min: 1, max: 10_000, initial: 60 },
};

const setting = (key: keyof Camera): z.ZodDefault<z.ZodNumber> => {
  const { min, max, initial } = CAMERA_SETTINGS[key];
  return z.number().min(min).max(max).default(initial);
};

export const useCameraStore = createPersistedStore({
  name: 'camera',
  title: 'Your camera',
  version: 1,
  schema: z.object({
    focalLengthMm: setting('focalLengthMm'),
    pixelUm: setting('pixelUm'),
    framesPerS: setting('framesPerS'),
    discUp: z.enum(['zenith', 'north']).default('zenith'),
  }),
});
