import type { Vector3 } from '@/astro/vector';

import type { Pen, Sketch } from './sketch';
import type { Lens, Point } from './view';
import { project } from './view';

/** Lines run on much closer to the camera than dots do, so that they leave by the canvas's edge. */
const LINE_NEAR_DEPTH = 0.1;
const EDGE_STEPS = 6;

export interface Stroke extends Pen {
  isDashed?: boolean;
}

type Liner = Pick<Sketch, 'line' | 'dashes'>;

const pool: Point[] = [];
const run: Point[] = [];
const probe: Point = { x: 0, y: 0 };
const between: Vector3 = { x: 0, y: 0, z: 0 };

const extend = (): void => {
  const point = (pool[run.length] ??= { x: 0, y: 0 });
  point.x = probe.x;
  point.y = probe.y;
  run.push(point);
};

/** Extends the run to where the way from a seen point to a hidden one goes out of sight. */
const extendToEdge = (lens: Lens, seen: Vector3, hidden: Vector3): void => {
  const isSeenAt = (share: number): boolean => {
    between.x = seen.x + (hidden.x - seen.x) * share;
    between.y = seen.y + (hidden.y - seen.y) * share;
    between.z = seen.z + (hidden.z - seen.z) * share;
    return project(lens, between, probe, LINE_NEAR_DEPTH);
  };
  let share = 0;
  for (let step = 1; step <= EDGE_STEPS; step++)
    if (isSeenAt(share + 0.5 ** step)) share += 0.5 ** step;
  isSeenAt(share);
  extend();
};

const flush = (sketch: Liner, stroke: Stroke | undefined): void => {
  if (stroke?.isDashed) sketch.dashes(run, stroke);
  else if (stroke) sketch.line(run, stroke);
  run.length = 0;
};

/** Draws a line through space, except behind the Earth. `strokeTo` styles the step to each point. */
export const trace = <Node extends Vector3>(
  sketch: Liner,
  lens: Lens,
  nodes: readonly Node[],
  strokeTo: (node: Node) => Stroke,
): void => {
  let stroke: Stroke | undefined;
  let wasSeen = false;
  for (let at = 0; at < nodes.length; at++) {
    const node = nodes[at]!;
    const last = nodes[at - 1];
    const next = strokeTo(node);
    if (next !== stroke && last && wasSeen) {
      flush(sketch, stroke);
      extend();
    }
    stroke = next;
    const isSeen = project(lens, node, probe, LINE_NEAR_DEPTH);
    if (isSeen && last && !wasSeen) {
      extendToEdge(lens, node, last);
      project(lens, node, probe);
    }
    if (isSeen) extend();
    else if (last && wasSeen) {
      extendToEdge(lens, last, node);
      flush(sketch, stroke);
    }
    wasSeen = isSeen;
  }
  if (wasSeen) flush(sketch, stroke);
};
