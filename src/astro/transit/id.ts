import { toIso, toMs } from '../time';
import type { SkyBody } from '../types';
import type { Transit } from './types';

export type TransitKey = Pick<Transit, 'noradId' | 'body' | 'time'>;

/** Names a passage in a link. The time is to the minute, since a finer one would tell where the user stands. */
export const transitId = ({ noradId, body, time }: TransitKey): string =>
  `${noradId}-${body}-${Math.round(toMs(time) / 60_000) * 60}`;

export const parseTransitId = (id: string): TransitKey | null => {
  const parts = /^(\d{1,9})-(sun|moon)-(\d{1,10})$/.exec(id);
  return (
    parts && {
      noradId: Number(parts[1]),
      body: parts[2] as SkyBody,
      time: toIso(Number(parts[3]) * 1000),
    }
  );
};
