// The one mechanism behind every feed: age, limits, back-off and error text.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/astro/constants';
import { messageOf } from '@/helpers/errors';
import { now } from '@/services/clock.service';
import type { Reply } from '@/services/http.service';
import { download } from '@/services/http.service';
import type { FeedStatus } from '@/stores/feeds.store';
import { useDownloadsStore, useFeedsStore } from '@/stores/feeds.store';

export interface Feed {
  key: string;
  /** Empty when the feed has no address. */
  url(): string;
  /** How long a reply stays fresh. */
  maxAgeMs: number;
  maxBytes: number;
  /** Recognises the provider's "nothing new" reply, and returns how long to leave it alone. */
  unchangedForMs?(reply: Reply): number | null;
  /** Stores what a 200 reply holds and says what that was. Throws, storing nothing, if it is not usable. */
  accept(reply: Reply): string | Promise<string>;
}

const FIRST_BACK_OFF_MS = MINUTE_MS;
const REFUSAL_BACK_OFF_MS = HOUR_MS;
const LONGEST_BACK_OFF_MS = 12 * HOUR_MS;

const REFUSALS: Record<number, string> = {
  401: 'The server wants a login',
  403: 'The server refused the request',
  404: 'There is nothing at this address',
  429: 'The server has had too many requests',
};

const retryAfterMs = (reply: Reply): number => {
  const header = reply.header('retry-after') ?? '';
  const waitMs =
    Number(header) * SECOND_MS ||
    Date.parse(header) - now() ||
    (reply.status === 429 ? HOUR_MS : 0);
  return Math.min(waitMs, LONGEST_BACK_OFF_MS);
};

/** What is known of a feed's present address. */
export const feedStatus = (
  feed: Feed,
  { statuses } = useFeedsStore.getState(),
): FeedStatus | undefined => {
  const status = statuses[feed.key];
  return status?.url === feed.url() ? status : undefined;
};

const attempt = async (feed: Feed, url: string): Promise<FeedStatus> => {
  const { fetchedAtMs, summary, failures = 0 } = feedStatus(feed) ?? {};
  const clean = {
    url,
    fetchedAtMs,
    summary,
    failures: 0,
    backOffUntilMs: 0,
    holdUntilMs: 0,
    reached: true,
  };
  let reply: Reply | undefined;
  try {
    reply = await download(url, feed);
    if (url !== feed.url()) return clean;
    const unchangedForMs = feed.unchangedForMs?.(reply);
    if (unchangedForMs)
      return {
        ...clean,
        summary: 'Nothing new since the last download.',
        holdUntilMs: now() + unchangedForMs,
      };
    if (reply.status !== 200)
      throw new Error(
        `${REFUSALS[reply.status] ?? 'The server failed'} (status ${reply.status}).`,
      );
    if (reply.body.length === 0) throw new Error('The reply was empty.');
    return { ...clean, summary: await feed.accept(reply), fetchedAtMs: now() };
  } catch (error) {
    const backOffMs =
      (reply ? REFUSAL_BACK_OFF_MS : FIRST_BACK_OFF_MS) * 2 ** failures;
    return {
      ...clean,
      error: messageOf(error),
      failures: failures + 1,
      backOffUntilMs: now() + Math.min(backOffMs, LONGEST_BACK_OFF_MS),
      holdUntilMs: reply ? now() + retryAfterMs(reply) : 0,
      reached: reply !== undefined,
    };
  }
};

/** `user` skips age and back-off; `reconnected` skips the back-off after a failure to connect. */
export type RefreshReason = 'routine' | 'reconnected' | 'user';

const isDue = (feed: Feed, reason: RefreshReason): boolean => {
  const status = feedStatus(feed);
  if (!status) return true;
  // A wait longer than any we set means that the clock was put back.
  const isWaiting = (untilMs: number): boolean =>
    now() < untilMs && untilMs - now() <= LONGEST_BACK_OFF_MS;
  if (isWaiting(status.holdUntilMs)) return false;
  if (reason === 'user') return true;
  if (
    isWaiting(status.backOffUntilMs) &&
    (status.reached || reason === 'routine')
  )
    return false;
  return Math.abs(now() - (status.fetchedAtMs ?? -Infinity)) >= feed.maxAgeMs;
};

const underWay = new Map<string, Promise<void>>();

/** Downloads a feed if it is due. Never throws: a failure keeps the cache and shows in the status. */
export const refreshFeed = async (
  feed: Feed,
  reason: RefreshReason = 'routine',
): Promise<FeedStatus | undefined> => {
  const url = feed.url();
  const request = `${feed.key} ${url}`;
  if (url && !underWay.has(request) && isDue(feed, reason)) {
    useDownloadsStore.setState(({ keys }) => ({ keys: [...keys, feed.key] }));
    underWay.set(
      request,
      attempt(feed, url).then((status) => {
        underWay.delete(request);
        if (url === feed.url())
          useFeedsStore.setState(({ statuses }) => ({
            statuses: { ...statuses, [feed.key]: status },
          }));
        useDownloadsStore.setState(({ keys }) => ({
          keys: keys.filter((key) => key !== feed.key),
        }));
      }),
    );
  }
  await underWay.get(request);
  return feedStatus(feed);
};
