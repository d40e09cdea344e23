import type { Site } from './frames';
import type { Orbit } from './orbit';
import { passPointAt } from './passes';
import { toMs } from './time';
import type { SkyDirection } from './types';
import type { PredictedPass } from './visibility';

const SEGMENTS = 72;

/** A pass's path from rise to set, with a point at each end of the visible part. */
export const passTrack = (
  orbit: Orbit,
  site: Site,
  { rise, peak, set, visiblePart }: PredictedPass,
): (SkyDirection & { visible: boolean })[] => {
  const riseMs = toMs(rise.time);
  const stepMs = (toMs(set.time) - riseMs) / SEGMENTS;
  const seenMs = visiblePart
    ? [toMs(visiblePart.start.time), toMs(visiblePart.end.time)]
    : [];
  const [fromMs = Infinity, untilMs = -Infinity] = seenMs;
  return Array.from({ length: SEGMENTS + 1 }, (_, at) => riseMs + at * stepMs)
    .concat(toMs(peak.time), seenMs)
    .sort((a, b) => a - b)
    .map((ms) => ({
      ...passPointAt(orbit, site, ms),
      visible: ms >= fromMs && ms <= untilMs,
    }));
};
