import { HOUR_MS } from '@/astro/constants';
import type { Launch } from '@/formats/launches';
import { readLaunches } from '@/formats/launches';
import { formatCount } from '@/helpers/figures';
import { sampleLaunches } from '@/services/samples.service';
import {
  useFollowedLaunchesStore,
  useLaunchesStore,
} from '@/stores/launches.store';

import type { RefreshReason } from './feed';
import { refreshFeed } from './feed';
import type { LiveData } from './live-feed';
import { liveData, liveFeed } from './live-feed';

/** One page an hour: Launch Library allows an address 15 requests in that time. */
export const launchFeed = liveFeed<Launch[]>({
  key: 'launches',
  maxAgeMs: HOUR_MS,
  maxBytes: 10e6,
  store: (text) => {
    const { launches, skipped } = readLaunches(text);
    useLaunchesStore.setState({ launches });
    const count = formatCount(launches.length, 'launch', 'launches');
    return skipped ? `${count}; ${skipped} could not be read.` : `${count}.`;
  },
  cached: () => useLaunchesStore.getState().launches,
  subscribe: useLaunchesStore.subscribe,
  sample: sampleLaunches,
});

export const getLaunches = async (
  reason?: RefreshReason,
): Promise<LiveData<Launch[]>> => {
  await refreshFeed(launchFeed, reason);
  return liveData(launchFeed);
};

export const setLaunchFollowed = (id: string, isFollowed: boolean): void =>
  useFollowedLaunchesStore.setState(({ ids }) => ({
    ids: [...ids.filter((each) => each !== id), ...(isFollowed ? [id] : [])],
  }));
