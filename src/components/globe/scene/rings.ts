import { EARTH_FLATTENING, EARTH_RADIUS_KM, TWO_PI } from '@/astro/constants';
import type { Vector3 } from '@/astro/vector';
import { add, cross, norm, rotateZ, scale, unit } from '@/astro/vector';

import type { Content } from './content';
import type { Labeller } from './labeller';
import type { Sketch } from './sketch';
import { trace } from './tracer';
import type { Fix } from './track';
import type { Point, View } from './view';
import { groundOf, project } from './view';

const STEPS = 120;
/** The observer's horizon is drawn for this height when nothing is selected. */
const STATION_RADIUS = 1 + 420 / EARTH_RADIUS_KM;

const CIRCLE = Array.from({ length: STEPS + 1 }, (_, step) =>
  rotateZ({ x: 1, y: 0, z: 0 }, (TWO_PI * step) / STEPS),
);

const REFERENCE_RINGS = [
  { name: 'Geostationary', heightKm: 35_786 },
  { name: 'GPS', heightKm: 20_180 },
  { name: 'Top of low orbit', heightKm: 2000 },
].map(({ name, heightKm }) => ({
  name,
  nodes: CIRCLE.map((node) => scale(node, 1 + heightKm / EARTH_RADIUS_KM)),
}));

/** The places on the ground that have on their horizon a point above `centre`, at `radius`. */
const horizonRing = (centre: Vector3, radius: number): Vector3[] => {
  const up = unit(centre);
  const east = rotateZ({ x: 0, y: 1, z: 0 }, Math.atan2(up.y, up.x));
  const north = cross(up, east);
  const onGround = (way: Vector3): Vector3 =>
    scale(way, 1 - EARTH_FLATTENING * way.z * way.z);
  const cos = Math.min(1, norm(onGround(up)) / radius);
  const sin = Math.sqrt(1 - cos * cos);
  return CIRCLE.map(({ x, y }) =>
    onGround(
      add(scale(up, cos), add(scale(east, x * sin), scale(north, y * sin))),
    ),
  );
};

export const drawRings = (
  sketch: Sketch,
  view: View,
  { palette, observer }: Content,
  selected: Fix | null,
): void => {
  const reference = { color: palette.muted, opacity: 0.55, widthPt: 1 };
  for (const { nodes } of REFERENCE_RINGS)
    trace(sketch, view.ecef, nodes, () => reference);
  if (selected) {
    const pen = { color: palette.accent, opacity: 0.75, widthPt: 1.2 };
    trace(sketch, view.teme, horizonRing(selected, norm(selected)), () => pen);
  }
  if (observer) {
    const radius = selected ? norm(selected) : STATION_RADIUS;
    const pen = {
      color: palette.ink,
      opacity: 0.8,
      widthPt: 1.2,
      isDashed: true,
    };
    trace(
      sketch,
      view.ecef,
      horizonRing(groundOf(observer), radius),
      () => pen,
    );
  }
};

const at: Point = { x: 0, y: 0 };

/** Names each reference ring on the camera's side, or failing that on the far side. */
export const nameRings = (
  labeller: Labeller,
  { ecef }: View,
  color: string,
): void => {
  for (const { name, nodes } of REFERENCE_RINGS) {
    [1, -1].some((side) => {
      const radius = side * nodes[0]!.x;
      const place = { x: radius * ecef.cosLon, y: radius * ecef.sinLon, z: 0 };
      return project(ecef, place, at) && labeller.below(name, at, color);
    });
  }
};
