import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { View } from 'react-native';

import { channelsOf } from '@/helpers/theme';
import { usePalette } from '@/hooks/usePalette';

interface ThemeScopeProps {
  children: ReactNode;
}

/** Gives the palette to class names. A modal is a window of its own and needs another. */
export const ThemeScope = ({ children }: ThemeScopeProps) => {
  const palette = usePalette();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([name, hex]) => [
            `--${name}`,
            channelsOf(hex).join(' '),
          ]),
        ),
      ),
    [palette],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
};
