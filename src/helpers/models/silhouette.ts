import type { ScreenPoint } from '@/astro/sky-projection';
import { dot } from '@/astro/vector';

import type { Pose } from './mesh';
import { axesOf } from './mesh';
import type { ModelName } from './spacecraft';
import { MODELS } from './spacecraft';

/** From the ground. A Starlink is seen from the side, since its upright array is edge-on from below. */
const fromBelow = (name: ModelName): Pose =>
  name === 'starlink'
    ? { yawDeg: 50, pitchDeg: -25 }
    : { yawDeg: 0, pitchDeg: -75 };

const signedArea = (points: ScreenPoint[]): number =>
  points.reduce((sum, { x, y }, index) => {
    const next = points[(index + 1) % points.length]!;
    return sum + x * next.y - y * next.x;
  }, 0);

/** A model's outline as an SVG path for a non-zero fill, centred on 0,0. Its longer side is 1. */
export const silhouettePath = (
  name: ModelName = 'generic',
  pose = fromBelow(name),
): string => {
  const { right, up, forward } = axesOf(pose);
  const polygons = MODELS[name]
    .build()
    .flatMap(({ faces }) => faces)
    .filter(({ plane }) => dot(plane.normal, forward) < 0)
    .map(({ corners }) =>
      corners.map(({ at }) => ({ x: dot(at, right), y: -dot(at, up) })),
    )
    .map((points) => (signedArea(points) < 0 ? points.reverse() : points));
  const xs = polygons.flat().map(({ x }) => x);
  const ys = polygons.flat().map(({ y }) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const fit = (value: number): string =>
    (value / Math.max(width, height)).toFixed(4);
  const write = ({ x, y }: ScreenPoint): string =>
    `${fit(x - left - width / 2)} ${fit(y - top - height / 2)}`;
  return polygons.map((points) => `M${points.map(write).join('L')}Z`).join('');
};
