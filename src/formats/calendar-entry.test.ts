import fc from 'fast-check';

import { writeIcs } from './calendar-entry';

const times = { start: '2026-08-18T02:30:05.400Z', end: 1787020805000 };

const lines = (title: string, notes: string): string[] =>
  writeIcs({ ...times, title, notes })
    .replace(/\r\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);

test('times are UTC, and commas and line breaks stay text', () => {
  expect(lines('ISS; pass, bright', 'a\rEND:VEVENT')).toEqual(
    expect.arrayContaining([
      'DTSTART:20260818T023005Z',
      'DTEND:20260818T024005Z',
      'SUMMARY:ISS\\; pass\\, bright',
      'DESCRIPTION:a\\nEND:VEVENT',
    ]),
  );
});

test('no text adds a line to the file', () => {
  const text = fc.string({
    unit: 'binary-ascii',
    minLength: 1,
    maxLength: 200,
  });
  const count = lines('a', 'b').length;
  fc.assert(
    fc.property(text, text, (title, notes) => {
      expect(lines(title, notes)).toHaveLength(count);
    }),
  );
});
