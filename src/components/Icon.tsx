import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/helpers/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = ({ name, size = 22, color = 'ink' }: IconProps) => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    size={size}
    color={usePalette()[color]}
  />
);
