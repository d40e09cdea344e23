import { Circle, Group, rect, rrect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useDerivedValue } from 'react-native-reanimated';

import type { Chord } from '@/astro/disc/chord';
import { pointOnChord } from '@/astro/disc/chord';

import type { Ink } from './CanvasLabel';
import { CanvasLabel } from './CanvasLabel';
import type { DiscLayout } from './disc-layout';

const SHARE_OF_CANVAS = 0.115;
const MOST_POWER = 12;
const LEAST_VISIBLE = 3;

interface LoupeProps extends Ink {
  chord: Chord;
  layout: DiscLayout;
  size: number;
  /** The satellite's place along the path, in pixels. */
  along: SharedValue<number>;
  disc: ReactNode;
  satellite: ReactNode;
}

/** A magnified view that follows the satellite, in the top corner that the path leaves free. */
export const Loupe = ({
  chord,
  layout,
  size,
  along,
  disc,
  satellite,
  ...ink
}: LoupeProps) => {
  const lens = SHARE_OF_CANVAS * size;
  const corner = size / 2 - lens - 2;
  const power = Math.min(MOST_POWER, Math.floor((1.5 * lens) / layout.span));
  const middle = pointOnChord(chord, 0);
  const [fromX, fromY] = [middle.x * layout.radius, middle.y * layout.radius];
  const [cos, sin] = [Math.cos(chord.headingRad), Math.sin(chord.headingRad)];
  const gapFromPath = (x: number): number =>
    Math.abs((x - fromX) * sin + (corner + fromY) * cos);
  const x = gapFromPath(-corner) >= gapFromPath(corner) ? -corner : corner;

  const following = useDerivedValue(() => [
    { translateX: -fromX - along.value * cos },
    { translateY: -fromY - along.value * sin },
  ]);

  const opacity = useDerivedValue(() => (Math.abs(along.value) < size ? 1 : 0));

  return power < 2 || power * layout.span < LEAST_VISIBLE ? null : (
    <Group
      opacity={opacity}
      transform={[{ translateX: x }, { translateY: -corner }]}
    >
      <Circle cx={0} cy={0} r={lens} color={ink.palette.well} />
      <Group clip={rrect(rect(-lens, -lens, 2 * lens, 2 * lens), lens, lens)}>
        <Group transform={[{ scale: power }]}>
          <Group transform={following}>{disc}</Group>
          <Group transform={[{ rotate: chord.headingRad }]}>{satellite}</Group>
        </Group>
      </Group>
      <Circle
        cx={0}
        cy={0}
        r={lens}
        style="stroke"
        strokeWidth={1}
        color={ink.palette.accent}
      />
      <CanvasLabel text={`${power}×`} x={0} y={lens + 2} {...ink} />
    </Group>
  );
};
