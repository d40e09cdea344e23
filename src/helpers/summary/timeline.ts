// What a summary says at each later moment, worked out ahead because the app will be closed by then.
import { KP_LIFE_MS, KP_PERIOD_MS } from '@/astro/aurora';
import { DAY_MS } from '@/astro/constants';
import { toMs } from '@/astro/time';

import { ORBIT_AGE_WARNING, orbitAge } from '../orbit-age';
import { timeFormat } from '../times';
import type { Summary, SummaryPass } from './summary';
import { SUMMARY_DAYS } from './summary';

/** Each entry holds until the next, and the last for good. */
export type Timeline<Value> = { fromMs: number; value: Value }[];

/** The ages at which `orbitAge` changes. */
const ORBIT_AGE_DAYS = [7, 30];

export const summaryEndMs = ({ builtAtMs }: Summary): number =>
  builtAtMs + SUMMARY_DAYS * DAY_MS;

const turningPoints = (summary: Summary): number[] => {
  const { sky, kp, launches } = summary;
  return [
    summaryEndMs(summary),
    ...(sky
      ? [
          sky.untilMs,
          ...sky.nights.map(({ overMs }) => overMs),
          ...sky.passes.map(({ endMs }) => endMs),
          ...[sky, ...sky.passes].flatMap(({ epoch }) =>
            ORBIT_AGE_DAYS.map((days) => toMs(epoch) + days * DAY_MS + 1),
          ),
        ]
      : []),
    ...(kp.measured ? [toMs(kp.measured.time) + KP_LIFE_MS + 1] : []),
    ...kp.forecast.flatMap(({ time }) => [
      toMs(time),
      toMs(time) + KP_PERIOD_MS,
    ]),
    ...launches.coming.map(({ netTime }) => toMs(netTime)),
  ];
};

export const timelineOf = <Value>(
  summary: Summary,
  valueAt: (summary: Summary, ms: number) => Value,
): Timeline<Value> => {
  const { builtAtMs } = summary;
  // WidgetKit's side drops an entry whose time is not a whole number.
  const later = [...new Set(turningPoints(summary).map(Math.ceil))]
    .filter((ms) => ms > builtAtMs && ms <= summaryEndMs(summary))
    .sort((a, b) => a - b);
  const timeline: Timeline<Value> = [];
  let lastText = '';
  for (const fromMs of [builtAtMs, ...later]) {
    const value = valueAt(summary, fromMs);
    const text = JSON.stringify(value);
    if (text !== lastText) timeline.push({ fromMs, value });
    lastText = text;
  }
  return timeline;
};

export const NEEDS_LOCATION = 'Open the app to set a location';
export const NEEDS_UPDATE = 'Open the app to update';

/** The passes still to come at a moment, or why there are none. */
export const passesAt = (
  { sky, timeZone }: Summary,
  ms: number,
): { passes: SummaryPass[]; whyNone: string } => {
  if (!sky) return { passes: [], whyNone: NEEDS_LOCATION };
  const passes = sky.passes.filter(({ endMs }) => endMs > ms);
  if (passes.length > 0) return { passes, whyNone: '' };
  return {
    passes,
    whyNone:
      ms < sky.untilMs
        ? `No bright pass before ${timeFormat(timeZone).pattern(sky.untilMs, 'EEEE')}`
        : NEEDS_UPDATE,
  };
};

export const nightOf = (summary: Summary, ms: number) =>
  ms < summaryEndMs(summary)
    ? summary.sky?.nights.find(({ overMs }) => overMs > ms)
    : undefined;

/** Empty while the orbit is fresh. */
export const orbitWarning = (epoch: string | undefined, ms: number): string =>
  (epoch && ORBIT_AGE_WARNING[orbitAge(epoch, ms)]) ?? '';
