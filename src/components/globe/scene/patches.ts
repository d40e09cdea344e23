import type { Vector3 } from '@/astro/vector';
import { dot, unit } from '@/astro/vector';

/** Directions that lie close together, inside a cone, so that they can be culled at once. */
export interface Patch<Node> {
  nodes: Node[];
  axis: Vector3;
  cosReach: number;
  sinReach: number;
}

export const patchOf = <Node extends Vector3>(nodes: Node[]): Patch<Node> => {
  const axis = unit(nodes[nodes.length >> 1]!);
  const cosReach = Math.min(1, ...nodes.map((node) => dot(node, axis)));
  return {
    nodes,
    axis,
    cosReach,
    sinReach: Math.sqrt(1 - cosReach * cosReach),
  };
};

/** The patches that may come within `withinRad` of a direction. */
export const patchesNear = <Each extends Patch<unknown>>(
  patches: Each[],
  direction: Vector3,
  withinRad: number,
): Each[] => {
  const [cos, sin] = [Math.cos(withinRad), Math.sin(withinRad)];
  return patches.filter(
    ({ axis, cosReach, sinReach }) =>
      dot(axis, direction) >= cos * cosReach - sin * sinReach,
  );
};
