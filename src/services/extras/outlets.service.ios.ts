/* eslint-disable @typescript-eslint/no-require-imports -- These packages throw on import where their native half is missing. */
import { requireOptionalNativeModule } from 'expo';
import { isAvailable, setEntityCatalogAsync } from 'expo-app-intents';
import { TurboModuleRegistry } from 'react-native';
import type * as Watch from 'react-native-watch-connectivity';

import type * as Widgets from './ios-widgets';
import type { Outlets } from './types';

const showOnWatch: Outlets['showOnWatch'] = (version, timeline) =>
  (
    require('react-native-watch-connectivity') as typeof Watch
  ).updateApplicationContext({ version, timeline: JSON.stringify(timeline) });

const setAnswers: Outlets['setAnswers'] = (question, timeline) =>
  setEntityCatalogAsync(
    question,
    timeline.map(({ fromMs, value }) => ({ id: `${fromMs}`, title: value })),
  );

export const outlets: Outlets = {
  ...(requireOptionalNativeModule('ExpoWidgets')
    ? (require('./ios-widgets') as typeof Widgets).iosWidgets
    : {}),
  // Asking for the module also starts its session, which must be up before the first message.
  ...(TurboModuleRegistry.get('WatchConnectivity') ? { showOnWatch } : {}),
  ...(isAvailable() ? { setAnswers } : {}),
};
