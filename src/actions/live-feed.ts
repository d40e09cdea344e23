// A feed with a cache of its own and a local version for when it has no address.
import { strFromU8 } from 'fflate';

import { now } from '@/services/clock.service';
import type { SourceName } from '@/stores/sources.store';
import { addressOf } from '@/stores/sources.store';

import type { Feed } from './feed';
import { cachedAtMs, feedStatus } from './feed';

interface LiveFeedParts<Data> extends Pick<Feed, 'maxAgeMs' | 'maxBytes'> {
  key: SourceName;
  /** Stores what the text holds and says what that was. Throws, storing nothing, if it is not usable. */
  store(text: string): string;
  /** Null before the first reply. */
  cached(): Data | null;
  /** Tells of each change to the cache. */
  subscribe(listener: () => void): () => void;
  sample(nowMs: number): Data;
}

export type LiveFeed<Data> = Feed & LiveFeedParts<Data>;

export const liveFeed = <Data>(parts: LiveFeedParts<Data>): LiveFeed<Data> => {
  const feed: LiveFeed<Data> = {
    ...parts,
    url: () => addressOf(parts.key),
    accept: ({ body }) => parts.store(strFromU8(body)),
  };
  // A cache that was dropped is fetched again at once, whatever the feed's status says.
  // Babel would evaluate a getter written beside the spread only once.
  return Object.defineProperty(feed, 'maxAgeMs', {
    get: () => (parts.cached() ? parts.maxAgeMs : 0),
  });
};

export interface LiveData<Data> {
  /** Null until an address has given its first reply. */
  data: Data | null;
  isSample: boolean;
  updatedAtMs?: number;
  /** Why the last download failed. `data` is then the cache. */
  error?: string;
}

/** What a feed holds now, without asking the network. */
export const liveData = <Data>(feed: LiveFeed<Data>): LiveData<Data> => {
  if (!feed.url()) return { data: feed.sample(now()), isSample: true };
  const status = feedStatus(feed);
  return {
    data: feed.cached(),
    isSample: false,
    updatedAtMs: cachedAtMs(feed),
    error: status?.error,
  };
};
