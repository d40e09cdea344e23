import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/hooks/useIsWide';

import type { ScreenHeaderProps } from './ScreenHeader';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** `page` scrolls; `list` leaves the scrolling to its child; `canvas` also fills the whole width. */
  layout?: 'page' | 'list' | 'canvas';
  children: ReactNode;
}

const COLUMN = 'w-full max-w-3xl self-center';

export const Screen = ({
  layout = 'page',
  children,
  ...header
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const column = layout === 'canvas' ? '' : COLUMN;
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        // The tab bar or rail already covers its own edge.
        paddingLeft: header.isTab && isWide ? 0 : insets.left,
        paddingBottom: header.isTab && !isWide ? 0 : insets.bottom,
      }}
    >
      <View className={column}>
        <ScreenHeader {...header} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {layout === 'page' ? (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <View className={`gap-3 px-4 pb-6 pt-1 ${column}`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${column}`}>{children}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};
