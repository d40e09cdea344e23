import { z } from 'zod';

import { createPersistedStore } from './persisted';

const pictureSchema = z.object({
  /** The whole world at 1024×512, from 180° W; white is cloud. */
  jpegBase64: z.string(),
  takenAtMs: z.number(),
  /** The address it came from. */
  url: z.string(),
});

export type CloudPicture = z.infer<typeof pictureSchema>;

const schema = z.object({
  picture: pictureSchema.nullable().default(null),
  /** The user's own figure, from 0 to 1, which lasts for one night. */
  byHand: z
    .object({ cover: z.number().min(0).max(1), untilMs: z.number() })
    .nullable()
    .default(null),
});

export type Clouds = z.infer<typeof schema>;

export const useCloudsStore = createPersistedStore({
  name: 'clouds',
  title: 'The cloud cover',
  version: 1,
  isCache: true,
  schema,
});
