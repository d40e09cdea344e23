import fc from 'fast-check';

import {
  claimBox,
  clearLabelSpace,
  createLabelSpace,
  placeBeside,
} from './label-space';

test('labels stay in view, within the capacity and apart', () => {
  const space = createLabelSpace(20);
  const place = fc.integer({ min: -50, max: 350 });
  const width = fc.integer({ min: 10, max: 90 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(place, place, width), { minLength: 40 }),
      (labels) => {
        clearLabelSpace(space, 300, 300);
        const boxes = labels.flatMap(([x, y, w]) =>
          placeBeside(space, x, y, w, 14, 4)
            ? [{ x: space.left, y: space.top, w }]
            : [],
        );
        expect(boxes.length).toBeLessThanOrEqual(20);
        for (const a of boxes) {
          expect(Math.min(a.x, a.y)).toBeGreaterThanOrEqual(0);
          expect(Math.max(a.x + a.w, a.y + 14)).toBeLessThanOrEqual(300);
          expect(
            boxes.filter(
              (b) =>
                a.x < b.x + b.w && b.x < a.x + a.w && Math.abs(a.y - b.y) < 14,
            ),
          ).toEqual([a]);
        }
      },
    ),
  );
});

test('a label moves to the left when its right is taken', () => {
  const space = createLabelSpace(4);
  clearLabelSpace(space, 300, 300);
  claimBox(space, 110, 90, 50, 20);
  expect(placeBeside(space, 100, 100, 40, 10, 5)).toBe(true);
  expect(space).toMatchObject({ left: 55, top: 95 });
});
