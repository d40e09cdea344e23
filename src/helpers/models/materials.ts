// Surfaces, and the shader that lights them.
import { channelsOf } from '../theme';

/** Colour, and how strongly the surface mirrors the Sun. */
const MATERIALS = {
  hull: ['#d9d7d0', 0.2],
  white: ['#f4f5f7', 0.1],
  steel: ['#aab1bb', 0.85],
  frame: ['#7d828a', 0.3],
  dark: ['#2b2e34', 0.15],
  black: ['#08090b', 0],
  foil: ['#d9a334', 0.9],
  amber: ['#a8642a', 0.55],
  umber: ['#4a2c17', 0.3],
  cell: ['#21408f', 0.5],
  navy: ['#1b2547', 0.4],
  red: ['#c8322a', 0.1],
} as const;

export type Material = keyof typeof MATERIALS;

const SLOT_WIDTH = 4;
const NAMES = Object.keys(MATERIALS) as Material[];

/**
 * Skia gives a mesh's shader nothing but texture coordinates. They carry the x and y of the normal
 * as seen from the camera, with x shifted by this much to name the material.
 */
export const materialShift = (material: Material): number =>
  (NAMES.indexOf(material) + 0.5) * SLOT_WIDTH;

const choices = Object.values(MATERIALS).map(([hex, gloss], slot) => {
  const linear = channelsOf(hex).map((value) =>
    ((value / 255) ** 2).toFixed(4),
  );
  return `if (slot == ${slot}.0) surface = float4(${linear.join()}, ${gloss});`;
});

export const MATERIAL_SHADER = `
half4 main(float2 at) {
  float slot = floor(at.x / ${SLOT_WIDTH}.0);
  float4 surface = float4(0);
  ${choices.join('\n  ')}
  float2 tilt = float2(at.x - (slot + 0.5) * ${SLOT_WIDTH}.0, at.y);
  float3 normal = normalize(float3(tilt, sqrt(max(0.0, 1.0 - dot(tilt, tilt)))));

  float3 sun = normalize(float3(-0.5, 0.68, 0.54));
  float3 light = float3(1.08, 1.03, 0.94) * max(0.0, dot(normal, sun));
  float fromEarth = max(0.0, dot(normal, normalize(float3(0.45, -0.8, 0.4))));
  light += float3(0.09, 0.16, 0.3) * fromEarth + 0.035 + 0.07 * normal.z;

  float mirror = max(0.0, dot(normal, normalize(sun + float3(0, 0, 1))));
  float glint = surface.a * (0.75 * pow(mirror, 36.0) + 0.12 * pow(mirror, 6.0));
  float3 color = surface.rgb * light * (1.0 - 0.4 * surface.a) + glint * mix(surface.rgb, float3(1), 0.16);
  return half4(sqrt(min(color, 1.0)), 1);
}`;
