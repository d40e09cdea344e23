import fc from 'fast-check';

import {
  MAX_MAP_LAT,
  parallelKm,
  toLatLon,
  toMapLine,
  toMapPoint,
} from './mercator';
import { wrap180 } from './scalar';

const between = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true });

test('a place comes back from any repeat of the map', () => {
  fc.assert(
    fc.property(
      between(-85, 85),
      between(-180, 180),
      fc.integer({ min: -3, max: 3 }),
      (lat, lon, repeat) => {
        const { x, y } = toMapPoint({ lat, lon });
        const back = toLatLon({ x: x + repeat, y });
        expect(back.lat).toBeCloseTo(lat, 9);
        expect(wrap180(back.lon - lon)).toBeCloseTo(0, 9);
        expect(Math.abs(back.lon)).toBeLessThanOrEqual(180);
      },
    ),
  );
});

test('the poles lie on the edges of the square', () => {
  expect(toMapPoint({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 9);
  expect(toMapPoint({ lat: -90, lon: 0 }).y).toBeCloseTo(1, 9);
  expect(toLatLon({ x: 0, y: 0 }).lat).toBeCloseTo(MAX_MAP_LAT, 8);
});

test('the scale at 60° is half that of the equator', () => {
  expect(parallelKm(0.5)).toBeCloseTo(40_075, 0);
  expect(parallelKm(toMapPoint({ lat: 60, lon: 0 }).y)).toBeCloseTo(
    20_037.5,
    0,
  );
});

test('a line from 179° to −179° is two degrees long, not the width of the map', () => {
  const line = toMapLine([179, -179, 178].map((lon) => ({ lat: 0, lon })));
  expect(line.map(({ x }) => Math.round(x * 360 - 180))).toEqual([
    179, 181, 178,
  ]);
});
