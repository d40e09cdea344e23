import Toast from 'react-native-toast-message';

export const showNotice = (text: string): void =>
  Toast.show({ type: 'success', text1: text });

export const showError = (text: string): void =>
  Toast.show({ type: 'error', text1: text, visibilityTime: 7000 });
