import { storesRestored } from '@/stores/restore';

import { watchAurora } from './aurora';
import { loadCatalog } from './catalog';
import { watchLocation } from './location';
import { watchReminders } from './reminders';
import { watchSavedTransits } from './saved-transits';
import { watchSources } from './sources';

/** Reads everything that the first screen needs. */
export const restoreApp = async (): Promise<void> => {
  await storesRestored();
  await loadCatalog();
};

/** Each starts work that follows the stores while the app is open, and returns how to stop it. */
const WATCHERS: (() => () => void)[] = [
  watchLocation,
  watchSources,
  watchAurora,
  watchSavedTransits,
  watchReminders,
];

export const startWatchers = (): (() => void) => {
  const stops = WATCHERS.map((start) => start());
  return () => stops.forEach((stop) => stop());
};
