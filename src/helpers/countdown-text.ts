import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/astro/constants';
import { recordingSpan } from '@/astro/disc/camera';
import type { Shot } from '@/astro/disc/shot';

import type { TimeFormat } from './times';
import { formatDuration } from './times';

const twoDigits = (count: number): string => String(count).padStart(2, '0');

/** "2 d 3 h", "1:04:09", "4:09", "9.3", and after zero "+1.2" or "+4:09". */
export const countdownDigits = (leftMs: number): string => {
  const sign = leftMs < 0 ? '+' : '';
  // A countdown rounds up and a stopwatch down, so that each shows 0 at the moment itself.
  const whole = (stepMs: number): number =>
    Math.abs(Math.ceil(leftMs / stepMs));
  if (Math.abs(leftMs) >= DAY_MS)
    return sign + formatDuration(Math.abs(leftMs));
  if (Math.abs(leftMs) < MINUTE_MS) return sign + (whole(100) / 10).toFixed(1);
  const seconds = whole(SECOND_MS);
  const minutes = Math.floor(seconds / 60);
  const lead =
    minutes < 60
      ? minutes
      : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${sign}${lead}:${twoDigits(seconds % 60)}`;
};

interface Cue {
  text: string;
  isRecording: boolean;
}

/** What the photographer should be doing at a moment. */
export const cueAt = (
  shot: Pick<Shot, 'time' | 'ms' | 'durationS' | 'uncertainty'>,
  nowMs: number,
  format: TimeFormat,
): Cue => {
  const { startMs, endMs } = recordingSpan(shot);
  if (nowMs < startMs)
    return {
      text: `Start recording at ${format.seconds(startMs)}`,
      isRecording: false,
    };
  if (nowMs > endMs)
    return { text: 'It has passed. You can stop', isRecording: false };
  const pastMiddleS = (nowMs - shot.ms) / SECOND_MS;
  const halfS = shot.durationS / 2;
  const text =
    pastMiddleS < -halfS
      ? 'Record now'
      : pastMiddleS <= halfS
        ? 'Crossing'
        : `Keep recording until ${format.seconds(endMs)}`;
  return { text, isRecording: true };
};
