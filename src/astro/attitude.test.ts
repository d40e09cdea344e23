import { cameraAxes, declinationDeg, smoothAxes } from './attitude';
import { RAD_PER_DEG } from './constants';
import { fromEnu } from './sky-projection';

const held = (alphaDeg: number, betaDeg: number, declination = 0) =>
  cameraAxes(
    {
      alphaRad: alphaDeg * RAD_PER_DEG,
      betaRad: betaDeg * RAD_PER_DEG,
      gammaRad: 0,
      screenTurnDeg: 0,
    },
    declination,
  );

// Rounded values from charts for 2025.
test.each([
  ['London', 51.5, -0.1, 1],
  ['Seattle', 47.6, -122.3, 15],
  ['Cape Town', -33.9, 18.4, -26],
])('the declination at %s', (_, lat, lon, expected) => {
  const found = declinationDeg({ lat, lon, elevationM: 0 }, Date.UTC(2025, 5));
  expect(Math.abs(found - expected)).toBeLessThan(1);
});

test('aimed at magnetic north where that lies 15° east, the azimuth is 15°', () => {
  expect(fromEnu(held(0, 120, 15).forward)).toEqual({
    azDeg: expect.closeTo(15),
    elDeg: expect.closeTo(30),
  });
});

test('smoothing takes the short way past north, at any frame rate', () => {
  const [from, to] = [held(5, 100), held(-5, 100)];
  const azimuthAfter = (frames: number, stepMs: number) =>
    fromEnu(
      Array.from({ length: frames }).reduce<typeof from>(
        (axes) => smoothAxes(axes, to, stepMs),
        from,
      ).forward,
    ).azDeg;
  expect(azimuthAfter(1, 16)).toBeCloseTo(357, 0);
  expect(azimuthAfter(6, 16)).toBeCloseTo(azimuthAfter(2, 48), 1);
  expect(azimuthAfter(30, 16)).toBeCloseTo(5, 1);
});

test('smoothing passes through the zenith', () => {
  const halfway = smoothAxes(held(0, 175), held(0, 185), 70 * Math.LN2);
  expect(fromEnu(halfway.forward).elDeg).toBeCloseTo(90);
});
