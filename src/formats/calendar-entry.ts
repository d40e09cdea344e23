import { createEvent } from 'ics';

/** Times are ISO strings or ms since 1970. The text holds no coordinates. */
export interface CalendarEntry {
  title: string;
  start: string | number;
  end: string | number;
  notes: string;
}

/** The library escapes text and CRLF, but lets a lone CR and other control characters through. */
const printable = (text: string): string =>
  text.replace(/\r\n?/g, '\n').replace(/[^\n\t -~\u00a0-\uffff]/g, ' ');

/** One event as an iCalendar file. */
export const writeIcs = (entry: CalendarEntry): string => {
  const { error, value } = createEvent({
    productId: 'Satellite Pass Tracker',
    title: printable(entry.title),
    description: printable(entry.notes),
    start: +new Date(entry.start),
    end: +new Date(entry.end),
  });
  if (!value) throw error;
  return value;
};
