import { countdownDigits, cueAt } from './countdown-text';
import { timeFormat } from './times';

test.each([
  [2 * 86_400_000 + 3 * 3_600_000, '2 d 3 h'],
  [3_849_000, '1:04:09'],
  [3_599_500, '1:00:00'],
  [248_001, '4:09'],
  [9250, '9.3'],
  [1, '0.1'],
  [0, '0.0'],
  [-1290, '+1.2'],
  [-61_900, '+1:01'],
])('%d ms before reads %s', (leftMs, digits) => {
  expect(countdownDigits(leftMs)).toBe(digits);
});

test('the cue follows the recording and the crossing', () => {
  const time = '2026-08-18T12:00:00Z';
  const shot = {
    time,
    ms: Date.parse(time),
    durationS: 1,
    uncertainty: { timeS: 0.5 },
  };
  expect(
    [-60, -5, 0.2, 5, 60].map(
      (s) => cueAt(shot, shot.ms + 1000 * s, timeFormat('UTC')).text,
    ),
  ).toEqual([
    'Start recording at 11:59:49',
    'Record now',
    'Crossing',
    'Keep recording until 12:00:11',
    'It has passed. You can stop',
  ]);
});
