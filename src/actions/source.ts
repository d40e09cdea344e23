import { readAddress } from '@/formats/address';
import type { SourceName } from '@/stores/sources.store';
import { useSourcesStore } from '@/stores/sources.store';

import type { Feed, RefreshReason } from './feed';
import { feedStatus, isWaiting, refreshFeed } from './feed';

/** One address in Settings → Data sources, and the feeds that it serves. */
export interface Source {
  name: SourceName;
  title: string;
  /** What the address must serve. */
  hint: string;
  feeds(): Feed[];
  /** Fetched by the screen that shows it, not routinely. */
  onDemand?: boolean;
  /** Recognises an address that is answered on the device. */
  isLocalAddress?(address: string): boolean;
}

/** Saves an address, or none for empty text. Returns why the text is refused, if it is. */
export const saveAddress = (
  source: Source,
  text: string,
): string | undefined => {
  const typed = text.trim();
  const address =
    typed === '' || source.isLocalAddress?.(typed) ? typed : readAddress(typed);
  if (address === null)
    return 'Enter a web address that starts with https:// and has no spaces.';
  useSourcesStore.setState(({ addresses }) => ({
    addresses: { ...addresses, [source.name]: address },
  }));
  return undefined;
};

/**
 * Takes the feeds one at a time. After a failure the rest wait for the next refresh, and for as long
 * as the server is out of reach or has asked for a pause.
 */
export const refreshSource = async (
  source: Source,
  reason: RefreshReason = 'routine',
): Promise<void> => {
  for (const feed of source.feeds()) {
    const before = feedStatus(feed);
    const after = await refreshFeed(feed, reason);
    if (
      after?.error &&
      (after !== before || !after.reached || isWaiting(after.holdUntilMs))
    )
      return;
  }
};
