import type { Palette } from '@/helpers/theme';
import { paletteFor } from '@/helpers/theme';
import { useSettingsStore } from '@/stores/settings.store';

/** The theme's colours, for what class names cannot reach: icons, SVG and Skia. */
export const usePalette = (): Palette =>
  paletteFor(useSettingsStore((settings) => settings.redMode));
