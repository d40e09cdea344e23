import { refreshAurora } from './aurora';
import { publishSummary } from './extras';
import { resyncReminders } from './reminders';
import { recheckSavedTransits } from './saved-transits';
import { refreshSources } from './sources';
import { restoreApp } from './startup';

/** One turn with the app closed. The system may cut it short, so the quick and urgent parts go first. */
export const refreshInBackground = async (): Promise<void> => {
  await restoreApp();
  await refreshAurora();
  await refreshSources();
  await recheckSavedTransits();
  await resyncReminders();
  await publishSummary();
};
