// Solar-wind speed from SWPC's real-time, summary and retired plasma files.
import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from '@/astro/constants';

import {
  earliestFirst,
  numberBetween,
  readJson,
  readRows,
  utcTime,
} from './feed-json';

const STEP_MS = 5 * MINUTE_MS;

export const windReadingSchema = z.object({
  time: utcTime,
  // Outside this lie the fill values, such as −9999 and 0.
  speedKmS: numberBetween(100, 5000),
});

export type WindReading = z.infer<typeof windReadingSchema>;

const swpcRow = z
  .object({
    time_tag: z.unknown(),
    active: z.unknown().optional(),
    proton_speed: z.unknown().optional(),
    speed: z.unknown().optional(),
  })
  .transform((row): unknown => ({
    time: row.time_tag,
    speedKmS: row.proton_speed ?? row.speed,
    isActive: row.active !== false,
  }))
  .pipe(windReadingSchema.extend({ isActive: z.boolean() }));

/**
 * The last day, earliest first, with the newest reading of each five minutes. Several spacecraft
 * report; the others stand in only while the active one is silent. Throws a sentence if there is none.
 */
export const readSolarWind = (text: string): WindReading[] => {
  const { rows } = readRows(readJson(text), {
    what: 'solar-wind speeds',
    row: swpcRow,
  });
  rows.sort((a, b) => earliestFirst(a.time, b.time));
  const startMs = Date.parse(rows.at(-1)!.time) - DAY_MS;
  const steps = new Map<number, (typeof rows)[number]>();
  let activeAtMs = -Infinity;
  for (const row of rows) {
    const atMs = Date.parse(row.time);
    if (row.isActive) activeAtMs = atMs;
    if (atMs > startMs && (row.isActive || atMs - activeAtMs > STEP_MS))
      steps.set(Math.floor(atMs / STEP_MS), row);
  }
  return [...steps.values()].map(({ time, speedKmS }) => ({ time, speedKmS }));
};
