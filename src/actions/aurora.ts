import {
  auroraOutlook,
  geomagneticLatitudeDeg,
  isKpCurrent,
} from '@/astro/aurora';
import { HOUR_MS } from '@/astro/constants';
import type { LatLon } from '@/astro/types';
import type { KpReading, KpReport } from '@/formats/kp';
import { CHANCE_NAMES, describeKp, formatKp } from '@/helpers/kp';
import { now } from '@/services/clock.service';
import { useLocationStore } from '@/stores/location.store';
import { useNotificationPermissionStore } from '@/stores/reminders.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useAuroraAlertStore } from '@/stores/space-weather.store';

import { refreshFeed } from './feed';
import type { LiveData } from './live-feed';
import { liveData } from './live-feed';
import { notifyNow } from './notifications';
import { kpFeed } from './space-weather';

const ALERT_GAP_MS = 12 * HOUR_MS;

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

const alertIfDue = async (): Promise<void> => {
  const storm = stormIn(
    liveData(kpFeed),
    useSettingsStore.getState().kpThreshold,
    now(),
  );
  const alertedAtMs = useAuroraAlertStore.getState().alertedAtMs ?? -Infinity;
  // The distance either way, so that a clock that was once far ahead cannot silence alerts.
  if (!storm || Math.abs(now() - alertedAtMs) < ALERT_GAP_MS) return;
  const wasSent = await notifyNow({
    id: 'aurora',
    route: '/space-weather',
    ...describeStorm(storm.kp, useLocationStore.getState().location),
  });
  if (wasSent) useAuroraAlertStore.setState({ alertedAtMs: now() });
};

let lastCheck = Promise.resolve();

/** One at a time, or two could both find the alert due. One that the system refuses is tried at the next check. */
const checkAurora = (): Promise<void> =>
  (lastCheck = lastCheck.then(alertIfDue).catch(() => {}));

/** Fetches Kp if it is due, and alerts if it calls for that. Needs restored stores, but no screen. */
export const refreshAurora = async (): Promise<void> => {
  await refreshFeed(kpFeed);
  await checkAurora();
};

export const watchAurora = (): (() => void) => {
  const check = (): void => void checkAurora();
  const stops = [
    kpFeed.subscribe(check),
    useSettingsStore.subscribe(
      (settings, before) =>
        settings.kpThreshold !== before.kpThreshold && check(),
    ),
    useNotificationPermissionStore.subscribe(
      ({ permission }, before) => permission !== before.permission && check(),
    ),
  ];
  check();
  return () => stops.forEach((stop) => stop());
};
