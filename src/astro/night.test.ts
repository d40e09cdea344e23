import { cases } from '@test/fixtures/reference/nights.json';

import { describeNight } from '.';

const EVENTS = [
  'sunset',
  'sunrise',
  'civilDusk',
  'civilDawn',
  'astroDusk',
  'astroDawn',
  'moonrise',
  'moonset',
];

test.each(cases)('night $id matches Skyfield', (expected) => {
  const night = describeNight(expected);
  for (const event of EVENTS) {
    if (expected[event] === null) expect(night[event]).toBeNull();
    else
      expect(
        Math.abs(Date.parse(night[event]) - Date.parse(expected[event])),
      ).toBeLessThan(30_000);
  }
  expect(night.moonIllumination).toBeCloseTo(expected.moonIllumination, 3);
  expect(night.moonUpAtStart).toBe(expected.moonUpAtStart);
  expect(night.sunElDegAtStart).toBeCloseTo(expected.sunElDegAtStart, 2);
  expect(night.sunElDegAtMidnight).toBeCloseTo(expected.sunElDegAtMidnight, 2);
});
