import type { SourceName } from '@/stores/sources.store';

import type { Feed, RefreshReason } from './feed';
import { feedStatus, refreshFeed } from './feed';

/** One address in Settings → Data sources, and the feeds that it serves. */
export interface Source {
  name: SourceName;
  title: string;
  /** What the address must serve. */
  hint: string;
  feeds(): Feed[];
  /** Fetched by the screen that shows it, not routinely. */
  onDemand?: boolean;
}

/** Takes the feeds one at a time. After a failure, the rest wait for the next refresh. */
export const refreshSource = async (
  source: Source,
  reason: RefreshReason = 'routine',
): Promise<void> => {
  for (const feed of source.feeds()) {
    const before = feedStatus(feed);
    const after = await refreshFeed(feed, reason);
    if (after?.error && (after !== before || !after.reached)) return;
  }
};
