import centreLines from '../../../test/fixtures/reference/centerlines.json';
import transits from '../../../test/fixtures/reference/transits.json';
import { courseBetween } from '../geodesy';
import { findTransits, nearestCentreLine } from '../index';
import { wrap180 } from '../scalar';
import type { OrbitElement, SkyBody } from '../types';
import { closestApproach } from './approach';
import { groundPath } from './centre-line';

const limitsFor = ({ meanMotion }: OrbitElement) =>
  meanMotion > 10
    ? { timeMs: 20, durationS: 0.05, groundKm: 0.1 }
    : { timeMs: 300, durationS: 0.2, groundKm: 0.6 };

const expectWithin = (actual: number, expected: number, limit: number): void =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(limit);

describe.each(transits.cases)('transits of $id', ({ events, ...query }) => {
  it('match Skyfield one to one', () => {
    const limits = limitsFor(query.element);
    const found = findTransits({ ...query, body: query.body as SkyBody });
    expect(found).toHaveLength(events.length);
    events.forEach((expected, index) => {
      const event = found[index]!;
      expectWithin(
        Date.parse(event.time),
        Date.parse(expected.time),
        limits.timeMs,
      );
      expectWithin(event.separationArcmin, expected.separationArcmin, 20 / 60);
      expectWithin(event.durationS, expected.durationS, limits.durationS);
      expect(event.durationS > 0).toBe(expected.durationS > 0);
      expectWithin(event.discRadiusArcmin, expected.discRadiusArcmin, 0.005);
      expectWithin(event.elDeg, expected.elDeg, 0.005);
      expectWithin(event.satElDeg, expected.satElDeg, 0.01);
      expectWithin(wrap180(event.azDeg - expected.azDeg), 0, 0.1);
      expectWithin(event.rangeKm, expected.rangeKm, 0.5);
    });
  });
});

describe.each(centreLines.cases)('centre line of $id', (reference) => {
  const { element, observer, event, nearest, points } = reference;
  const query = { element, observer, body: reference.body as SkyBody };
  const limits = limitsFor(element);

  it('has its nearest point where Skyfield does', () => {
    const found = nearestCentreLine({ ...query, time: event.time })!;
    expectWithin(found.distanceKm, nearest.distanceKm, limits.groundKm);
    expectWithin(courseBetween(found, nearest).distanceKm, 0, limits.groundKm);
    expectWithin(wrap180(found.bearingDeg - nearest.bearingDeg), 0, 0.2);
    expectWithin(
      Date.parse(found.time),
      Date.parse(nearest.time),
      limits.timeMs,
    );
    expectWithin(found.widthKm / nearest.widthKm, 1, 0.01);
  });

  it('runs through the same points, with the limb on each edge', () => {
    const path = groundPath(
      query,
      points.map(({ time }) => Date.parse(time)),
    );
    expect(path).toHaveLength(points.length);
    path.forEach((point, index) => {
      const expected = points[index]!;
      expectWithin(
        courseBetween(point, expected).distanceKm,
        0,
        limits.groundKm,
      );
      expectWithin(point.widthKm / expected.widthKm, 1, 0.01);
      expectWithin(point.durationS, expected.durationS, limits.durationS);
      expectWithin(point.elDeg, expected.elDeg, 0.01);
    });
    const { left, right, time } = path[3]!;
    for (const edge of [left!, right!]) {
      const there = closestApproach({
        ...query,
        observer: { ...edge, elevationM: 0 },
        time,
      })!;
      expectWithin(there.separationArcmin, there.discRadiusArcmin, 0.02);
    }
    const turnDeg =
      courseBetween(path[3]!, left!).bearingDeg -
      courseBetween(path[3]!, path[4]!).bearingDeg;
    expect(wrap180(turnDeg)).toBeLessThan(0);
  });

  it.each([0, -35, -9, 4, 35])(
    'is found again from a time %i minutes off',
    (minutes) => {
      const time = new Date(
        Date.parse(event.time) + minutes * 60_000,
      ).toISOString();
      const found = closestApproach({ ...query, time })!;
      expectWithin(
        Date.parse(found.time),
        Date.parse(event.time),
        limits.timeMs,
      );
      expectWithin(found.separationArcmin, event.separationArcmin, 20 / 60);
    },
  );
});
