import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

/** Distance from the Earth's middle, and the strength of the light there. */
const GLOW = [
  [0.86, 0.05],
  [0.925, 0.16],
  [0.948, 0.36],
  [0.953, 0.62],
  [0.959, 0.2],
  [0.975, 0.06],
  [1, 0],
];

/** The Earth's limb, behind a model. */
export const ModelBackdrop = () => {
  const { shadow } = usePalette();
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 400 270"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={id}>
          {GLOW.map(([offset, opacity]) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={shadow}
              stopOpacity={opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={270} cy={930} r={750} fill={`url(#${id})`} />
    </Svg>
  );
};
