import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Room for two cards as wide as a small phone's, beside the rail. */
const MIN_WIDTH = 740;

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two stacks of cards, side by side where there is room. */
export const TwoColumns = ({ first, second }: TwoColumnsProps) => {
  const { width, fontScale } = useWindowDimensions();
  const isBeside = width >= MIN_WIDTH * fontScale;
  const column = `gap-3 ${isBeside ? 'flex-1' : ''}`;
  return (
    <View className={`gap-3 ${isBeside ? 'flex-row items-start' : ''}`}>
      <View className={column}>{first}</View>
      <View className={column}>{second}</View>
    </View>
  );
};
