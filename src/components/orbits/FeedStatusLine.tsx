import { router } from 'expo-router';
import { Pressable } from 'react-native';

import type { Feed } from '@/actions/feed';
import { MINUTE_MS } from '@/astro/constants';
import { formatAgo } from '@/helpers/times';
import type { FeedState } from '@/hooks/useFeedStates';
import { useFeedStates } from '@/hooks/useFeedStates';
import { useNow } from '@/hooks/useNow';

import { Icon } from '../Icon';
import { Txt } from '../Txt';

/** The age of a feed's data, and why it is not newer. */
export const describeFeed = (
  { status, isLoading, cachedAtMs }: FeedState,
  nowMs: number,
): string => {
  if (isLoading) return 'Updating…';
  const age =
    cachedAtMs === undefined
      ? 'Not downloaded yet'
      : `Updated ${formatAgo(nowMs - cachedAtMs)}`;
  return status?.error ? `${age}. ${status.error}` : age;
};

interface FeedStatusLineProps {
  feed: Feed;
}

/** Says where a screen's data stands, and leads to Data sources. */
export const FeedStatusLine = ({ feed }: FeedStatusLineProps) => {
  const nowMs = useNow(MINUTE_MS);
  const state = useFeedStates([feed])[0]!;
  const tone = !state.hasAddress || state.status?.error ? 'warning' : 'muted';
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/data-sources')}
      className="min-h-11 flex-row items-center gap-1 active:opacity-60"
    >
      <Txt variant="label" tone={tone} className="shrink">
        {state.hasAddress
          ? describeFeed(state, nowMs)
          : 'Sample data. Connect a source'}
      </Txt>
      <Icon name="chevron-right" size={18} color={tone} />
    </Pressable>
  );
};
