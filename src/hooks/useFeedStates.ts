import { useShallow } from 'zustand/react/shallow';

import type { Feed } from '@/actions/feed';
import { feedStatus } from '@/actions/feed';
import type { FeedStatus } from '@/stores/feeds.store';
import { useDownloadsStore, useFeedsStore } from '@/stores/feeds.store';
import { useSourcesStore } from '@/stores/sources.store';

export interface FeedState {
  feed: Feed;
  hasAddress: boolean;
  isLoading: boolean;
  status?: FeedStatus;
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
  }));
};
