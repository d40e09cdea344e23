// The one mechanism behind every feed: age, limits, back-off and error text.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/astro/constants';
import { messageOf } from '@/helpers/errors';
import { now } from '@/services/clock.service';
import type { DownloadOptions, Reply } from '@/services/http.service';
import { download } from '@/services/http.service';
import type { FeedStatus } from '@/stores/feeds.store';
import { useDownloadsStore, useFeedsStore } from '@/stores/feeds.store';

export interface Feed extends DownloadOptions {
  key: string;
  /** Tells it from the other feeds of its source. */
  title?: string;
  /** Empty when the feed has no address. */
  url(): string;
  /** How long a reply stays fresh. */
  maxAgeMs: number;
  /** Recognises the provider's "nothing new" reply, and returns how long to leave it alone. */
  unchangedForMs?(reply: Reply): number | null;
  /** Stores what a 200 reply holds and says what that was. Throws, storing nothing, if it is not usable. */
  accept(reply: Reply): string | Promise<string>;
}

const FIRST_BACK_OFF_MS = MINUTE_MS;
/** Short, since a connection that returns while the app is closed announces nothing. */
const LONGEST_UNREACHED_BACK_OFF_MS = 30 * MINUTE_MS;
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

/** When the feed's cache was last filled, from whichever address. */
export const cachedAtMs = (
  feed: Feed,
  { statuses } = useFeedsStore.getState(),
): number | undefined =>
  statuses[feed.key]?.cachedAtMs ?? statuses[feed.key]?.fetchedAtMs;

const attempt = async (feed: Feed, url: string): Promise<FeedStatus> => {
  const before = feedStatus(feed);
  const clean = {
    url,
    fetchedAtMs: before?.fetchedAtMs,
    cachedAtMs: cachedAtMs(feed),
    summary: before?.summary,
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
    const summary = await feed.accept(reply);
    return { ...clean, summary, fetchedAtMs: now(), cachedAtMs: now() };
  } catch (error) {
    // Failures to connect say nothing of how the server will answer, and the reverse.
    const failures =
      before?.reached === (reply !== undefined) ? before.failures : 0;
    const backOffMs = reply
      ? Math.min(REFUSAL_BACK_OFF_MS * 2 ** failures, LONGEST_BACK_OFF_MS)
      : Math.min(
          FIRST_BACK_OFF_MS * 2 ** failures,
          LONGEST_UNREACHED_BACK_OFF_MS,
        );
    return {
      ...clean,
      error: messageOf(error),
      failures: failures + 1,
      backOffUntilMs: now() + backOffMs,
      holdUntilMs: reply ? now() + retryAfterMs(reply) : 0,
      reached: reply !== undefined,
    };
  }
};

/** A wait longer than any we set means that the clock was put back. */
export const isWaiting = (untilMs: number): boolean =>
  now() < untilMs && untilMs - now() <= LONGEST_BACK_OFF_MS;

/** Makes the feeds whose keys start so due again, once what they brought is gone. */
export const expireFeeds = (keyPrefix: string): void =>
  useFeedsStore.setState(({ statuses }) => ({
    statuses: Object.fromEntries(
      Object.entries(statuses).map(([key, status]) => [
        key,
        key.startsWith(keyPrefix)
          ? {
              ...status,
              fetchedAtMs: undefined,
              cachedAtMs: undefined,
              summary: undefined,
            }
          : status,
      ]),
    ),
  }));

/** `user` skips age and back-off; `reconnected` skips the back-off after a failure to connect. */
export type RefreshReason = 'routine' | 'reconnected' | 'user';

const isDue = (feed: Feed, reason: RefreshReason): boolean => {
  const status = feedStatus(feed);
  if (!status) return true;
  if (isWaiting(status.holdUntilMs)) return false;
  if (reason === 'user') return true;
  if (
    isWaiting(status.backOffUntilMs) &&
    (status.reached || reason === 'routine')
  )
    return false;
  if (status.error) return true;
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
        // Only one entry goes: the feed's next address may be loading already.
        useDownloadsStore.setState(({ keys }) => ({
          keys: keys.filter((_, at) => at !== keys.indexOf(feed.key)),
        }));
      }),
    );
  }
  await underWay.get(request);
  return feedStatus(feed);
};
