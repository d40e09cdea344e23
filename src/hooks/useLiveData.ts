import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { LiveFeed } from '@/actions/live-feed';
import { MINUTE_MS } from '@/astro/constants';

import { useFeedStates } from './useFeedStates';
import { useIsOnScreen } from './useIsOnScreen';
import { useNow } from './useNow';

/** A feed's cache, or its sample, as it changes. `nowMs` is renewed each minute. */
export const useLiveData = <Data>(feed: LiveFeed<Data>) => {
  const nowMs = useNow(MINUTE_MS);
  const { hasAddress, status } = useFeedStates([feed])[0]!;
  const isSample = !hasAddress;
  const cached = useSyncExternalStore(feed.subscribe, feed.cached);
  const data = useMemo(
    () => (isSample ? feed.sample(nowMs) : cached),
    [feed, isSample, nowMs, cached],
  );
  return { data, isSample, hasFailed: Boolean(status?.error), nowMs };
};

/** Calls one of the `get` actions when the screen shows and each minute after. It downloads only what is due. */
export const useKeepFresh = (get: () => Promise<unknown>): void => {
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen) return undefined;
    void get();
    const timer = setInterval(() => void get(), MINUTE_MS);
    return () => clearInterval(timer);
  }, [get, isOnScreen]);
};
