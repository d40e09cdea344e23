// Time zones from the little of Intl that Hermes has. @date-fns/tz needs `longOffset`, which it lacks.
import { HOUR_MS, MINUTE_MS } from '@/astro/constants';
import type { Span } from '@/astro/time';

/** Clocks change only on a quarter of an hour. */
const STEP_MS = 15 * MINUTE_MS;
const MAX_REMEMBERED = 5000;

const clocks = new Map<string, Intl.DateTimeFormat | null>();
/** Intl is slow on a phone, where each call goes out to the system. */
const offsets = new Map<string, number>();

const openClock = (timeZone: string): Intl.DateTimeFormat | null => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
};

const clockOf = (timeZone: string): Intl.DateTimeFormat | null => {
  if (!clocks.has(timeZone)) clocks.set(timeZone, openClock(timeZone));
  return clocks.get(timeZone)!;
};

export const isKnownZone = (timeZone: string): boolean =>
  clockOf(timeZone) !== null;

/** How far a known zone's clocks are ahead of UTC. */
export const zoneOffsetMs = (timeZone: string, atMs: number): number => {
  const ms = Math.floor(atMs / STEP_MS) * STEP_MS;
  const key = `${timeZone} ${ms}`;
  if (!offsets.has(key)) {
    if (offsets.size >= MAX_REMEMBERED) offsets.clear();
    const [month, day, year, hour, minute] = clockOf(timeZone)!
      .format(ms)
      .match(/\d+/g)!
      .map(Number);
    // Midnight is written as 24.
    offsets.set(key, Date.UTC(year!, month! - 1, day, hour! % 24, minute) - ms);
  }
  return offsets.get(key)!;
};

/** The moments in a span at which a zone's clocks show a multiple of so many hours. */
export const clockMarks = (
  { startMs, endMs }: Span,
  everyHours: number,
  timeZone: string,
): number[] => {
  const everyMs = everyHours * HOUR_MS;
  const localMs = (ms: number): number => ms + zoneOffsetMs(timeZone, ms);
  const marks: number[] = [];
  for (
    let markMs = Math.ceil(localMs(startMs) / everyMs) * everyMs;
    markMs <= localMs(endMs);
    markMs += everyMs
  ) {
    const roughMs = markMs - zoneOffsetMs(timeZone, markMs);
    marks.push(markMs - zoneOffsetMs(timeZone, roughMs));
  }
  return marks;
};
