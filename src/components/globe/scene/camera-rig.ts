import {
  dragged,
  HOME_ZOOM,
  MAX_ZOOM,
  shortestTurn,
  turned,
  zoomed,
} from './camera-moves';
import type { Camera, Point, Viewport } from './view';

const FLIGHT_MS = 650;
const COAST_MS = 380;
const FLICK_MS = 8;
/** Coasting ends below this, at a zoom of 1. */
const REST_RAD_MS = 2e-5;

/** Where the camera should be at a moment, given where it is. */
export type Aim = (camera: Camera, ms: number) => Camera;

/** The camera with its momentum and flights. `isCalm` makes every move immediate. */
export const createCameraRig = (start: Camera, isCalm: boolean) => {
  let camera = start;
  let viewport: Viewport = {
    width: 1,
    height: 1,
    centreX: 0,
    centreY: 0,
    pixelRatio: 1,
  };
  let spin: { northRadMs: number; eastRadMs: number } | null = null;
  let flight: { from: Camera; aim: Aim; elapsedMs: number } | null = null;
  let followed: Aim | null = null;

  const stop = (): void => {
    spin = flight = null;
  };

  const flyTo = (aim: Aim): void => {
    spin = null;
    flight = { from: camera, aim, elapsedMs: isCalm ? FLIGHT_MS : 0 };
  };

  const fly = (
    { from, aim, elapsedMs }: NonNullable<typeof flight>,
    ms: number,
  ): void => {
    const to = aim(from, ms);
    const eased = 1 - (1 - Math.min(1, elapsedMs / FLIGHT_MS)) ** 3;
    camera = {
      ...turned(
        from,
        (to.latRad - from.latRad) * eased,
        shortestTurn(to.lonRad - from.lonRad) * eased,
      ),
      zoom: from.zoom * (to.zoom / from.zoom) ** eased,
    };
    if (eased === 1) flight = null;
  };

  const coast = (speed: NonNullable<typeof spin>, stepMs: number): void => {
    const kept = Math.exp(-stepMs / COAST_MS);
    const travelMs = COAST_MS * (1 - kept);
    camera = turned(
      camera,
      speed.northRadMs * travelMs,
      speed.eastRadMs * travelMs,
    );
    speed.northRadMs *= kept;
    speed.eastRadMs *= kept;
    const radMs = Math.hypot(speed.northRadMs, speed.eastRadMs);
    if (radMs * camera.zoom < REST_RAD_MS) spin = null;
  };

  return {
    stop,
    flyTo,
    camera: (): Camera => camera,
    isMoving: (): boolean => spin !== null || flight !== null,
    follow: (aim: Aim | null): void => {
      if (aim) flyTo(aim);
      followed = aim;
    },
    drag: (from: Point, to: Point): void => {
      if (followed) return;
      stop();
      camera = dragged(camera, viewport, from, to);
    },
    /** `velocity` is in points a second. */
    release: (at: Point, velocity: Point): void => {
      if (isCalm) return;
      const next = dragged(camera, viewport, at, {
        x: at.x + (velocity.x * FLICK_MS) / 1000,
        y: at.y + (velocity.y * FLICK_MS) / 1000,
      });
      spin = {
        northRadMs: (next.latRad - camera.latRad) / FLICK_MS,
        eastRadMs: shortestTurn(next.lonRad - camera.lonRad) / FLICK_MS,
      };
    },
    zoomBy: (factor: number, about?: Point): void => {
      stop();
      camera = zoomed(camera, viewport, factor, followed ? undefined : about);
    },
    /** Zooms in a step, or all the way back to the whole Earth when there is no step left. */
    zoomStep: (about: Point): void => {
      const to =
        camera.zoom > 0.95 * MAX_ZOOM
          ? { ...camera, zoom: HOME_ZOOM }
          : zoomed(camera, viewport, 2.4, about);
      const aim = followed;
      flyTo((_, ms) => aim?.(to, ms) ?? to);
    },
    step: (stepMs: number, ms: number, shownIn: Viewport): Camera => {
      viewport = shownIn;
      if (flight) {
        flight.elapsedMs += stepMs;
        fly(flight, ms);
      } else if (followed) camera = followed(camera, ms);
      else if (spin) coast(spin, stepMs);
      return camera;
    },
  };
};
