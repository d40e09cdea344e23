import type { CalendarEntry } from '@/formats/calendar-entry';
import { writeIcs } from '@/formats/calendar-entry';

import { shareFile } from './share.service';

export const saveCalendarEntry = async (
  entry: CalendarEntry,
): Promise<string> => {
  await shareFile({
    name: `${entry.title.replace(/[^\p{L}\d]+/gu, '-').slice(0, 80)}.ics`,
    mimeType: 'text/calendar',
    text: writeIcs(entry),
  });
  return 'Saved as a calendar file. Open it to add the event.';
};
