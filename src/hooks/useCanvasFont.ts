import inter from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import type { SkFont } from '@shopify/react-native-skia';
import { useFont } from '@shopify/react-native-skia';

/** The font for text drawn by Skia. Null until it has loaded. */
export const useCanvasFont = (size: number): SkFont | null =>
  useFont(inter, size);
