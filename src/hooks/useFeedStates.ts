import { useShallow } from 'zustand/react/shallow';

import type { Feed } from '@/actions/feed';
import { cachedAtMs, feedStatus } from '@/actions/feed';
import type { Source } from '@/actions/source';
import type { FeedStatus } from '@/stores/feeds.store';
import { useDownloadsStore, useFeedsStore } from '@/stores/feeds.store';
import { useOrbitGroupsStore } from '@/stores/orbit-groups.store';
import { useSourcesStore } from '@/stores/sources.store';

export interface FeedState {
  feed: Feed;
  hasAddress: boolean;
  isLoading: boolean;
  status?: FeedStatus;
  cachedAtMs?: number;
}

/** Follows some feeds through downloads and changes of address. */
export const useFeedStates = (feeds: Feed[]): FeedState[] => {
  const urls = useSourcesStore(
    useShallow(() => feeds.map((feed) => feed.url())),
  );
  const state = useFeedsStore();
  const loading = useDownloadsStore((downloads) => downloads.keys);
  return feeds.map((feed, at) => ({
    feed,
    hasAddress: Boolean(urls[at]),
    isLoading: loading.includes(feed.key),
    status: feedStatus(feed, state),
    cachedAtMs: cachedAtMs(feed, state),
  }));
};

/** The same for a source, whose feeds depend on its address and on the chosen groups. */
export const useSourceStates = (source: Source): FeedState[] => {
  useSourcesStore((state) => state.addresses[source.name]);
  useOrbitGroupsStore((state) => state.chosen);
  return useFeedStates(source.feeds());
};
