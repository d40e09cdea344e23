import { Pressable, View } from 'react-native';

import type { ColorName } from '@/helpers/theme';
import { usePalette } from '@/hooks/usePalette';

import { Txt } from './Txt';

interface BadgeProps {
  label: string;
  dot?: ColorName;
  onPress?(): void;
}

/** A small label and dot that reports a state. */
export const Badge = ({ label, dot, onPress }: BadgeProps) => {
  const palette = usePalette();
  const badge = (
    <View className="shrink flex-row items-center gap-1.5 rounded-xl bg-raised/90 px-2.5 py-1">
      <Txt variant="caption" tone="ink" className="shrink font-medium">
        {label}
      </Txt>
      {dot && (
        <View
          className="size-2 rounded-full"
          style={{ backgroundColor: palette[dot] }}
        />
      )}
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 shrink flex-row items-center active:opacity-70"
    >
      {badge}
    </Pressable>
  ) : (
    badge
  );
};
