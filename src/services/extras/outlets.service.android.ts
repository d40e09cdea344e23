/* eslint-disable @typescript-eslint/no-require-imports -- expo-widgets throws on import where its native half is missing. */
import { requireOptionalNativeModule } from 'expo';

import type * as Widgets from './android-widgets';
import type { Outlets } from './types';

export const outlets: Outlets = requireOptionalNativeModule('ExpoWidgets')
  ? (require('./android-widgets') as typeof Widgets).androidWidgets
  : {};
