import { z } from 'zod';

import { crewMemberSchema } from '@/formats/crew';

import { createPersistedStore } from './persisted';

export const useCrewStore = createPersistedStore({
  name: 'crew',
  title: 'The list of crews',
  version: 1,
  isCache: true,
  schema: z.object({
    crew: z.array(crewMemberSchema).nullable().default(null),
  }),
});
