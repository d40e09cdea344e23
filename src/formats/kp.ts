// The planetary K index in SWPC's present and earlier layouts, or as the app's own record.
import { z } from 'zod';

import {
  distinctBy,
  earliestFirst,
  ifUsable,
  numberBetween,
  readJson,
  readRows,
  utcTime,
} from './feed-json';

const MAX_FORECAST_ROWS = 240;

const kpValue = numberBetween(0, 9);

/** `time` is the start of the three hours that the value covers. */
const readingSchema = z.object({ time: utcTime, kp: kpValue });

export type KpReading = z.infer<typeof readingSchema>;

export const kpReportSchema = z.object({
  /** The newest value that was measured, not forecast. */
  measured: readingSchema.nullable(),
  /** Earliest first. */
  forecast: z.array(readingSchema),
});

export type KpReport = z.infer<typeof kpReportSchema>;

const swpcRow = z
  .looseObject({ observed: ifUsable(z.string()) })
  .transform((row): unknown => ({
    time: row.time_tag,
    kp: row.estimated_kp ?? row.Kp ?? row.kp,
    // "Estimated" rows run into the future, so they are forecasts too.
    isMeasured: (row.observed ?? 'observed').toLowerCase() === 'observed',
  }))
  .pipe(readingSchema.extend({ isMeasured: z.boolean() }));

const ownRecord = z.object({
  kpNow: kpValue,
  kpForecast: z.array(readingSchema).default([]),
  fetchedAt: utcTime.optional(),
});

const inOrder = (readings: KpReading[]): KpReading[] =>
  distinctBy(readings, ({ time }) => time)
    .map(({ time, kp }) => ({ time, kp }))
    .sort((a, b) => earliestFirst(a.time, b.time));

const report = (measured: KpReading[], forecast: KpReading[]): KpReport => ({
  measured: inOrder(measured).at(-1) ?? null,
  forecast: inOrder(forecast).slice(0, MAX_FORECAST_ROWS),
});

/** `receivedAt` dates a record that has no time of its own. Throws a sentence if the text holds no Kp. */
export const readKp = (text: string, receivedAt: string): KpReport => {
  const json = readJson(text);
  const own = ownRecord.safeParse(json).data;
  if (own)
    return report(
      [{ time: own.fetchedAt ?? receivedAt, kp: own.kpNow }],
      own.kpForecast,
    );
  const { rows } = readRows(json, { what: 'Kp values', row: swpcRow });
  return report(
    rows.filter(({ isMeasured }) => isMeasured),
    rows.filter(({ isMeasured }) => !isMeasured),
  );
};
