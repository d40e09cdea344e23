import { Camera } from 'expo-camera';
import { DeviceMotion } from 'expo-sensors';

import { findArObstacle } from './ar-access';

jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('expo-sensors', () => ({ DeviceMotion: {} }));

const device = (camera: boolean, motion: boolean, present = true) => {
  const asked: string[] = [];
  const ask = (name: string, granted: boolean) => async () => {
    asked.push(name);
    return { granted };
  };
  Object.assign(Camera, {
    requestCameraPermissionsAsync: ask('camera', camera),
    getCameraPermissionsAsync: async () => ({ granted: camera }),
  });
  Object.assign(DeviceMotion, {
    isAvailableAsync: async () => present,
    requestPermissionsAsync: ask('motion', motion),
    getPermissionsAsync: async () => ({ granted: motion }),
  });
  return asked;
};

test.each([
  [null, true, true, true, ['camera', 'motion']],
  ['camera', false, true, true, ['camera']],
  ['motionRefused', true, false, true, ['camera', 'motion']],
  ['motionAbsent', true, true, false, []],
])(
  'the obstacle is %s, with no needless question',
  async (obstacle, camera, motion, present, questions) => {
    const asked = device(camera, motion, present);
    expect(await findArObstacle(true, true)).toBe(obstacle);
    expect(await findArObstacle(true, false)).toBe(obstacle);
    expect(asked).toEqual(questions);
  },
);

test('red mode does without the camera', async () => {
  const asked = device(false, true);
  expect(await findArObstacle(false, true)).toBeNull();
  expect(asked).toEqual(['motion']);
});
