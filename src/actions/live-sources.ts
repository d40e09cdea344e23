import { crewFeed, streamFeed } from './iss-live';
import { launchFeed } from './launches';
import type { Source } from './source';
import { kpFeed, windFeed } from './space-weather';

export const LIVE_SOURCES: Source[] = [
  {
    name: 'launches',
    title: 'Launches',
    hint: 'Upcoming launches as Launch Library 2 JSON. Its normal mode includes pads and missions.',
    feeds: () => [launchFeed],
  },
  {
    name: 'kp',
    title: 'Kp index',
    hint: 'Planetary K index as SWPC JSON. The forecast file fills both the gauge and the chart.',
    feeds: () => [kpFeed],
  },
  {
    name: 'solarWind',
    title: 'Solar wind',
    hint: 'Real-time solar wind as SWPC JSON. Fetched only while Space Weather is open.',
    feeds: () => [windFeed],
    onDemand: true,
  },
  {
    name: 'crew',
    title: 'Crews',
    hint: 'JSON that lists the people in space, each with a name and a craft.',
    feeds: () => [crewFeed],
  },
  {
    name: 'stream',
    title: 'ISS video',
    hint: 'An HLS playlist (.m3u8) plays in the app. Any other address opens in the browser.',
    feeds: () => [streamFeed],
    onDemand: true,
  },
];
