import type { CalendarEntry } from '@/formats/calendar-entry';
import { messageOf } from '@/helpers/errors';
import { saveCalendarEntry } from '@/services/calendar.service';
import { showError, showNotice } from '@/services/toast.service';

/** Tells the user how it went, and returns whether it worked. */
export const addToCalendar = async (entry: CalendarEntry): Promise<boolean> => {
  try {
    showNotice(await saveCalendarEntry(entry));
    return true;
  } catch (error) {
    showError(`Not added. ${messageOf(error)}`);
    return false;
  }
};
