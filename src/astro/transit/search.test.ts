import fc from 'fast-check';

import {
  DAY_MS,
  DEG_PER_RAD,
  EARTH_MU_KM3_S2,
  EARTH_RADIUS_KM,
  SECOND_MS,
  TWO_PI,
} from '../constants';
import { courseBetween, destination } from '../geodesy';
import { findMinimum } from '../solve';
import { toIso, toMs } from '../time';
import type { OrbitElement, SkyBody } from '../types';
import { dot, rotateZ } from '../vector';
import { separationRad } from './approach';
import { groundPath } from './centre-line';
import { ARCMIN_PER_RAD, createScene, discRadiusRad, sightAt } from './scene';
import type { TransitQuery } from './search';
import { findTransits } from './search';

const EPOCH = '2026-08-17T00:00:00.000Z';
const RUNS = Number(process.env.TRANSIT_RUNS ?? 30);

const between = (min: number, max: number) =>
  fc
    .noBias(fc.integer({ min: 0, max: 1e6 }))
    .map((step) => min + ((max - min) * step) / 1e6);

/** Perigee height, then how much higher the apogee is, in km. */
const heights = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(between(300, 900), between(0, 60)) },
  { weight: 1, arbitrary: fc.tuple(between(170, 260), between(0, 60)) },
  { weight: 1, arbitrary: fc.tuple(between(250, 2000), between(0, 5000)) },
  {
    weight: 1,
    arbitrary: fc.tuple(between(250, 2000), between(20_000, 120_000)),
  },
  { weight: 1, arbitrary: fc.tuple(between(8000, 36_000), between(0, 500)) },
);

const elements = fc
  .record({
    heights,
    inclination: between(0, 150),
    raan: between(0, 360),
    argPericenter: between(0, 360),
    meanAnomaly: between(0, 360),
    bstar: between(-1e-4, 5e-4),
    epochDays: between(0, 365),
  })
  .map(
    ({ heights: [perigeeKm, riseKm], epochDays, ...angles }): OrbitElement => {
      const semiMajorKm = EARTH_RADIUS_KM + perigeeKm + riseKm / 2;
      return {
        noradId: 1,
        name: 'Random',
        epoch: toIso(toMs(EPOCH) + epochDays * DAY_MS),
        meanMotion:
          (Math.sqrt(EARTH_MU_KM3_S2 / semiMajorKm ** 3) * 86_400) / TWO_PI,
        eccentricity: riseKm / 2 / semiMajorKm,
        ...angles,
      };
    },
  );

/** Observers stand near some centre line, since a place at random seldom has an event to lose. */
const queries = fc
  .record({
    element: elements,
    body: fc.constantFrom<SkyBody>('sun', 'moon'),
    moment: between(0, 0.999),
    distanceKm: fc.oneof(between(0, 20), between(0, 230)),
    bearingDeg: between(0, 360),
    elevationM: between(-400, 5000),
    travelKm: fc.oneof(fc.constantFrom(0, 200), between(0, 200)),
    minElevationDeg: fc.oneof(fc.constant(0), between(0, 40)),
  })
  .map(
    ({
      moment,
      distanceKm,
      bearingDeg,
      elevationM,
      ...search
    }): Required<TransitQuery> => {
      const startMs = toMs(search.element.epoch);
      const origin = { lat: 0, lon: 0, elevationM };
      const path = groundPath(
        { ...search, observer: origin },
        Array.from(
          { length: 701 },
          (_, step) => startMs + (step * DAY_MS) / 701,
        ),
      );
      const place = destination(
        path[Math.floor(moment * path.length)] ?? origin,
        { distanceKm, bearingDeg },
      );
      return {
        ...search,
        observer: { ...place, elevationM },
        start: toIso(startMs),
        days: 1,
      };
    },
  );

/** Looks at every few seconds of the window, and at every half second of each nearby centre line. */
const bruteForce = (query: Required<TransitQuery>) => {
  const startMs = toMs(query.start);
  const scene = createScene(query, startMs);
  const stepMs = 4 * SECOND_MS;
  const separationAt = (ms: number): number => {
    const sight = sightAt(scene, ms);
    return sight ? separationRad(sight) : NaN;
  };
  const lineKm = (ms: number, rangeKm: number): number => {
    const tickMs = Math.max(500, rangeKm / 4);
    const distanceAt = (at: number): number => {
      const [point] = groundPath(query, [at]);
      return point ? courseBetween(query.observer, point).distanceKm : 1e5;
    };
    const ticks = Array.from(
      { length: 241 },
      (_, tick) => ms + (tick - 120) * tickMs,
    ).map((at) => ({ at, km: distanceAt(at) }));
    const { at, km } = ticks.reduce((best, tick) =>
      tick.km < best.km ? tick : best,
    );
    return Math.min(
      km,
      distanceAt(findMinimum(distanceAt, at - tickMs, at + tickMs, 0.1)),
    );
  };

  const samples = Array.from({ length: DAY_MS / stepMs + 3 }, (_, step) =>
    separationAt(startMs + (step - 1) * stepMs),
  );
  return samples.flatMap((separation, step) => {
    if (!(separation <= samples[step - 1]! && separation < samples[step + 1]!))
      return [];
    const nearMs = startMs + (step - 1) * stepMs;
    const ms = findMinimum(separationAt, nearMs - stepMs, nearMs + stepMs, 0.1);
    const sight = sightAt(scene, ms)!;
    const elDeg =
      Math.asin(dot(rotateZ(scene.site.up, scene.spinRad(ms)), sight.toBody)) *
      DEG_PER_RAD;
    if (
      elDeg <= query.minElevationDeg ||
      ms < startMs ||
      ms >= startMs + DAY_MS
    )
      return [];
    const missRad = separationRad(sight);
    const mayTravel =
      missRad > discRadiusRad(query.body, sight.bodyRangeKm) &&
      missRad * sight.rangeKm < 3 * query.travelKm;
    const km = mayTravel ? lineKm(ms, sight.rangeKm) : Infinity;
    const travelKm = km <= query.travelKm ? km : null;
    const separationArcmin = missRad * ARCMIN_PER_RAD;
    return separationArcmin < 120 || travelKm !== null
      ? [{ ms, separationArcmin, travelKm }]
      : [];
  });
};

it('finds what a brute-force scan finds, for any orbit, place and travel radius', () => {
  const seen = { events: 0, journeys: 0 };
  fc.assert(
    fc.property(queries, (query) => {
      const expected = bruteForce(query);
      const found = findTransits(query);
      expect(found.map(({ travel }) => travel !== null)).toEqual(
        expected.map(({ travelKm }) => travelKm !== null),
      );
      expected.forEach(({ ms, separationArcmin, travelKm }, index) => {
        const event = found[index]!;
        expect(Math.abs(toMs(event.time) - ms)).toBeLessThan(
          query.element.meanMotion > 10 ? 20 : 300,
        );
        expect(event.separationArcmin).toBeCloseTo(separationArcmin, 1);
        expect(event.travel?.distanceKm ?? 0).toBeCloseTo(travelKm ?? 0, 1);
        seen.events++;
        if (travelKm !== null) seen.journeys++;
      });
    }),
    { numRuns: RUNS, endOnFailure: true },
  );
  expect(seen.events).toBeGreaterThan(RUNS / 3);
  expect(seen.journeys).toBeGreaterThan(RUNS / 10);
});

describe('bad input', () => {
  const [query] = fc.sample(queries, 1) as [TransitQuery];

  it.each([
    [{ days: 31 }, /at most 30 days, not 31/],
    [{ days: 0 }, /more than 0/],
    [{ days: NaN }, /not NaN/],
    [{ start: 'soon' }, /"soon" is not an ISO time/],
    [{ travelKm: 201 }, /from 0 to 200 km, not 201/],
    [{ minElevationDeg: -1 }, /at least 0°/],
    [{ body: 'mars' as SkyBody }, /"sun" or "moon", not "mars"/],
    [
      { observer: { lat: 209, lon: 0, elevationM: 0 } },
      /Latitude must be from −90 to 90/,
    ],
  ])('%j gets a sentence', (change, sentence) => {
    expect(() => findTransits({ ...query, ...change })).toThrow(sentence);
  });

  it('a decayed satellite has no events', () => {
    const element = {
      ...query.element,
      meanMotion: 16.4,
      eccentricity: 0.001,
      bstar: 0.01,
    };
    const start = toIso(toMs(element.epoch) + 20 * DAY_MS);
    expect(
      findTransits({ ...query, element, start, days: 30, travelKm: 200 }),
    ).toEqual([]);
  });
});
