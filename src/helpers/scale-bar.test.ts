import fc from 'fast-check';

import { scaleBarFor } from './scale-bar';

test.each([
  [73, 'metric', '50 km'],
  [1, 'metric', '1 km'],
  [0.47, 'metric', '200 m'],
  [73, 'imperial', '20 mi'],
  [1.5, 'imperial', '2000 ft'],
] as const)('within %d km, %s: %s', (maxKm, units, label) => {
  expect(scaleBarFor(maxKm, units).label).toBe(label);
});

test('the bar fits its room and fills a good part of it', () => {
  const room = fc.double({ min: 0.02, max: 20_000, noNaN: true });
  fc.assert(
    fc.property(room, fc.constantFrom('metric', 'imperial'), (maxKm, units) => {
      const { km, label } = scaleBarFor(maxKm, units);
      expect(km / maxKm).toBeLessThan(1 + 1e-9);
      expect(km / maxKm).toBeGreaterThan(0.39);
      expect(label).toMatch(/^[125]0* [a-z]+$/);
    }),
  );
});
