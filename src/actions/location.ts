import { MINUTE_MS } from '@/astro/constants';
import type { Observer } from '@/astro/types';
import { now, nowIso } from '@/services/clock.service';
import type { Fix } from '@/services/gps.service';
import { getFix } from '@/services/gps.service';
import { useForegroundStore } from '@/stores/foreground.store';
import type { ObserverLocation } from '@/stores/location.store';
import { useLocationStore } from '@/stores/location.store';

const RECHECK_AFTER_MS = 5 * MINUTE_MS;

/** About 100 m. Less is the noise of a fix, and not worth repeating every search for. */
const SAME_PLACE_DEG = 0.001;

const setLocation = (
  { lat, lon, elevationM }: Observer,
  source: ObserverLocation['source'],
): void =>
  useLocationStore.setState({
    location: { lat, lon, elevationM, source, updatedAt: nowIso() },
  });

export const setManualLocation = (observer: Observer): void =>
  setLocation(observer, 'manual');

/** Takes a fix, unless the user sets another location while it is awaited. */
const takeFix = async (
  mayAsk: boolean,
  isWanted: (fix: Observer) => boolean = () => true,
): Promise<Fix> => {
  const before = useLocationStore.getState().location;
  const fix = await getFix(mayAsk);
  const isOvertaken = useLocationStore.getState().location !== before;
  if (typeof fix !== 'string' && !isOvertaken && isWanted(fix))
    setLocation(fix, 'gps');
  return fix;
};

/** Asks for permission if need be. On failure the location stays as it was. */
export const locateByGps = (): Promise<Fix> => takeFix(true);

/** Follows a GPS location at start and on each return to the app, without ever prompting. */
export const watchLocation = (): (() => void) => {
  let checkedAtMs = -Infinity;
  const check = (): void => {
    const { location } = useLocationStore.getState();
    if (location?.source !== 'gps') return;
    if (Math.abs(now() - checkedAtMs) < RECHECK_AFTER_MS) return;
    checkedAtMs = now();
    void takeFix(
      false,
      ({ lat, lon }) =>
        Math.hypot(lat - location.lat, lon - location.lon) > SAME_PLACE_DEG,
    );
  };
  check();
  return useForegroundStore.subscribe(
    ({ isForeground }) => isForeground && check(),
  );
};
