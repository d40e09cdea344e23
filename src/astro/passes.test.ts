import { cases } from '@test/fixtures/reference/passes.json';

import { findPasses, positionAt } from '.';

const secondsApart = (a, b) =>
  Math.abs(Date.parse(a.time) - Date.parse(b.time)) / 1000;

test.each(cases)('passes of $id match Skyfield', (expected) => {
  const toleranceS = expected.element.meanMotion > 6.4 ? 0.5 : 1;
  const passes = findPasses(expected);
  expect(passes).toHaveLength(expected.passes.length);
  expected.passes.forEach(({ rise, peak, set, sunlitAtPeak }, index) => {
    const pass = passes[index];
    expect(secondsApart(pass.rise, rise)).toBeLessThan(toleranceS);
    expect(secondsApart(pass.set, set)).toBeLessThan(toleranceS);
    expect(Math.abs(pass.peak.elDeg - peak.elDeg)).toBeLessThan(0.02);
    expect(pass.rise.azDeg).toBeCloseTo(rise.azDeg, 1);
    expect(pass.set.azDeg).toBeCloseTo(set.azDeg, 1);
    expect(
      positionAt({ element: expected.element, time: peak.time }).sunlit,
    ).toBe(sunlitAtPeak);
  });
});
