import { cases } from '@test/fixtures/reference/transits.json';

import { describeShot } from '@/astro/disc/shot';
import type { Satellite, SkyBody } from '@/astro/types';

/** Every event of the Skyfield reference, beside the shot worked out for it. */
export const referenceShots = cases.flatMap(
  ({ id, element, observer, body, events }) => {
    const { noradId, name } = element;
    const satellite: Satellite = {
      noradId,
      name,
      category: 'other',
      notable: false,
      element,
    };
    return events.map((event) => ({
      id,
      event,
      shot: describeShot({
        satellite,
        spot: observer,
        body: body as SkyBody,
        time: event.time,
      })!,
    }));
  },
);

/** A central transit of the ISS, with the body well up. */
export const issShot = (body: SkyBody) =>
  referenceShots.find(
    ({ shot }) =>
      shot.noradId === 25544 &&
      shot.body === body &&
      shot.chordShare > 0.7 &&
      shot.elDeg > 30,
  )!.shot;
