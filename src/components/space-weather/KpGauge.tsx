import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Txt } from '@/components/Txt';
import { formatKp } from '@/helpers/kp';
import { usePalette } from '@/hooks/usePalette';

interface KpGaugeProps {
  kp: number;
  threshold: number;
}

const SIZE = 132;
const HEIGHT = 108;
const RADIUS = 54;
const SWEEP_RAD = (4 * Math.PI) / 3;
const STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const GAP_KP = 0.06;

const pointAt = (kp: number, radius = RADIUS): [number, number] => {
  const angleRad = (kp / 9 - 0.5) * SWEEP_RAD;
  return [
    SIZE / 2 + radius * Math.sin(angleRad),
    SIZE / 2 - radius * Math.cos(angleRad),
  ];
};

/** The dial up to a value, as one arc for each unit of Kp. */
const arcsTo = (kp: number): string =>
  STEPS.filter((step) => step + GAP_KP < kp)
    .map(
      (step) =>
        `M${pointAt(step + GAP_KP)} A${RADIUS},${RADIUS} 0 0 1 ${pointAt(Math.min(kp, step + 1 - GAP_KP))}`,
    )
    .join(' ');

/** A dial from 0 to 9, with a dot at the alert threshold. */
export const KpGauge = ({ kp, threshold }: KpGaugeProps) => {
  const palette = usePalette();
  const [dotX, dotY] = pointAt(threshold, RADIUS + 9.5);
  return (
    <View accessible role="img" aria-label={`Kp ${formatKp(kp)} of 9`}>
      <Svg width={SIZE} height={HEIGHT} fill="none" strokeWidth={10}>
        <Path d={arcsTo(9)} stroke={palette.line} />
        <Path
          d={arcsTo(kp)}
          stroke={kp >= threshold ? palette.warning : palette.accent}
        />
        <Circle cx={dotX} cy={dotY} r={2.5} fill={palette.ink} />
      </Svg>
      <View className="absolute inset-x-0 bottom-2 items-center">
        <Txt variant="display" maxFontSizeMultiplier={1}>
          {formatKp(kp)}
        </Txt>
        <Txt variant="label" maxFontSizeMultiplier={1}>
          Kp
        </Txt>
      </View>
    </View>
  );
};
