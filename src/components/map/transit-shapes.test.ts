import reference from '@test/fixtures/reference/centerlines.json';

import { courseBetween } from '@/astro/geodesy';
import { toMapLine } from '@/astro/mercator';
import { groundPath, nearestCentreLine } from '@/astro/transit/centre-line';
import type { SkyBody } from '@/astro/types';

import { pathTimesMs, transitFocus, transitShapes } from './transit-shapes';

const UNCERTAINTY_KM = 7;

describe.each(reference.cases)('$id', ({ element, observer, body, event }) => {
  const query = { element, observer, body: body as SkyBody, time: event.time };
  const nearest = nearestCentreLine(query)!;
  const shapes = transitShapes(
    groundPath(query, pathTimesMs(nearest)),
    UNCERTAINTY_KM,
  );
  const line = shapes.find(({ pattern }) => pattern === 'arrows')!.points;

  test('the line runs through the nearest point and far to both sides, unbroken', () => {
    const gapsKm = line.map(
      (point) => courseBetween(point, nearest).distanceKm,
    );
    expect(Math.min(...gapsKm)).toBeLessThan(0.01);
    expect(Math.min(gapsKm[0]!, gapsKm.at(-1)!)).toBeGreaterThan(150);
    const xs = toMapLine(line).map(({ x }) => x);
    expect(Math.max(...xs) - Math.min(...xs)).toBeLessThan(0.5);
  });

  test('the edges of the band lie the stated distance to either side', () => {
    const [low, high] = shapes.filter(({ pattern }) => pattern === 'dashes');
    line.forEach((point, at) => {
      const [left, right] = [low!.points[at]!, high!.points[at]!];
      expect(courseBetween(point, left).distanceKm).toBeCloseTo(
        UNCERTAINTY_KM,
        3,
      );
      expect(courseBetween(left, right).distanceKm).toBeCloseTo(
        2 * UNCERTAINTY_KM,
        3,
      );
    });
  });

  test('the map opens on both the observer and the nearest point', () => {
    const { center, spanKm } = transitFocus(observer, nearest, UNCERTAINTY_KM);
    for (const place of [observer, nearest])
      expect(courseBetween(center, place).distanceKm).toBeLessThan(spanKm / 3);
  });
});
