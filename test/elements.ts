import fc from 'fast-check';

import type { Observer, OrbitElement } from '@/astro';

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);

export const EPOCH = '2026-06-24T00:00:00.000Z';

export const anyObserver: fc.Arbitrary<Observer> = fc.record({
  lat: between(-90, 90),
  lon: between(-180, 180),
  elevationM: between(0, 4000),
});

/** Low, medium, elliptical and geosynchronous orbits, at any angle. */
export const anyElement: fc.Arbitrary<OrbitElement> = fc
  .tuple(
    fc.oneof(
      fc.record({
        meanMotion: between(12, 15.6),
        eccentricity: between(0, 0.01),
      }),
      fc.record({
        meanMotion: between(1.7, 9),
        eccentricity: between(0, 0.25),
      }),
      fc.record({
        meanMotion: between(1, 2.2),
        eccentricity: between(0.5, 0.72),
      }),
      fc.record({
        meanMotion: between(0.98, 1.02),
        eccentricity: between(0, 0.1),
      }),
    ),
    fc.record({
      inclination: between(0, 150),
      raan: between(0, 360),
      argPericenter: between(0, 360),
      meanAnomaly: between(0, 360),
    }),
  )
  .map(([size, angles]) => ({
    noradId: 1,
    name: 'TEST',
    epoch: EPOCH,
    bstar: 0.0001,
    ...size,
    ...angles,
  }));
