import { MINUTE_MS } from '@/astro/constants';
import type { KpReport } from '@/formats/kp';
import { readKp } from '@/formats/kp';
import type { WindReading } from '@/formats/solar-wind';
import { readSolarWind } from '@/formats/solar-wind';
import { formatCount } from '@/helpers/figures';
import { formatKp } from '@/helpers/kp';
import { nowIso } from '@/services/clock.service';
import { sampleKp, sampleWind } from '@/services/samples.service';
import { useSpaceWeatherStore } from '@/stores/space-weather.store';

import type { RefreshReason } from './feed';
import { refreshFeed } from './feed';
import type { LiveData } from './live-feed';
import { liveData, liveFeed } from './live-feed';

export const kpFeed = liveFeed<KpReport>({
  key: 'kp',
  maxAgeMs: 15 * MINUTE_MS,
  maxBytes: 2e6,
  store: (text) => {
    const kp = readKp(text, nowIso());
    useSpaceWeatherStore.setState({ kp });
    const measured = kp.measured
      ? `Kp ${formatKp(kp.measured.kp)}`
      : 'No measured Kp';
    return `${measured} and ${formatCount(kp.forecast.length, 'forecast value')}.`;
  },
  cached: () => useSpaceWeatherStore.getState().kp,
  subscribe: useSpaceWeatherStore.subscribe,
  sample: sampleKp,
});

export const windFeed = liveFeed<WindReading[]>({
  key: 'solarWind',
  maxAgeMs: 15 * MINUTE_MS,
  maxBytes: 10e6,
  store: (text) => {
    const wind = readSolarWind(text);
    useSpaceWeatherStore.setState({ wind });
    return `${formatCount(wind.length, 'wind speed')}.`;
  },
  cached: () => useSpaceWeatherStore.getState().wind,
  subscribe: useSpaceWeatherStore.subscribe,
  sample: sampleWind,
});

/** The wind file is about 3 MB, so this is for the screen that charts it. `refreshAurora` fetches Kp alone. */
export const getSpaceWeather = async (
  reason?: RefreshReason,
): Promise<{ kp: LiveData<KpReport>; wind: LiveData<WindReading[]> }> => {
  await Promise.all([
    refreshFeed(kpFeed, reason),
    refreshFeed(windFeed, reason),
  ]);
  return { kp: liveData(kpFeed), wind: liveData(windFeed) };
};
