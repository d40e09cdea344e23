import fc from 'fast-check';

import type { ScreenPoint } from '@/astro/sky-projection';
import type { Vector3 } from '@/astro/vector';
import { add, cross, dot, scale, subtract } from '@/astro/vector';

import { materialShift } from './materials';
import type { Triangles } from './mesh';
import { axesOf, EYE_RADII, meshOf, triangulate } from './mesh';
import { silhouettePath } from './silhouette';
import type { Face } from './solids';
import type { ModelName } from './spacecraft';
import { MODELS } from './spacecraft';

const NAMES = Object.keys(MODELS) as ModelName[];
const allAlike = (values: number[]) =>
  values.every((value) => value >= 0) || values.every((value) => value <= 0);

/** The reference: a ray cast at the faces as they were built, with no partition. */
const nearestFace = (faces: Face[], eye: Vector3, ray: Vector3) => {
  let nearest: { face?: Face; distance: number } = { distance: Infinity };
  for (const face of faces) {
    const { normal, offset } = face.plane;
    const distance = (offset - dot(eye, normal)) / dot(ray, normal);
    if (dot(ray, normal) >= 0 || distance > nearest.distance + 1e-9) continue;
    const spokes = face.corners.map(({ at }) => subtract(at, eye));
    const turns = spokes.map((spoke, i) =>
      dot(ray, cross(spoke, spokes.at(i - 1)!)),
    );
    if (allAlike(turns)) nearest = { face, distance };
  }
  return nearest.face;
};

const paintedLast = (
  { positions, surfaces, indices }: Triangles,
  { x, y }: ScreenPoint,
) => {
  for (let at = indices.length - 3; at >= 0; at -= 3) {
    const corners = indices.slice(at, at + 3).map((index) => positions[index]!);
    const turns = corners.map((a, i) => {
      const b = corners.at(i - 1)!;
      return (a.x - x) * (b.y - y) - (a.y - y) * (b.x - x);
    });
    if (turns.some((turn) => Math.abs(turn) > 1e-12) && allAlike(turns))
      return surfaces[indices[at]!]!.x;
  }
  return undefined;
};

test.each(NAMES)('%s shows the nearest surface from any side', (name) => {
  const mesh = meshOf(name);
  const faces = MODELS[name].build().flatMap((solid) => solid.faces);
  let hits = 0;
  fc.assert(
    fc.property(
      fc.record({
        yawDeg: fc.integer({ min: 0, max: 359 }),
        pitchDeg: fc.integer({ min: -89, max: 89 }),
      }),
      (pose) => {
        const { right, up, forward } = axesOf(pose);
        const eye = add(mesh.middle, scale(forward, -EYE_RADII * mesh.radius));
        const triangles = triangulate(mesh, pose);
        for (let step = 1; step <= 60; step++) {
          const x = (step / 150) * Math.cos(2.4 * step);
          const y = (step / 150) * Math.sin(2.4 * step);
          const ray = [
            scale(forward, EYE_RADII),
            scale(right, x),
            scale(up, -y),
          ].reduce(add);
          const face = nearestFace(faces, eye, ray);
          if (!face) continue;
          hits++;
          const painted = paintedLast(triangles, { x, y })!;
          expect(Math.abs(painted - materialShift(face.material))).toBeLessThan(
            2,
          );
        }
      },
    ),
    { numRuns: 8 },
  );
  expect(hits).toBeGreaterThan(100);
});

test.each(NAMES)(
  'the silhouette of %s is centred, with a longer side of 1',
  (name) => {
    const numbers = silhouettePath(name)
      .match(/-?[\d.]+/g)!
      .map(Number);
    expect(Math.min(...numbers)).toBe(-0.5);
    expect(Math.max(...numbers)).toBe(0.5);
  },
);
