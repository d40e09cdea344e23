import { createTurntable } from './turntable';

const RESTING = { yawDeg: 20, pitchDeg: 30 };

test('a model swings in to its resting pose and stops asking for frames', () => {
  const turntable = createTurntable(RESTING, true);
  let frames = 0;
  while (turntable.advance(16)) frames++;
  expect(frames).toBeGreaterThan(30);
  expect(frames).toBeLessThan(200);
  expect(Math.abs(turntable.pose.yawDeg - 20)).toBeLessThan(1.5);
});

test('with reduced motion it moves only under the finger', () => {
  const turntable = createTurntable(RESTING, false);
  expect(turntable.advance(16)).toBe(false);
  turntable.drag(100, 1000);
  turntable.release(2000);
  expect(turntable.advance(16)).toBe(false);
  expect(turntable.pose).toEqual({ yawDeg: expect.closeTo(75), pitchDeg: 90 });
});
