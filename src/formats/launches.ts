// Launch Library 2.2.0 and 2.3.0 in any mode, or a list of the app's own records.
import { z } from 'zod';

import {
  distinctBy,
  earliestFirst,
  ifUsable,
  numberBetween,
  readJson,
  readRows,
  utcTime,
  words,
} from './feed-json';

const MAX_LAUNCHES = 200;
const MAX_DESCRIPTION_LENGTH = 3000;

/** In the order of Launch Library's ids, from 1. */
const STATUSES = [
  ['go', 'go'],
  ['tbd', 'tbd'],
  ['success', 'success'],
  ['failure', 'failure'],
  ['hold', 'hold'],
  ['in flight', 'inFlight'],
  ['partial failure', 'partialFailure'],
  ['tbc', 'tbc'],
  ['deployed', 'deployed'],
] as const;

/** By Launch Library's id, from 0. Morning and afternoon are the pad's, so they count as the day. */
// prettier-ignore
const PRECISIONS = [
  'minute', 'minute', 'hour', 'day', 'day', 'day', 'week', 'month',
  'quarter', 'quarter', 'quarter', 'quarter', 'half', 'half', 'year', 'year', 'decade',
] as const;

export const launchSchema = z.object({
  id: words(),
  name: words(),
  /** "No earlier than". Only its `precision` says how much of it is known. */
  netTime: utcTime,
  precision: z.enum(PRECISIONS).default('minute'),
  windowEnd: ifUsable(utcTime),
  status: z.enum(STATUSES.map(([, status]) => status)),
  provider: words().catch('Unknown provider'),
  padName: words().catch('Unknown pad'),
  siteName: ifUsable(words()),
  padLat: ifUsable(numberBetween(-90, 90)),
  padLon: ifUsable(numberBetween(-180, 180)),
  description: ifUsable(words(MAX_DESCRIPTION_LENGTH)),
});

export type Launch = z.infer<typeof launchSchema>;

/** List mode gives a plain name where the other modes give an object. */
const named = ifUsable(
  z.union([
    z.string(),
    z.object({ name: z.string() }).transform(({ name }) => name),
  ]),
);

const coded = ifUsable(
  z.object({ id: ifUsable(z.int()), abbrev: ifUsable(z.string()) }),
);

const libraryPad = z.looseObject({
  location: ifUsable(z.object({ name: named, celestial_body: named })),
});

const libraryLaunch = z
  .looseObject({
    net: z.string(),
    status: coded,
    net_precision: coded,
    launch_service_provider: named,
    mission: ifUsable(z.looseObject({})),
    pad: ifUsable(
      z.preprocess(
        (pad) => (typeof pad === 'string' ? { name: pad } : pad),
        libraryPad,
      ),
    ),
  })
  .transform(
    ({ status: code, net_precision: precision, pad, ...row }): unknown => {
      const [, status = 'tbd'] =
        STATUSES.find(([abbrev]) => abbrev === code?.abbrev?.toLowerCase()) ??
        STATUSES[(code?.id ?? 0) - 1] ??
        [];
      const isOnEarth = (pad?.location?.celestial_body ?? 'Earth') === 'Earth';
      return {
        id: row.id,
        name: row.name,
        netTime: row.net,
        // An undetermined launch carries a placeholder time.
        precision:
          PRECISIONS[precision?.id ?? -1] ??
          (status === 'tbd' ? 'day' : 'minute'),
        windowEnd: row.window_end,
        status,
        provider: row.launch_service_provider ?? row.lsp_name,
        padName: pad?.name,
        siteName: pad?.location?.name ?? row.location,
        ...(isOnEarth && { padLat: pad?.latitude, padLon: pad?.longitude }),
        description: row.mission?.description,
      };
    },
  )
  .pipe(launchSchema);

/** Earliest first. Throws a sentence if the text holds no launch. */
export const readLaunches = (
  text: string,
): { launches: Launch[]; skipped: number } => {
  const { rows, skipped } = readRows(readJson(text), {
    what: 'launches',
    key: 'results',
    row: z.union([libraryLaunch, launchSchema]),
  });
  return {
    launches: distinctBy(rows, ({ id }) => id)
      .sort((a, b) => earliestFirst(a.netTime, b.netTime))
      .slice(0, MAX_LAUNCHES),
    skipped,
  };
};
