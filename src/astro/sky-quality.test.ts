import { bortleClass, limitingMagnitude } from './sky-quality';

test('a Bortle class starts at its limit', () => {
  const sqms = [22, 21.76, 21.75, 21.3, 20.3, 20.29, 18.5, 18, 17.5, 17.49, 10];
  expect(sqms.map(bortleClass)).toEqual([1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 9]);
});

test.each([
  [22, 6.62],
  [20, 5.49],
  [18, 3.97],
])('a sky of %d shows stars to magnitude %d', (sqm, magnitude) => {
  expect(limitingMagnitude(sqm)).toBeCloseTo(magnitude, 2);
});
