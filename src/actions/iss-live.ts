import { strFromU8 } from 'fflate';

import { HOUR_MS } from '@/astro/constants';
import type { CrewMember } from '@/formats/crew';
import { readCrew } from '@/formats/crew';
import { formatCount } from '@/helpers/figures';
import { sampleCrew } from '@/services/samples.service';
import { useCrewStore } from '@/stores/crew.store';
import { addressOf, useSourcesStore } from '@/stores/sources.store';

import type { Feed, RefreshReason } from './feed';
import { refreshFeed } from './feed';
import type { LiveData } from './live-feed';
import { liveData, liveFeed } from './live-feed';

export const crewFeed = liveFeed<CrewMember[]>({
  key: 'crew',
  maxAgeMs: 12 * HOUR_MS,
  maxBytes: 5e6,
  store: (text) => {
    const crew = readCrew(text);
    useCrewStore.setState({ crew });
    return `${formatCount(crew.length, 'person', 'people')} in space.`;
  },
  cached: () => useCrewStore.getState().crew,
  subscribe: useCrewStore.subscribe,
  sample: sampleCrew,
});

export const getCrew = async (
  reason?: RefreshReason,
): Promise<LiveData<CrewMember[]>> => {
  await refreshFeed(crewFeed, reason);
  return liveData(crewFeed);
};

/** Null without a web address: there is no sample video, and no other kind of link is opened. */
export const getStreamUrl = (
  sources = useSourcesStore.getState(),
): string | null => {
  const url = addressOf('stream', sources).trim();
  return /^https?:\/\/\S+$/i.test(url) ? url : null;
};

/** An HLS playlist plays in the app; any other address opens in the browser. */
export const isPlaylistUrl = (url: string): boolean =>
  /^[^?#]*\.m3u8($|[?#])/i.test(url);

/** Only tests the address. The player fetches the video for itself. */
export const streamFeed: Feed = {
  key: 'stream',
  url: () => addressOf('stream'),
  maxAgeMs: HOUR_MS,
  maxBytes: 5e6,
  accept: ({ body }) => {
    if (!isPlaylistUrl(streamFeed.url()))
      return 'A page, which opens in the browser.';
    if (!strFromU8(body).trimStart().startsWith('#EXTM3U'))
      throw new Error('The reply is not an HLS playlist.');
    return 'An HLS playlist, which plays in the app.';
  },
};
