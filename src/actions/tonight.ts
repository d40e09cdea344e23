import type { Night } from '@/astro/night-window';
import type { Span } from '@/astro/time';
import { now } from '@/services/clock.service';

export const restOfNight = ({ startMs, endMs }: Night): Span => ({
  startMs: Math.min(Math.max(startMs, now()), endMs),
  endMs,
});
