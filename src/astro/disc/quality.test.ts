import type { Conditions } from './quality';
import { daylightAt, rateQuality } from './quality';

const IDEAL: Conditions = {
  sizeArcsec: 50,
  elDeg: 60,
  chordShare: 1,
  litChordShare: null,
  sunlit: true,
  daylight: 'day',
};

test.each<[string, Partial<Conditions>, string | null]>([
  ['a high, central, near transit of the Sun', {}, 'excellent'],
  ['a miss', { chordShare: 0 }, null],
  ['a graze', { chordShare: 0.2 }, 'poor'],
  ['a Sun at 15°', { elDeg: 15 }, 'fair'],
  ['a satellite of 25″', { sizeArcsec: 25 }, 'good'],
  [
    'a silhouette on the full Moon',
    { litChordShare: 1, sunlit: false, daylight: 'night' },
    'excellent',
  ],
  [
    'a silhouette on the dark part',
    { litChordShare: 0, sunlit: false, daylight: 'night' },
    'poor',
  ],
  [
    'a sunlit satellite on the dark part',
    { litChordShare: 0, daylight: 'twilight' },
    'excellent',
  ],
  ['a gibbous Moon by day', { litChordShare: 0.9 }, 'fair'],
  ['a thin Moon by day', { litChordShare: 0.05 }, 'poor'],
])('%s', (_name, conditions, grade) => {
  expect(rateQuality({ ...IDEAL, ...conditions }).grade).toBe(grade);
});

test('day lasts until sunset, and twilight until the Sun is 12° down', () => {
  expect([-0.5, -1, -11, -13].map(daylightAt)).toEqual([
    'day',
    'twilight',
    'twilight',
    'night',
  ]);
});
