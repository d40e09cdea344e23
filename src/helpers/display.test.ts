import {
  compassPoint,
  formatBearing,
  formatNumber,
  lengthFormat,
} from './figures';
import { channelsOf, paletteFor } from './theme';
import { formatAgo, formatDuration, timeFormat } from './times';

test('numbers, bearings and lengths', () => {
  expect([
    formatNumber(-0.04, 1),
    formatNumber(-1234.56, 1),
    formatNumber(16069),
  ]).toEqual(['0.0', '−1,234.6', '16,069']);
  expect([
    formatBearing(359.7),
    compassPoint(-22),
    compassPoint(60, 8),
  ]).toEqual(['0° N', 'NNW', 'NE']);
  expect([
    lengthFormat('imperial').distance(420),
    lengthFormat('imperial').height(100),
    lengthFormat('metric').speed(7.661),
  ]).toEqual(['261 mi', '328 ft', '7.66 km/s']);
});

test('times are in the zone asked for, which is named', () => {
  const time = '2026-08-22T03:04:05Z';
  expect(timeFormat('America/Los_Angeles').dayTime(time)).toBe(
    'Fri 21 Aug, 20:04',
  );
  expect(
    ['America/Los_Angeles', 'Asia/Kolkata', 'Etc/GMT+10', 'UTC'].map((zone) =>
      timeFormat(zone).zone(time),
    ),
  ).toEqual([
    'Los Angeles time (UTC−7)',
    'Kolkata time (UTC+5:30)',
    'UTC−10',
    'UTC',
  ]);
});

test('durations', () => {
  expect(
    [0, 61_000, 3_600_000, 90_061_000].map((ms) => formatDuration(ms)),
  ).toEqual(['0 s', '1 min 1 s', '1 h', '1 d 1 h']);
  expect([5000, 7_300_000].map(formatAgo)).toEqual(['just now', '2 h ago']);
});

test.each([false, true])(
  'text has a contrast of 4.5 or more (red mode: %s)',
  (redMode) => {
    const palette = paletteFor(redMode);
    const luminance = (name) =>
      channelsOf(palette[name])
        .map((value) =>
          value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
        )
        .reduce(
          (sum, value, at) => sum + value * [0.2126, 0.7152, 0.0722][at],
          0.05,
        );
    const pairs = [
      ...['ink', 'muted', 'accent', 'warning', 'danger'].flatMap((text) =>
        ['page', 'card', 'raised', 'well'].map((ground) => [text, ground]),
      ),
      ['ink', 'action'],
      ['ink', 'hazard'],
    ];
    expect(
      pairs.filter(
        ([text, ground]) => luminance(text) / luminance(ground) < 4.5,
      ),
    ).toEqual([]);
  },
);
