import {
  EntityTypes,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEntry } from '@/formats/calendar-entry';

/** Android has no default calendar. */
const calendarToWrite = async () => {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const writable = (await getCalendars(EntityTypes.EVENT)).filter(
    (calendar) => calendar.allowsModifications,
  );
  return writable.find((calendar) => calendar.isPrimary) ?? writable[0];
};

/** Returns a sentence that says what was done, and throws one that says why not. */
export const saveCalendarEntry = async ({
  title,
  start,
  end,
  notes,
}: CalendarEntry): Promise<string> => {
  const writeOnly = Platform.OS === 'ios';
  if (!(await requestCalendarPermissions(writeOnly)).granted)
    throw new Error(
      'Calendar permission was denied. Allow it in the system settings.',
    );
  const calendar = await calendarToWrite();
  if (!calendar)
    throw new Error('This device has no calendar that takes new events.');
  await calendar.createEvent({
    title,
    notes,
    startDate: new Date(start),
    endDate: new Date(end),
  });
  return 'Added to your calendar.';
};
