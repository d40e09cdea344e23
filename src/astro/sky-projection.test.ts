import fc from 'fast-check';

import {
  domeCamera,
  lensCamera,
  project,
  toEnu,
  unproject,
} from './sky-projection';
import { angleBetweenRad } from './vector';

const dome = domeCamera({ x: 100, y: 100 }, 80);
const facingNorth = lensCamera(
  {
    right: { x: 1, y: 0, z: 0 },
    up: { x: 0, y: 0, z: 1 },
    forward: { x: 0, y: 1, z: 0 },
  },
  400,
  800,
  60,
);

test.each([
  ['the zenith', dome, 0, 90, 100, 100],
  ['north at the top', dome, 0, 0, 100, 20],
  ['east on the left', dome, 90, 0, 20, 100],
  ['half the field at the edge', facingNorth, 0, 30, 200, 0],
  ['east on the right', facingNorth, 10, 0, 322.16, 400],
])('places %s', (_, camera, azDeg, elDeg, x, y) => {
  expect(project(camera, toEnu({ azDeg, elDeg }))).toEqual({
    x: expect.closeTo(x, 1),
    y: expect.closeTo(y, 1),
  });
});

test('a lens does not show what is behind it', () => {
  expect(project(facingNorth, toEnu({ azDeg: 180, elDeg: 5 }))).toBeNull();
});

test('unproject undoes project', () => {
  const angle = fc.double({ min: -80, max: 80, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(dome, facingNorth),
      angle,
      angle,
      (camera, azDeg, elDeg) => {
        const direction = toEnu({ azDeg, elDeg });
        const back = unproject(camera, project(camera, direction)!);
        expect(angleBetweenRad(back, direction)).toBeLessThan(1e-9);
      },
    ),
  );
});
