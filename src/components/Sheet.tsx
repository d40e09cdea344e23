import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { RedFilter } from './RedFilter';
import { ThemeScope } from './ThemeScope';
import { Toasts } from './Toasts';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  onClose(): void;
  /** False when the child is a list that scrolls itself. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A panel over the screen. Render it only while it is open. */
export const Sheet = ({
  title,
  onClose,
  scrolls = true,
  children,
}: SheetProps) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-well/60"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{
            flex: 1,
            justifyContent: 'flex-end',
            paddingTop: insets.top + 16,
          }}
        >
          <View
            className={`w-full max-w-xl shrink self-center overflow-hidden rounded-t-xl border border-b-0 border-line bg-card ${scrolls ? '' : 'grow'}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center py-1 pl-4 pr-2">
              <Txt
                variant="heading"
                role="heading"
                aria-level={2}
                className="flex-1"
              >
                {title}
              </Txt>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {scrolls ? (
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4 pb-4">{children}</View>
              </ScrollView>
            ) : (
              children
            )}
            <RedFilter />
          </View>
        </KeyboardAvoidingView>
        <Toasts />
      </ThemeScope>
    </Modal>
  );
};
