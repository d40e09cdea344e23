import { RAD_PER_DEG } from '@/astro/constants';
import { apsides } from '@/astro/flock';
import { temeToEcef } from '@/astro/frames';
import { orbitOf, stateAt } from '@/astro/orbit';
import { clamp } from '@/astro/scalar';
import type { LatLon, Satellite } from '@/astro/types';
import { add, cross, norm, scale, unit } from '@/astro/vector';

import { HOME_ZOOM, MIN_ZOOM } from './camera-moves';
import type { Aim } from './camera-rig';
import type { Camera } from './view';
import { above, closestZoomFor, groundOf, toRadii } from './view';

/** From straight above a satellite its orbit is a line; from a little to one side it is a ring. */
const SIDE_STEP = 0.42;

/** The first view: the observer's side of the Earth, tilted a little towards the equator. */
export const homeCamera = (observer: LatLon | null): Camera => ({
  latRad: 0.7 * (observer?.lat ?? 30) * RAD_PER_DEG,
  lonRad: (observer?.lon ?? 0) * RAD_PER_DEG,
  zoom: HOME_ZOOM,
});

export const aimAtPlace =
  (place: LatLon): Aim =>
  ({ zoom }) => ({
    ...above(groundOf(place)),
    zoom: Math.max(zoom, HOME_ZOOM),
  });

/** Keeps a satellite in the centre, and backs away if it would come too near the camera. */
export const aimAtSatellite =
  ({ element }: Satellite): Aim =>
  (camera, ms) => {
    const position = stateAt(orbitOf(element), ms)?.position;
    if (!position) return camera;
    return {
      ...above(temeToEcef(position, ms)),
      zoom: Math.min(camera.zoom, closestZoomFor(norm(toRadii(position)))),
    };
  };

/** Shows a satellite on its whole orbit. */
export const aimAtOrbit =
  ({ element }: Satellite): Aim =>
  (camera, ms) => {
    const state = stateAt(orbitOf(element), ms);
    if (!state) return camera;
    const pole = unit(cross(state.position, state.velocity));
    const side = scale(pole, pole.z < 0 ? -SIDE_STEP : SIDE_STEP);
    return {
      ...above(temeToEcef(add(unit(state.position), side), ms)),
      zoom: clamp(0.92 / apsides(element).apogee, MIN_ZOOM, HOME_ZOOM),
    };
  };
