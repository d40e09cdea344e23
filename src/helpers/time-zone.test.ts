import fc from 'fast-check';

import { toIso } from '@/astro/time';

import { clockMarks } from './time-zone';
import { timeFormat } from './times';

test('times agree with the engine’s own in every zone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }),
      (timeZone, ms) =>
        expect(timeFormat(timeZone).pattern(ms, 'yyyy-MM-dd HH:mm:ss')).toBe(
          new Date(ms).toLocaleString('sv-SE', { timeZone }),
        ),
    ),
  );
});

test('the clocks change at the right second, and midnight is 00:00', () => {
  const { seconds } = timeFormat('Australia/Adelaide');
  expect(
    ['16:29:59', '16:30:00', '14:30:00'].map((time) =>
      seconds(`2026-10-03T${time}Z`),
    ),
  ).toEqual(['01:59:59', '03:00:00', '00:00:00']);
});

test('a zone that the device does not know gives UTC, and says so', () => {
  const format = timeFormat('America/Not_Yet');
  expect([format.time(0), format.zone(0)]).toEqual(['00:00', 'UTC']);
});

test('marks stay on local midnight across a change of the clocks', () => {
  const span = {
    startMs: Date.UTC(2026, 2, 7, 12),
    endMs: Date.UTC(2026, 2, 9, 12),
  };
  expect(clockMarks(span, 24, 'America/New_York').map(toIso)).toEqual([
    '2026-03-08T05:00:00.000Z',
    '2026-03-09T04:00:00.000Z',
  ]);
});
