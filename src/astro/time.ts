import { DAY_MS } from './constants';

export const toIso = (ms: number): string =>
  new Date(Math.round(ms)).toISOString();

export const toMs = (iso: string): number => {
  const ms = Date.parse(iso);
  if (Number.isNaN(ms)) throw new RangeError(`"${iso}" is not an ISO time.`);
  return ms;
};

export interface Span {
  startMs: number;
  endMs: number;
}

export const searchSpan = (
  start: string,
  days: number,
  maxDays: number,
): Span => {
  if (!(days > 0 && days <= maxDays)) {
    throw new RangeError(
      `The search window must be more than 0 and at most ${maxDays} days, not ${days}.`,
    );
  }
  const startMs = toMs(start);
  return { startMs, endMs: startMs + days * DAY_MS };
};
