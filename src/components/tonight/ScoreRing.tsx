import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

import { Txt } from '../Txt';

const SIZE = 88;
const WEIGHT = 7;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - WEIGHT) / 2 };
const AROUND = 2 * Math.PI * RING.r;

interface ScoreRingProps {
  score: number;
}

export const ScoreRing = ({ score }: ScoreRingProps) => {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={`Score ${score} out of 100`}>
      <Svg width={SIZE} height={SIZE} fill="none" aria-hidden>
        <Circle {...RING} stroke={palette.line} strokeWidth={WEIGHT} />
        {score > 0 && (
          <Circle
            {...RING}
            stroke={palette.accent}
            strokeWidth={WEIGHT}
            strokeLinecap="round"
            strokeDasharray={[(AROUND * score) / 100, AROUND]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Txt variant="display" maxFontSizeMultiplier={1} testID="score">
          {score}
        </Txt>
      </View>
    </View>
  );
};
