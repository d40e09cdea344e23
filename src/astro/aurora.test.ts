import fc from 'fast-check';

import { auroraOutlook, geomagneticLatitudeDeg, isKpCurrent } from './aurora';

test('the geomagnetic poles are where IGRF-14 puts them', () => {
  expect(geomagneticLatitudeDeg({ lat: 80.8, lon: -72.8 })).toBeGreaterThan(
    89.9,
  );
  expect(geomagneticLatitudeDeg({ lat: -80.8, lon: 107.2 })).toBeLessThan(
    -89.9,
  );
});

test.each([
  [54.5, 'high'],
  [70, 'high'],
  [52.5, 'high'],
  [52.4, 'moderate'],
  [49.5, 'moderate'],
  [49.4, 'low'],
])(
  'at Kp 6, geomagnetic latitude %d has a %s chance in both hemispheres',
  (latDeg, chance) => {
    expect(auroraOutlook(6, latDeg)).toMatchObject({
      chance,
      ovalEdgeDeg: 54.5,
    });
    expect(auroraOutlook(6, -latDeg).chance).toBe(chance);
  },
);

test('the chance is high exactly from the Kp that is said to give it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 27 }),
      fc.integer({ min: -90, max: 90 }),
      (thirds, latDeg) => {
        const { chance, kpForHighChance } = auroraOutlook(thirds / 3, latDeg);
        expect(chance === 'high').toBe(thirds / 3 >= kpForHighChance);
      },
    ),
  );
});

test.each([
  ['2026-10-15T17:57:00Z', true],
  ['2026-10-15T19:01:00Z', false],
  ['2026-10-15T09:00:00Z', false],
])('at %s, the Kp of 12:00 is current: %s', (time, isCurrent) => {
  expect(isKpCurrent('2026-10-15T12:00:00Z', Date.parse(time))).toBe(isCurrent);
});
