import { PHONE } from '@test/globe';
import { pinhole } from '@test/globe-projection';
import fc from 'fast-check';

import { EARTH_RADIUS_KM } from '@/astro/constants';
import { add, scale } from '@/astro/vector';

import { dragged, HOME_ZOOM, MAX_ZOOM, MIN_ZOOM, zoomed } from './camera-moves';
import { createCameraRig } from './camera-rig';
import type { Camera, Point } from './view';
import { axesOf, groundUnder, lensOf } from './view';

const CENTRE = { x: PHONE.centreX, y: PHONE.centreY };
const between = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true });
const nearCentre = fc.record({ x: between(135, 255), y: between(334, 454) });
const cameraWithin = (latRad: number) =>
  fc.record({
    latRad: between(-latRad, latRad),
    lonRad: between(-3.14, 3.14),
    zoom: between(0.8, 8),
  });

/** How far the ground that was under `from` ends up from `to`. */
const slipPt = (
  before: Camera,
  from: Point,
  after: Camera,
  to: Point,
): number => {
  const lens = lensOf(before, PHONE);
  const { x, y, z } = groundUnder(lens, from)!;
  const ground = axesOf(lens)
    .map((axis, at) => scale(axis, [x, y, z][at]! * EARTH_RADIUS_KM))
    .reduce(add);
  const seen = pinhole(after, PHONE, ground);
  return Math.hypot(seen.x - to.x, seen.y - to.y);
};

test('a drag keeps the ground under the finger', () => {
  fc.assert(
    fc.property(
      cameraWithin(0.8),
      nearCentre,
      nearCentre,
      (camera, from, to) => {
        expect(
          slipPt(camera, from, dragged(camera, PHONE, from, to), to),
        ).toBeLessThan(0.01);
      },
    ),
  );
});

test('a pinch keeps the ground between the fingers', () => {
  fc.assert(
    fc.property(
      cameraWithin(0.8),
      nearCentre,
      between(0.8, 1.4),
      (camera, at, factor) => {
        expect(
          slipPt(camera, at, zoomed(camera, PHONE, factor, at), at),
        ).toBeLessThan(0.01);
      },
    ),
  );
});

test('a small drag anywhere, at a pole or off the globe, makes a small turn', () => {
  const anywhere = fc.record({ x: between(0, 390), y: between(0, 788) });
  fc.assert(
    fc.property(
      cameraWithin(1.569),
      anywhere,
      between(-3, 3),
      between(-3, 3),
      (camera, from, x, y) => {
        const next = dragged(camera, PHONE, from, {
          x: from.x + x,
          y: from.y + y,
        });
        expect(Math.abs(next.latRad)).toBeLessThan(Math.PI / 2);
        expect(Math.cos(next.lonRad - camera.lonRad)).toBeGreaterThan(0.99);
      },
    ),
    { numRuns: 500 },
  );
});

const rigAt = (zoom: number, isCalm = false) => {
  const rig = createCameraRig({ latRad: 0, lonRad: 0, zoom }, isCalm);
  rig.step(0, 0, PHONE);
  return rig;
};

test('zoom reaches beyond the geostationary ring, and stops at its limits', () => {
  const rig = rigAt(1);
  rig.zoomBy(1e-6);
  expect(rig.camera().zoom).toBe(MIN_ZOOM);
  expect(
    pinhole(rig.camera(), PHONE, { x: 0, y: 42_164, z: 0 }).x,
  ).toBeLessThan(350);
  rig.zoomBy(1e6);
  expect(rig.camera().zoom).toBe(MAX_ZOOM);
  rig.zoomStep(CENTRE);
  expect(rig.step(1000, 0, PHONE).zoom).toBeCloseTo(HOME_ZOOM);
});

test('a flick coasts to rest, the same way at any frame rate', () => {
  const [smooth, slow] = [16, 200].map((stepMs) => {
    const rig = rigAt(1);
    rig.release(CENTRE, { x: 600, y: 0 });
    while (rig.isMoving()) rig.step(stepMs, 0, PHONE);
    return rig.camera().lonRad;
  });
  expect(smooth).toBeLessThan(-0.5);
  expect(slow).toBeCloseTo(smooth!, 1);
});

test('with reduced motion nothing coasts, and flights arrive at once', () => {
  const rig = rigAt(1, true);
  rig.release(CENTRE, { x: 600, y: 0 });
  expect(rig.isMoving()).toBe(false);
  rig.flyTo((camera) => ({ ...camera, latRad: 1 }));
  expect(rig.step(0, 0, PHONE).latRad).toBe(1);
});
