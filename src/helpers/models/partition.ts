// Skia has no depth buffer. A binary space partition, built once, gives an exact far-to-near order
// of faces from any viewpoint, even where solids pass through each other.
import { add, dot, scale, subtract } from '@/astro/vector';

import type { Corner, Face, Plane, Solid } from './solids';

/** A leaf has no plane: its faces belong to one convex solid, and so cannot hide each other. */
export interface Partition {
  faces: Face[];
  plane?: Plane;
  front?: Partition;
  back?: Partition;
}

const TOUCHING_M = 1e-4;
const PLANES_TRIED = 18;
const FRONT = 1;
const BACK = 2;
const ACROSS = FRONT | BACK;

const sidesOf = ({ normal, offset }: Plane, { corners }: Face): number => {
  let sides = 0;
  for (let index = 0; index < corners.length; index++) {
    const { x, y, z } = corners[index]!.at;
    const height = x * normal.x + y * normal.y + z * normal.z - offset;
    if (height > TOUCHING_M) sides |= FRONT;
    else if (height < -TOUCHING_M) sides |= BACK;
  }
  return sides;
};

/** The part of a face on one side of a plane: 1 for the front, −1 for the back. */
const clip = (face: Face, { normal, offset }: Plane, sign: number): Face => {
  const heightOf = ({ at }: Corner): number =>
    sign * (dot(at, normal) - offset);
  const corners = face.corners.flatMap((from, index) => {
    const to = face.corners[(index + 1) % face.corners.length]!;
    const [start, end] = [heightOf(from), heightOf(to)];
    const between = (key: keyof Corner) =>
      add(
        from[key],
        scale(subtract(to[key], from[key]), start / (start - end)),
      );
    return [
      ...(start >= 0 ? [from] : []),
      ...(start * end < 0
        ? [{ at: between('at'), normal: between('normal') }]
        : []),
    ];
  });
  return { ...face, corners };
};

/** Higher for a plane that halves the solids and cuts few faces. */
const merit = (plane: Plane, solids: Solid[]): number => {
  const counts = [0, 0, 0, 0];
  for (const { faces } of solids)
    for (const face of faces) counts[sidesOf(plane, face)]!++;
  const balance = Math.min(counts[FRONT]!, counts[BACK]!);
  return balance === 0 ? -Infinity : balance - 8 * counts[ACROSS]!;
};

const choosePlane = (solids: Solid[]): Plane => {
  const bounds = solids.flatMap((solid) => solid.bounds);
  // The stride is odd, so that it meets all six sides of the solids.
  const stride = Math.floor(bounds.length / PLANES_TRIED / 6) * 6 + 1;
  let best = { plane: solids[0]!.faces[0]!.plane, merit: -Infinity };
  for (let index = 0; index < bounds.length; index += stride) {
    const plane = bounds[index]!;
    const found = merit(plane, solids);
    if (found > best.merit) best = { plane, merit: found };
  }
  return best.plane;
};

export const partition = (solids: Solid[]): Partition => {
  if (solids.length < 2) return { faces: solids[0]?.faces ?? [] };
  const plane = choosePlane(solids);
  const inPlane: Face[] = [];
  const inFront: Solid[] = [];
  const behind: Solid[] = [];
  for (const { faces, bounds } of solids) {
    const front: Face[] = [];
    const back: Face[] = [];
    for (const face of faces) {
      const sides = sidesOf(plane, face);
      if (sides === ACROSS) {
        front.push(clip(face, plane, 1));
        back.push(clip(face, plane, -1));
      } else {
        [inPlane, front, back][sides]!.push(face);
      }
    }
    if (front.length > 0) inFront.push({ faces: front, bounds });
    if (back.length > 0) behind.push({ faces: back, bounds });
  }
  return {
    faces: inPlane,
    plane,
    front: partition(inFront),
    back: partition(behind),
  };
};
