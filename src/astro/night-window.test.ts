import { anyObserver } from '@test/elements';
import { cases } from '@test/fixtures/reference/nights.json';
import fc from 'fast-check';

import { darknessCountdown, toMinute } from '@/helpers/night-text';
import { timeFormat } from '@/helpers/times';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './constants';
import { moonPhaseName } from './moon-phase';
import { lengthMs, nightAt } from './night-window';
import { scoreNight } from './stargazing-score';
import { toMs } from './time';

const at = (lat: number, lon: number, time: string) =>
  nightAt({ lat, lon, elevationM: 0 }, toMs(time));

const shown = (ms: number | null, zone = 'UTC') =>
  timeFormat(zone).dayTime(toMinute(ms!));

test.each(
  cases.filter(({ sunset, sunrise }) => sunset && sunrise && sunset < sunrise),
)(
  'the window and darkness of night $id match Skyfield',
  ({ observer, sunset, sunrise, astroDusk, astroDawn }) => {
    const night = nightAt(observer, toMs(sunset!) + MINUTE_MS);
    expect(Math.abs(night.startMs - toMs(sunset!))).toBeLessThan(30_000);
    expect(Math.abs(night.endMs - toMs(sunrise!))).toBeLessThan(30_000);
    const darkMs = astroDusk ? toMs(astroDawn!) - toMs(astroDusk) : 0;
    expect(scoreNight(night, null).darkness).toBeCloseTo(
      darkMs / (toMs(sunrise!) - toMs(sunset!)),
      2,
    );
  },
);

test('everywhere, tonight is one lasting night with a finite score', () => {
  fc.assert(
    fc.property(
      anyObserver,
      fc.integer({ min: toMs('2026-01-01'), max: toMs('2028-01-01') }),
      (observer, nowMs) => {
        const night = nightAt(observer, nowMs);
        expect(night.overMs).toBeGreaterThan(nowMs);
        expect(night.startMs).toBeLessThan(nowMs + 1.5 * DAY_MS);
        expect(lengthMs(night)).toBeLessThan(DAY_MS + MINUTE_MS);
        expect(nightAt(observer, night.overMs - 1)).toEqual(night);
        const { score } = scoreNight(night, null);
        expect(score >= 0 && score <= 100).toBe(true);
        expect(darknessCountdown(night, nowMs)).not.toMatch(/NaN|\b0 s/);
      },
    ),
    { numRuns: 200 },
  );
});

test('the score is 100 × D × (1 − 0.6 M) × (1 − C)', () => {
  const hours = (from: number, to: number) => ({
    startMs: from * HOUR_MS,
    endMs: to * HOUR_MS,
  });
  const night = {
    ...at(0, 0, '2026-03-01'),
    ...hours(0, 10),
    dark: hours(1, 9),
    moonlit: [hours(0, 2), hours(7, 10)],
    moonIllumination: 0.8,
  };
  expect(scoreNight(night, null)).toEqual({
    score: 61,
    darkness: 0.8,
    moonlight: 0.4,
    cloudCover: null,
  });
  expect(scoreNight(night, 0.25).score).toBe(46);
  expect(scoreNight(night, 1).score).toBe(0);
});

test('a night without astronomical darkness scores 0', () => {
  const night = at(52.5, 13.4, '2018-06-07T12:00:00Z');
  expect(shown(night.sunsetMs)).toBe('Thu 7 Jun, 19:25');
  expect(night.dark).toBeNull();
  expect(scoreNight(night, null)).toMatchObject({ score: 0, darkness: 0 });
});

test('under the midnight sun there is no sunset', () => {
  const night = at(66.1, 29.7, '2020-06-11T12:00:00Z');
  expect(darknessCountdown(night, night.startMs)).toBe('Sun does not set');
  expect(night).toMatchObject({ sunsetMs: null, sunriseMs: null });
  expect(scoreNight(night, null).score).toBe(0);
});

test('the polar night runs from noon to noon', () => {
  const night = at(78.2, 15.6, '2026-12-21T20:00:00Z');
  expect(night).toMatchObject({ sunsetMs: null, isPolarDay: false });
  expect(shown(night.startMs)).toBe('Mon 21 Dec, 10:56');
  expect(shown(night.endMs)).toBe('Tue 22 Dec, 10:56');
});

test('sunrise and sunset keep their own day far from Greenwich', () => {
  const { sunriseMs } = at(40, -85.5, '2019-02-11T06:00:00Z');
  const { sunsetMs } = at(40, -85.5, '2019-02-11T13:00:00Z');
  expect(shown(sunriseMs)).toBe('Mon 11 Feb, 12:40');
  expect(shown(sunsetMs)).toBe('Mon 11 Feb, 23:13');
});

test('a moonset after local midnight carries the next day', () => {
  const { moonEvents } = at(60, 30, '2023-11-21T10:00:00Z');
  expect(
    moonEvents.map(({ kind, ms }) => [kind, shown(ms, 'Europe/Moscow')]),
  ).toEqual([
    ['rise', 'Tue 21 Nov, 15:13'],
    ['set', 'Wed 22 Nov, 01:30'],
  ]);
});

test('the countdown follows the night', () => {
  const night = at(51.5, -0.1, '2026-08-17T18:00:00Z');
  const says = (time: string) => darknessCountdown(night, toMs(time));
  expect(says('2026-08-17T18:00:00Z')).toMatch(/^Dark in 3 h/);
  expect(says('2026-08-17T23:00:00Z')).toMatch(/^Dark for another 3 h/);
  expect(says('2026-08-18T03:00:00Z')).toMatch(/^Sunrise in 1 h/);
});

test.each([
  ['2026-08-12T18:00:00Z', 'New Moon'],
  ['2026-08-17T00:00:00Z', 'Waxing crescent'],
  ['2026-08-28T04:00:00Z', 'Full Moon'],
  ['2026-09-01T00:00:00Z', 'Waning gibbous'],
])('the phase at %s is %s', (time, name) => {
  expect(moonPhaseName(toMs(time))).toBe(name);
});
