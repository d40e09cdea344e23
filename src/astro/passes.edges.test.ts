import { anyElement, anyObserver, EPOCH } from '@test/elements';
import fc from 'fast-check';

import { findPasses, positionAt } from '.';
import { createSite } from './frames';
import { orbitOf } from './orbit';
import { sightingAt } from './position';
import { findRoot } from './solve';

const element = (
  epoch,
  [
    inclination,
    raan,
    eccentricity,
    argPericenter,
    meanAnomaly,
    meanMotion,
    bstar,
  ],
) => ({
  noradId: 1,
  name: 'TEST',
  epoch,
  inclination,
  raan,
  eccentricity,
  argPericenter,
  meanAnomaly,
  meanMotion,
  bstar,
});
const FALLING = element(
  '2024-09-03T19:45:22.450Z',
  [97.4945, 189.8924, 0.000705, 108.0286, 252.1739, 15.60479551, 0.0016635],
);
const EQUATORIAL = element(
  '2016-01-16T08:17:23.741Z',
  [2.4662, 174.437, 0.0014287, 235.3415, 124.5292, 15.27068958, 0.00013362],
);
const POLAR = element(
  '2019-07-17T21:18:24.330Z',
  [98.7452, 220.1004, 0.0010986, 152.6507, 207.5253, 14.25921617, 0.000043023],
);

const at = (lat, lon) => ({ lat, lon, elevationM: 0 });
const elevationAt = (orbit, site, ms) => sightingAt(orbit, site, ms).elDeg;

test('agrees with a plain scan on random orbits and places', () => {
  fc.assert(
    fc.property(anyElement, anyObserver, (element, observer) => {
      const [orbit, site, startMs] = [
        orbitOf(element),
        createSite(observer),
        Date.parse(EPOCH),
      ];
      const passes = findPasses({ element, observer, start: EPOCH, days: 1 });
      const spans = passes.map(({ rise, peak, set }) =>
        [rise, peak, set].map(({ time }) => Date.parse(time)),
      );
      const scan = Array.from(
        { length: 1441 },
        (_, minute) => startMs + minute * 60_000,
      ).map((ms) => [ms, elevationAt(orbit, site, ms)]);
      // What is up at either end without a pass never sets, or has not risen for weeks.
      const firstDown = scan.findIndex(([, elDeg]) => elDeg < 0);
      const lastDown = scan.findLastIndex(([, elDeg]) => elDeg < 0);
      const isSynchronous = Math.abs(element.meanMotion - 1) < 0.03;
      const wrong = (
        isSynchronous ? scan.slice(firstDown, lastDown) : scan
      ).filter(([ms, elDeg]) => {
        const pass =
          passes[
            spans.findIndex(([riseMs, , setMs]) => ms >= riseMs && ms <= setMs)
          ];
        return pass
          ? elDeg < -0.001 || elDeg > pass.peak.elDeg + 0.02
          : elDeg > 0.001;
      });
      expect(wrong).toEqual([]);
      for (const [riseMs, peakMs, setMs] of spans) {
        expect(riseMs <= peakMs && peakMs <= setMs).toBe(true);
        expect(elevationAt(orbit, site, riseMs)).toBeCloseTo(0, 2);
        expect(elevationAt(orbit, site, setMs)).toBeCloseTo(0, 2);
      }
    }),
    { numRuns: 60 },
  );
});

test('a pass that only just reaches the minimum is whole', () => {
  const query = {
    element: POLAR,
    observer: at(49.5, 11),
    start: '2019-07-21T00:00:00Z',
    days: 1,
  };
  for (const pass of findPasses(query)) {
    expect(
      findPasses({ ...query, minElevationDeg: pass.peak.elDeg - 0.001 }),
    ).toContainEqual(pass);
    expect(
      findPasses({ ...query, minElevationDeg: pass.peak.elDeg + 0.001 }),
    ).not.toContainEqual(pass);
  }
  expect.hasAssertions();
});

test('finds a pass that clears the horizon by a thousandth of a degree', () => {
  const query = (lat) => ({
    element: EQUATORIAL,
    observer: at(lat, 10),
    start: '2016-01-18T00:00:00Z',
    days: 1,
  });
  const { peak } = findPasses(query(20)).reduce((a, b) =>
    a.peak.elDeg > b.peak.elDeg ? a : b,
  );
  const highestDeg = (lat) =>
    Math.max(
      ...Array.from({ length: 400 }, (_, step) =>
        elevationAt(
          orbitOf(EQUATORIAL),
          createSite(at(lat, 10)),
          Date.parse(peak.time) + (step - 200) * 250,
        ),
      ),
    );
  const lat = findRoot((value) => highestDeg(value) - 0.001, 20, 30, 1e-7);
  const grazing = findPasses(query(lat)).find(
    (pass) =>
      Math.abs(Date.parse(pass.peak.time) - Date.parse(peak.time)) < 60_000,
  );
  expect(grazing.peak.elDeg).toBeCloseTo(0.001, 4);
  expect(
    grazing.rise.time < grazing.peak.time &&
      grazing.peak.time < grazing.set.time,
  ).toBe(true);
});

test('a high minimum keeps the one overhead pass', () => {
  const passes = findPasses({
    element: FALLING,
    observer: at(48.7, 34.9),
    start: '2024-09-05T00:00:00Z',
    days: 1,
    minElevationDeg: 70,
  });
  expect(
    passes.map(({ peak }) => [peak.time.slice(11, 19), peak.elDeg.toFixed(1)]),
  ).toEqual([['00:00:49', '90.0']]);
  // Skyfield: 89.997° at 00:00:49.41, and 89.534° on the whole second.
  expect(
    elevationAt(
      orbitOf(FALLING),
      createSite(at(48.7, 34.9)),
      Date.parse('2024-09-05T00:00:49Z'),
    ),
  ).toBeCloseTo(89.534, 1);
});

test('an object that never rises has no passes, and an impossible latitude is refused', () => {
  const query = {
    element: EQUATORIAL,
    start: '2016-01-18T00:00:00Z',
    days: 30,
  };
  expect(findPasses({ ...query, observer: at(60, 10) })).toEqual([]);
  expect(() => findPasses({ ...query, observer: at(209, 10) })).toThrow(
    /Latitude.*209/,
  );
});

test('a decayed object has no position and no passes, however long after', () => {
  const observer = at(48.7, 34.9);
  const gone = Array.from(
    { length: 900 },
    (_, day) =>
      !positionAt({
        element: FALLING,
        time: new Date(Date.UTC(2024, 8, 4 + day)).toISOString(),
      }),
  );
  expect(gone.indexOf(true)).toBeGreaterThan(0);
  expect(gone.slice(gone.indexOf(true) + 3)).not.toContain(false);
  expect(
    findPasses({
      element: FALLING,
      observer,
      start: '2026-01-01T00:00:00Z',
      days: 5,
    }),
  ).toEqual([]);
  expect(
    findPasses({ element: FALLING, observer, start: FALLING.epoch, days: 366 })
      .length,
  ).toBeGreaterThan(100);
});

test.each([0, -1, NaN, 1000])('a window of %d days is refused', (days) => {
  expect(() =>
    findPasses({ element: POLAR, observer: at(0, 0), start: EPOCH, days }),
  ).toThrow(/search window/);
});
