import { DAY_MS } from '@/astro/constants';
import { clamp } from '@/astro/scalar';

/** How far playback reaches to either side of its middle. */
export const PLAYBACK_REACH_MS = DAY_MS;

/** A clock that has left the present. */
export interface Playback {
  /** The middle of the span that can be scrubbed. */
  middleMs: number;
  /** What the clock showed at the real time `setAtMs`. */
  shownMs: number;
  setAtMs: number;
  /** 0 is paused. */
  rate: number;
}

/** The moment on show. Playback stops at the ends of its span; without one, it is the present. */
export const shownAt = (playback: Playback | null, nowMs: number): number =>
  playback
    ? clamp(
        playback.shownMs + (nowMs - playback.setAtMs) * playback.rate,
        playback.middleMs - PLAYBACK_REACH_MS,
        playback.middleMs + PLAYBACK_REACH_MS,
      )
    : nowMs;

/** How fast the moment on show is moving. */
export const rateAt = (playback: Playback | null, nowMs: number): number => {
  if (!playback) return 1;
  const endMs = playback.middleMs + PLAYBACK_REACH_MS;
  return shownAt(playback, nowMs) < endMs ? playback.rate : 0;
};

/** Carries on from the moment on show, with a new moment or rate. */
export const changePlayback = (
  playback: Playback | null,
  nowMs: number,
  change: Partial<Playback>,
): Playback => ({
  middleMs: playback?.middleMs ?? nowMs,
  shownMs: shownAt(playback, nowMs),
  setAtMs: nowMs,
  rate: playback?.rate ?? 0,
  ...change,
});
