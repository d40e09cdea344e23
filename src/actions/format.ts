import timeZoneAt from '@photostructure/tz-lookup';

import type { LengthFormat } from '@/helpers/figures';
import { lengthFormat } from '@/helpers/figures';
import type { TimeFormat } from '@/helpers/times';
import { timeFormat } from '@/helpers/times';
import { deviceTimeZone } from '@/services/clock.service';
import type { ObserverLocation } from '@/stores/location.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

export type Format = TimeFormat & LengthFormat;

/** The site's zone for a typed location, otherwise the device's. */
export const timeZoneFor = (
  location: Pick<ObserverLocation, 'lat' | 'lon' | 'source'> | null,
  deviceZone = deviceTimeZone(),
): string =>
  location?.source === 'manual'
    ? timeZoneAt(location.lat, location.lon)
    : deviceZone;

/** Times and lengths in the user's zone and units. Components call `useFormat`. */
export const currentFormat = (
  timeZone = timeZoneFor(useLocationStore.getState().location),
  units = useSettingsStore.getState().units,
): Format => ({ ...timeFormat(timeZone), ...lengthFormat(units) });
