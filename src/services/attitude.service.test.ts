// Each case builds a phone's axes from where it aims, encodes them as that platform's half of
// expo-sensors does, and follows the reading through to a pixel.
import { DeviceMotion } from 'expo-sensors';
import fc from 'fast-check';
import { Dimensions, Platform } from 'react-native';

import { cameraAxes } from '@/astro/attitude';
import { DEG_PER_RAD, RAD_PER_DEG } from '@/astro/constants';
import type { ViewAxes } from '@/astro/sky-projection';
import { toEnu } from '@/astro/sky-projection';
import type { Vector3 } from '@/astro/vector';
import { add, angleBetweenRad, cross, scale } from '@/astro/vector';

import { attitudeSensor } from './attitude.service';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

type Turn = 0 | 90 | -90;

const aimedAt = (azDeg: number, elDeg: number, rollDeg: number): ViewAxes => {
  const forward = toEnu({ azDeg, elDeg });
  const level = toEnu({ azDeg: azDeg + 90, elDeg: 0 });
  const right = add(
    scale(level, Math.cos(rollDeg * RAD_PER_DEG)),
    scale(cross(level, forward), Math.sin(rollDeg * RAD_PER_DEG)),
  );
  return { right, up: cross(right, forward), forward };
};

/** The phone's right edge, top and screen. Turned anticlockwise, its right edge is up. */
const bodyAxes = ({ right, up, forward }: ViewAxes, turn: Turn) =>
  ({
    '0': [right, up, scale(forward, -1)],
    '90': [up, scale(right, -1), scale(forward, -1)],
    '-90': [scale(up, -1), right, scale(forward, -1)],
  })[turn] as [Vector3, Vector3, Vector3];

const READINGS = {
  // SensorManager.getOrientation on a float matrix in east, north, up; two signs are then flipped.
  android: ([x, y, z]: Vector3[], turn: Turn) => ({
    rotation: {
      alpha: -Math.fround(Math.atan2(y!.x, y!.y)),
      beta: -Math.fround(Math.asin(Math.fround(-y!.z))),
      gamma: Math.fround(Math.atan2(-x!.z, z!.z)),
    },
    orientation: turn,
  }),
  // CMAttitude in north, west, up, and UIDevice's orientation, which is 0 when face down.
  ios: (axes: Vector3[], turn: Turn) => {
    const [x, y, z] = axes.map((a) => ({ x: a.y, y: -a.x, z: a.z }));
    return {
      rotation: {
        alpha: Math.atan2(-y!.x, y!.y),
        beta: Math.asin(Math.fround(y!.z)),
        gamma: Math.atan2(-x!.z, z!.z),
      },
      orientation: z!.z < -0.9 ? 0 : -turn,
    };
  },
};

const sense = (readings: object[], turn: Turn, declination: number) => {
  const [width, height] = turn ? [844, 390] : [390, 844];
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
  const seen: ViewAxes[] = [];
  attitudeSensor.watch((attitude) =>
    seen.push(cameraAxes(attitude, declination)),
  );
  const [send] = jest.mocked(DeviceMotion.addListener).mock.lastCall!;
  for (const reading of readings) send(reading as never);
  return seen;
};

const errorDeg = (a: ViewAxes, b: ViewAxes) =>
  Math.max(angleBetweenRad(a.forward, b.forward), angleBetweenRad(a.up, b.up)) *
  DEG_PER_RAD;

describe.each(['android', 'ios'] as const)('on %s', (os) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', os));
  afterEach(() => jest.restoreAllMocks());

  const pointingErrorDeg = (
    azDeg: number,
    elDeg: number,
    rollDeg: number,
    turn: Turn,
    declination: number,
  ) => {
    const readings = [20, elDeg].map((el) =>
      READINGS[os](
        bodyAxes(aimedAt(azDeg - declination, el, rollDeg), turn),
        turn,
      ),
    );
    return errorDeg(
      sense(readings, turn, declination)[1]!,
      aimedAt(azDeg, elDeg, rollDeg),
    );
  };

  test.each<[string, number, number, Turn]>([
    ['upright at the horizon', 250, 0.01, 0],
    ['portrait, half way up', 135, 45, 0],
    ['landscape, top to the left', 10, 30, 90],
    ['landscape, top to the right', 300, 30, -90],
    ['the zenith in portrait', 77, 90, 0],
    ['the zenith in landscape', 77, 90, 90],
    ['past the zenith in landscape', 200, 100, -90],
  ])('points within 0.5°: %s', (_, azDeg, elDeg, turn) => {
    expect(pointingErrorDeg(azDeg, elDeg, 0, turn, 12.5)).toBeLessThan(0.5);
  });

  test('points within 0.5° for any attitude and declination', () => {
    const degrees = (min: number, max: number) =>
      fc.integer({ min, max }).map((deg) => deg + 0.3);
    fc.assert(
      fc.property(
        degrees(0, 359),
        degrees(-60, 90),
        degrees(-40, 40),
        fc.constantFrom<Turn>(0, 90, -90),
        degrees(-30, 30),
        (...pose) => pointingErrorDeg(...pose) < 0.5,
      ),
    );
  });

  test('skips readings that have no rotation', () => {
    const broken = { alpha: 0, beta: NaN, gamma: 0 };
    expect(sense([{ orientation: 0 }, { rotation: broken }], 0, 0)).toEqual([]);
  });
});

test('on iOS a locked portrait screen stays portrait when the phone is turned', () => {
  const truth = aimedAt(40, 20, 85);
  const reading = { ...READINGS.ios(bodyAxes(truth, 0), 0), orientation: -90 };
  expect(errorDeg(sense([reading], 0, 0)[0]!, truth)).toBeLessThan(0.5);
});
