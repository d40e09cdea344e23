// Times and durations as the app shows them.

import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/astro/constants';

/** An ISO string, or ms since 1970. */
export type Instant = string | number;

export interface TimeFormat {
  timeZone: string;
  /** In any pattern of date-fns. */
  pattern(at: Instant, pattern: string): string;
  /** 21:04 */
  time(at: Instant): string;
  /** 21:04:37 */
  seconds(at: Instant): string;
  /** Sat 22 Aug */
  day(at: Instant): string;
  /** Sat 22 Aug, 21:04 */
  dayTime(at: Instant): string;
  /** Los Angeles time (UTC−7) */
  zone(at: Instant): string;
}

export const timeFormat = (timeZone: string): TimeFormat => {
  const pattern = (at: Instant, layout: string): string =>
    format(new TZDate(+new Date(at), timeZone), layout);
  return {
    timeZone,
    pattern,
    time: (at) => pattern(at, 'HH:mm'),
    seconds: (at) => pattern(at, 'HH:mm:ss'),
    day: (at) => pattern(at, 'EEE d MMM'),
    dayTime: (at) => pattern(at, 'EEE d MMM, HH:mm'),
    zone: (at) => {
      const offset = pattern(at, 'O')
        .replace(/^GMT(\+0$)?/, 'UTC')
        .replace('-', '−');
      const city = /^(?!Etc\/).*\/(.+)$/
        .exec(timeZone)?.[1]
        ?.replaceAll('_', ' ');
      return city ? `${city} time (${offset})` : offset;
    },
  };
};

const UNITS = [
  [DAY_MS, 'd'],
  [HOUR_MS, 'h'],
  [MINUTE_MS, 'min'],
  [SECOND_MS, 's'],
] as const;

/** The largest units of a duration, rounded down: "3 d 4 h", "12 min 5 s". */
export const formatDuration = (ms: number, unitCount = 2): string => {
  const first = UNITS.findIndex(([size]) => ms >= size);
  if (first < 0) return '0 s';
  return UNITS.map(([size, name], at) => [
    Math.floor((ms % (UNITS[at - 1]?.[0] ?? Infinity)) / size),
    name,
  ])
    .slice(first, first + unitCount)
    .filter(([count]) => count !== 0)
    .flat()
    .join(' ');
};

/** "just now", "5 min ago" */
export const formatAgo = (ms: number): string =>
  ms < MINUTE_MS ? 'just now' : `${formatDuration(ms, 1)} ago`;
