import { readFileSync } from 'node:fs';

import { Skia, TileMode } from '@shopify/react-native-skia';

import { MOON_SKSL, SUN_SKSL } from './disc-shaders';

const RADIUS = 100;

/** Draws a shader and returns the brightness at a point of the disc, x right and y up in radii. */
const draw = (sksl: string, uniforms: number[], children = []) => {
  const surface = Skia.Surface.Make(2 * RADIUS, 2 * RADIUS)!;
  const paint = Skia.Paint();
  paint.setShader(
    Skia.RuntimeEffect.Make(sksl)!.makeShaderWithChildren(
      [RADIUS, ...uniforms],
      children,
    ),
  );
  surface.getCanvas().translate(RADIUS, RADIUS);
  surface.getCanvas().drawPaint(paint);
  const pixels = surface.makeImageSnapshot().readPixels()!;
  return (x: number, y: number) =>
    pixels[
      4 *
        (Math.round(RADIUS * (1 - y)) * 2 * RADIUS +
          Math.round(RADIUS * (1 + x))) +
        1
    ]!;
};

const drawMoon = (sun: number[]) => {
  const map = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(readFileSync('assets/moon/near-side.jpg')),
  )!;
  return draw(
    MOON_SKSL,
    [0, 0, 1, 1, 0, 0, 0, 1, 0, ...sun, map.width(), map.height()],
    [map.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, 1, 0)],
  );
};

test('with north up, Mare Crisium is at the upper right and not in its mirror images', () => {
  const at = drawMoon([0, 0, 1]);
  expect(at(0.82, 0.29)).toBeLessThan(120);
  expect(at(0.82, -0.45)).toBeGreaterThan(150);
  // Tycho
  expect(at(-0.14, -0.69)).toBeGreaterThan(190);
});

test('the side away from the Sun is dark', () => {
  const at = drawMoon([1, 0, 0]);
  expect(at(0.4, -0.6)).toBeGreaterThan(4 * at(-0.4, -0.6));
});

test('the Sun darkens towards its limb', () => {
  const at = draw(SUN_SKSL, [1, 1, 1]);
  expect(at(0, 0)).toBe(255);
  expect(at(0.95, 0)).toBeLessThan(190);
});
