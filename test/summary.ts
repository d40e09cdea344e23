// A summary for the evening of LIVE_DAY, from real passes of a shifted orbit.
import { DAY_MS } from '@/astro/constants';
import { eachVisiblePass } from '@/astro/pass-search';
import { toIso } from '@/astro/time';
import type { Satellite } from '@/astro/types';
import { readKp } from '@/formats/kp';
import { readLaunches } from '@/formats/launches';
import type { SummaryInputs } from '@/helpers/summary/summary';
import { buildSummary } from '@/helpers/summary/summary';

import catalog from './fixtures/reference/catalog300.json';
import { kpReply, launchReply, LIVE_DAY } from './live-replies';

export const NOW_MS = Date.parse(LIVE_DAY);
export const HOME = { lat: 51.4779, lon: -0.1372, elevationM: 23 };

export const ISS: Satellite = {
  noradId: 25544,
  name: 'ISS',
  category: 'station',
  notable: true,
  intrinsicMag: -1.8,
  element: { ...catalog[0]!, epoch: toIso(NOW_MS - 4 * DAY_MS), raan: 215 },
};

const span = { startMs: NOW_MS, endMs: NOW_MS + 6 * DAY_MS };

export const PASSES = [
  ...eachVisiblePass({
    satellites: [ISS],
    observer: HOME,
    span,
    limits: { minElevationDeg: 10, maxMagnitude: 3.5 },
  }),
].flatMap(({ items = [] }) => items);

export const summaryWith = (changes: Partial<SummaryInputs> = {}) =>
  buildSummary({
    nowMs: NOW_MS,
    timeZone: 'Europe/London',
    redMode: false,
    observer: HOME,
    passes: PASSES,
    searchedUntilMs: span.endMs,
    byId: new Map([[ISS.noradId, ISS]]),
    cloudCover: null,
    kp: { data: readKp(JSON.stringify(kpReply(6)), LIVE_DAY), isSample: false },
    launches: {
      data: readLaunches(JSON.stringify(launchReply())).launches,
      isSample: false,
    },
    followedIds: ['survey'],
    ...changes,
  });
