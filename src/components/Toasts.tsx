import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';
import Toast from 'react-native-toast-message';

import { Notice } from './Notice';

const renderToast = ({ type, text1, isVisible }: ToastConfigParams<unknown>) =>
  isVisible && text1 ? (
    <View aria-live="polite" className="w-full max-w-lg px-4">
      {type === 'error' ? (
        <Notice tone="danger" text={text1} />
      ) : (
        <Notice tone="accent" icon="check-circle-outline" text={text1} />
      )}
    </View>
  ) : null;

const config: ToastConfig = { success: renderToast, error: renderToast };

export const Toasts = () => (
  <Toast config={config} topOffset={useSafeAreaInsets().top + 8} />
);
