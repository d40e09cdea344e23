// The globe's perspective worked out a second way, from satellite.js's own frames, to check it.
import { eciToEcf, gstime, propagate } from 'satellite.js';

import { orbitOf } from '@/astro/orbit';
import type { Satellite } from '@/astro/types';
import type { Vector3 } from '@/astro/vector';
import { cross, dot, norm, scale, subtract, unit } from '@/astro/vector';
import type { Camera, Viewport } from '@/components/globe/scene/view';
import { lensOf } from '@/components/globe/scene/view';

const RADIUS_KM = 6378.137;

/** `clearKm` is how far the line of sight passes above the Earth; negative when it is blocked. */
export const pinhole = (
  camera: Camera,
  viewport: Viewport,
  ecefKm: Vector3,
) => {
  const { distance, focalPt } = lensOf(camera, viewport);
  const back = {
    x: Math.cos(camera.latRad) * Math.cos(camera.lonRad),
    y: Math.cos(camera.latRad) * Math.sin(camera.lonRad),
    z: Math.sin(camera.latRad),
  };
  const right = unit(cross({ x: 0, y: 0, z: 1 }, back));
  const eye = scale(back, distance * RADIUS_KM);
  const sight = subtract(ecefKm, eye);
  const depthKm = -dot(sight, back);
  const nearest = Math.min(norm(sight), -dot(eye, unit(sight)));
  return {
    x: viewport.centreX + (focalPt * dot(sight, right)) / depthKm,
    y: viewport.centreY - (focalPt * dot(sight, cross(back, right))) / depthKm,
    depth: depthKm / RADIUS_KM,
    clearKm: norm(subtract(eye, scale(unit(sight), -nearest))) - RADIUS_KM,
  };
};

export const exactEcef = (
  { element }: Satellite,
  ms: number,
): Vector3 | null => {
  const state = propagate(orbitOf(element).satrec, new Date(ms));
  return state && eciToEcf(state.position, gstime(new Date(ms)));
};
