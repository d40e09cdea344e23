import type { TransitEvent } from './types';

export const MAX_LISTED_EVENTS = 50;

/** Best first: across the disc from here, across it from somewhere in reach, or past it. */
const KINDS = ['transit', 'travel', 'close'] as const;

export type EventKind = (typeof KINDS)[number];

export const kindOf = ({ durationS, travel }: TransitEvent): EventKind =>
  durationS > 0 ? 'transit' : travel ? 'travel' : 'close';

/** As seen from where it is best seen. */
export const timeOf = ({ time, travel }: TransitEvent): string =>
  travel?.time ?? time;

const bySoonest = (a: TransitEvent, b: TransitEvent): number =>
  timeOf(a) < timeOf(b) ? -1 : 1;

/** At most 50 events, soonest first. A lesser kind never takes the place of a better one. */
export const shortlist = (events: TransitEvent[]): TransitEvent[] =>
  KINDS.flatMap((kind) =>
    events.filter((event) => kindOf(event) === kind).sort(bySoonest),
  )
    .slice(0, MAX_LISTED_EVENTS)
    .sort(bySoonest);
