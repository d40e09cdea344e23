// Both shaders draw a disc of `radius` pixels around the origin.
import { MOON_MAP_REACH_DEG } from '@/astro/disc/moon';

const SPHERE = `
uniform float radius;

// The point of the unit sphere under a pixel: x right, y up, z towards the viewer.
float3 surfaceAt(float2 pixel) {
  float2 plane = float2(pixel.x, -pixel.y) / radius;
  return normalize(float3(plane, sqrt(max(0.0001, 1.0 - dot(plane, plane)))));
}`;

export const MOON_SKSL = `${SPHERE}
uniform float3 meridian;
uniform float3 east;
uniform float3 pole;
uniform float3 sun;
uniform float2 mapSize;
uniform shader map;

half4 main(float2 pixel) {
  float3 point = surfaceAt(pixel);
  float lon = degrees(atan(dot(point, east), dot(point, meridian)));
  float lat = degrees(asin(clamp(dot(point, pole), -1.0, 1.0)));
  float3 ground = map.eval(mapSize * float2(0.5 + lon / ${2 * MOON_MAP_REACH_DEG}.0, 0.5 - lat / 180.0)).rgb;
  // Lommel-Seeliger: a dusty surface stays bright out to the limb.
  float sunHeight = max(0.0, dot(point, sun));
  float daylight = pow(min(1.15, 2.0 * sunHeight / (sunHeight + point.z + 0.05)), 0.6);
  float earthshine = 0.13 - 0.04 * sun.z;
  return half4(min(ground * 1.3 * max(daylight, earthshine), 1.0), 1.0);
}`;

export const SUN_SKSL = `${SPHERE}
uniform float3 tint;

half4 main(float2 pixel) {
  // Limb darkening, which is stronger in blue than in red.
  float3 darkening = float3(0.22, 0.5, 0.85) * (1.0 - surfaceAt(pixel).z);
  return half4(tint * (1.0 - darkening), 1.0);
}`;
