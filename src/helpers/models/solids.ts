// The convex solids that spacecraft are built from. Lengths are metres; y points away from the Earth.
import { RAD_PER_DEG, TWO_PI } from '@/astro/constants';
import type { Vector3 } from '@/astro/vector';
import { add, dot, scale, subtract, unit } from '@/astro/vector';

import type { Material } from './materials';

export interface Plane {
  normal: Vector3;
  offset: number;
}

export interface Corner {
  at: Vector3;
  /** For lighting, so that a ring of flat faces looks round. */
  normal: Vector3;
}

/** A convex polygon, seen only from the side that its plane faces. */
export interface Face {
  corners: Corner[];
  plane: Plane;
  material: Material;
}

export interface Solid {
  /** A face paints over earlier ones in the same plane. */
  faces: Face[];
  /** Planes that enclose it. */
  bounds: Plane[];
}

export type Triple = [x: number, y: number, z: number];
export type Axis = keyof Vector3;

/** Each axis, then the two that follow it. */
const FRAMES: Record<Axis, [Axis, Axis, Axis]> = {
  x: ['x', 'y', 'z'],
  y: ['y', 'z', 'x'],
  z: ['z', 'x', 'y'],
};
const AXES = FRAMES.x;
export const BOTH_SIDES = [-1, 1];

const vector = ([x, y, z]: Triple): Vector3 => ({ x, y, z });

const inFrame = (axis: Axis, along: number, u = 0, v = 0): Vector3 => {
  if (axis === 'x') return { x: along, y: u, z: v };
  return axis === 'y' ? { x: v, y: along, z: u } : { x: u, y: v, z: along };
};

const planeThrough = (at: Vector3, normal: Vector3): Plane => ({
  normal,
  offset: dot(at, normal),
});

const flat = (
  material: Material,
  normal: Vector3,
  points: Vector3[],
): Face => ({
  corners: points.map((at) => ({ at, normal })),
  plane: planeThrough(points[0]!, normal),
  material,
});

/** A rectangle on one side of a box, from its middle and its size. */
const side = (
  material: Material,
  axis: Axis,
  sign: number,
  middle: Vector3,
  size: Vector3,
): Face => {
  const [depth, u, v] = FRAMES[axis].map((name) => size[name] / 2) as Triple;
  const corner = (du: number, dv: number): Vector3 =>
    add(middle, inFrame(axis, sign * depth, du, dv));
  return flat(material, inFrame(axis, sign), [
    corner(-u, -v),
    corner(u, -v),
    corner(u, v),
    corner(-u, v),
  ]);
};

export const box = (
  material: Material,
  middle: Triple,
  size: Triple,
): Solid => {
  const faces = AXES.flatMap((axis) =>
    BOTH_SIDES.map((sign) =>
      side(material, axis, sign, vector(middle), vector(size)),
    ),
  );
  return { faces, bounds: faces.map(({ plane }) => plane) };
};

/** No tile lies quite flat, so each catches the light a little differently. */
const ripple = ({ x, y, z }: Vector3, seed: number): Vector3 =>
  scale(
    vector([
      Math.sin(17 * z + 5 * seed),
      Math.sin(13 * x + 7 * seed),
      Math.sin(11 * y + 3 * seed),
    ]),
    0.06,
  );

/** A box whose sides carry a grid of tiles. `counts` has a 0 for an axis along which it is a thin sheet. */
export const tiled = (
  [frame, tile]: [Material, Material],
  middle: Triple,
  size: Triple,
  counts: Triple,
  gap: number,
): Solid => {
  const solid = box(frame, middle, size);
  const whole = vector(size);
  const count = vector(counts);
  for (const axis of AXES) {
    const [, u, v] = FRAMES[axis];
    const stepU = whole[u] / count[u];
    const stepV = whole[v] / count[v];
    const tileSize = inFrame(axis, whole[axis], stepU - gap, stepV - gap);
    for (let index = 0; index < count[u] * count[v]; index++) {
      const shift = inFrame(
        axis,
        0,
        ((index % count[u]) + 0.5) * stepU - whole[u] / 2,
        (Math.floor(index / count[u]) + 0.5) * stepV - whole[v] / 2,
      );
      for (const sign of BOTH_SIDES) {
        const face = side(
          tile,
          axis,
          sign,
          add(vector(middle), shift),
          tileSize,
        );
        for (const corner of face.corners)
          corner.normal = add(corner.normal, ripple(corner.at, index));
        solid.faces.push(face);
      }
    }
  }
  return solid;
};

/** A place along the axis, the radius there, and the material from there on if it changes. */
export type Ring = [along: number, radius: number, material?: Material];

/** A body turned about an axis through `origin`. Its rings run in one direction, either way. */
export const turned = (
  axis: Axis,
  origin: Triple,
  rings: Ring[],
  sides = 12,
): Solid[] => {
  const heading = Math.sign(rings.at(-1)![0] - rings[0]![0]);
  const spoke = (along: number, radius: number, step: number): Vector3 => {
    const angle = (TWO_PI * step) / sides;
    return inFrame(
      axis,
      along,
      radius * Math.cos(angle),
      radius * Math.sin(angle),
    );
  };
  const on = ([along, radius]: Ring, step: number): Vector3 =>
    add(vector(origin), spoke(along, radius, step));
  const steps = Array.from({ length: sides }, (_, step) => step);
  const endPlane = (ring: Ring, sign: number): Plane =>
    planeThrough(on(ring, 0), inFrame(axis, sign));
  const cap = (material: Material, ring: Ring, sign: number): Face =>
    flat(
      material,
      inFrame(axis, sign),
      steps.map((step) => on(ring, step)),
    );

  let material: Material = 'hull';
  return rings.slice(1).map((end, index) => {
    const start = rings[index]!;
    material = start[2] ?? material;
    const length = Math.abs(end[0] - start[0]);
    const slope = heading * (start[1] - end[1]);
    const normalAt = (step: number, inset = 1): Vector3 =>
      unit(spoke(slope * inset, length, step));
    const faces = steps.map((step) => ({
      corners: (
        [
          [start, step],
          [start, step + 1],
          [end, step + 1],
          [end, step],
        ] as const
      ).map(([ring, at]) => ({ at: on(ring, at), normal: normalAt(at) })),
      plane: planeThrough(
        on(start, step),
        normalAt(step + 0.5, Math.cos(Math.PI / sides)),
      ),
      material,
    }));
    if (index === 0) faces.push(cap(material, start, -heading));
    if (index === rings.length - 2)
      faces.push(cap(end[2] ?? material, end, heading));
    const widest = Math.max(start[1], end[1]);
    const flanks = [0, 1, 2, 3].map((quarter) => {
      const normal = spoke(0, 1, (quarter * sides) / 4);
      return planeThrough(add(vector(origin), scale(normal, widest)), normal);
    });
    return {
      faces,
      bounds: [endPlane(start, -heading), endPlane(end, heading), ...flanks],
    };
  });
};

/** Lights the end of a turned solid as if it were a bowl. */
export const hollowed = ({ faces, bounds }: Solid): Solid => {
  const end = faces.at(-1)!;
  const rim = end.corners.map(({ at }) => at);
  const middle = scale(rim.reduce(add), 1 / rim.length);
  const corners = rim.map((at) => ({
    at,
    normal: unit(add(end.plane.normal, scale(unit(subtract(middle, at)), 0.9))),
  }));
  return { bounds, faces: [...faces.slice(0, -1), { ...end, corners }] };
};

/** Turns solids that were built about the origin, then moves them to `pivot`. */
export const hinged = (
  axis: Axis,
  angleDeg: number,
  pivot: Triple,
  solids: Solid[],
): Solid[] => {
  const [, u, v] = FRAMES[axis];
  const cos = Math.cos(angleDeg * RAD_PER_DEG);
  const sin = Math.sin(angleDeg * RAD_PER_DEG);
  const turn = (a: Vector3): Vector3 =>
    inFrame(axis, a[axis], a[u] * cos - a[v] * sin, a[u] * sin + a[v] * cos);
  const move = (a: Vector3): Vector3 => add(turn(a), vector(pivot));
  const movePlane = ({ normal, offset }: Plane): Plane =>
    planeThrough(move(scale(normal, offset)), turn(normal));
  return solids.map(({ faces, bounds }) => ({
    bounds: bounds.map(movePlane),
    faces: faces.map(({ corners, plane, material }) => ({
      corners: corners.map(({ at, normal }) => ({
        at: move(at),
        normal: turn(normal),
      })),
      plane: movePlane(plane),
      material,
    })),
  }));
};
