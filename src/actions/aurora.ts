import {
  auroraOutlook,
  geomagneticLatitudeDeg,
  isKpCurrent,
} from '@/astro/aurora';
import type { LatLon } from '@/astro/types';
import type { KpReading, KpReport } from '@/formats/kp';
import { CHANCE_NAMES, describeKp, formatKp } from '@/helpers/kp';

import type { LiveData } from './live-feed';

/** The reading that calls for an alert. Sample, old and forecast values never do. */
export const stormIn = (
  { data, isSample }: LiveData<KpReport>,
  threshold: number,
  nowMs: number,
): KpReading | null => {
  const reading = isSample ? null : data?.measured;
  return reading && reading.kp >= threshold && isKpCurrent(reading.time, nowMs)
    ? reading
    : null;
};

/** The words of the banner and the notification. */
export const describeStorm = (
  kp: number,
  place: LatLon | null,
): { title: string; body: string } => ({
  title: `Aurora alert: Kp ${formatKp(kp)}`,
  body: `${describeKp(kp)}. ${
    place
      ? `${CHANCE_NAMES[auroraOutlook(kp, geomagneticLatitudeDeg(place)).chance]} chance of aurora where you are.`
      : 'Set a location to see your chance.'
  }`,
});

export const watchAurora = (): (() => void) => () => {};
