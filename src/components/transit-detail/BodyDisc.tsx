import nearSide from '@assets/moon/near-side.jpg';
import type { SkImage } from '@shopify/react-native-skia';
import {
  Circle,
  ColorMatrix,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  Skia,
  useImage,
} from '@shopify/react-native-skia';

import type { MoonAspect } from '@/astro/disc/moon';
import type { Vector3 } from '@/astro/vector';
import { BRIGHTNESS_TO_RED, channelsOf, paletteFor } from '@/helpers/theme';

import { MOON_SKSL, SUN_SKSL } from './disc-shaders';

const moonEffect = Skia.RuntimeEffect.Make(MOON_SKSL)!;
const sunEffect = Skia.RuntimeEffect.Make(SUN_SKSL)!;

const SUN_TINT = channelsOf(paletteFor(false).sunlit).map(
  (channel) => channel / 255,
);
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

const listed = ({ x, y, z }: Vector3): number[] => [x, y, z];

/** Null until it has loaded. */
export const useMoonMap = (): SkImage | null => useImage(nearSide);

interface BodyDiscProps {
  radius: number;
  /** Null for the Sun. */
  moon: MoonAspect | null;
  moonMap: SkImage | null;
  redMode: boolean;
}

/** The Sun or the Moon around the origin of a Skia canvas. */
export const BodyDisc = ({ radius, moon, moonMap, redMode }: BodyDiscProps) =>
  moon && !moonMap ? null : (
    <Circle cx={0} cy={0} r={radius}>
      {moon && moonMap ? (
        <Shader
          source={moonEffect}
          uniforms={{
            radius,
            meridian: listed(moon.meridian),
            east: listed(moon.east),
            pole: listed(moon.pole),
            sun: listed(moon.sun),
            mapSize: [moonMap.width(), moonMap.height()],
          }}
        >
          <ImageShader
            image={moonMap}
            tx="clamp"
            ty="clamp"
            sampling={SAMPLING}
          />
        </Shader>
      ) : (
        <Shader source={sunEffect} uniforms={{ radius, tint: SUN_TINT }} />
      )}
      {redMode && <ColorMatrix matrix={BRIGHTNESS_TO_RED} />}
    </Circle>
  );
