import { HOME, ISS, NOW_MS, PASSES, summaryWith } from '@test/summary';
import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/astro/constants';
import { toMs } from '@/astro/time';

import { nextPassAnswer, tonightAnswer } from './spoken-answers';
import type { Summary } from './summary';
import { timelineOf } from './timeline';
import { watchScreen } from './watch-screen';
import { passCard, weatherCard } from './widget-cards';

const summary = summaryWith();
const firstEndMs = toMs(PASSES[0]!.visiblePart!.end.time);
const READERS = [
  passCard,
  weatherCard,
  watchScreen,
  nextPassAnswer,
  tonightAnswer,
];

test('the summary lists the passes to come in order, and holds no coordinates', () => {
  const later = summaryWith({
    nowMs: firstEndMs,
    passes: [...PASSES].reverse(),
  });
  expect(later.sky!.passes.map(({ id }) => id)).toEqual(
    PASSES.slice(1).map(({ id }) => id),
  );
  const text = JSON.stringify(summary);
  expect(text).not.toMatch(/"(pad)?(lat|lon)|elevationM/i);
  for (const value of [HOME.lat, -HOME.lon])
    expect(text).not.toContain(`${value}`);
});

test.each(READERS)(
  'the timeline of %p says at any moment what it would say then',
  (reader) => {
    const valueAt = reader as (of: Summary, ms: number) => unknown;
    const timeline = timelineOf(summary, valueAt);
    expect(timeline.every(({ fromMs }) => Number.isInteger(fromMs))).toBe(true);
    // iOS cannot store a null.
    expect(JSON.stringify(timeline)).not.toContain('null');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 7 * 24 * 60 }), (minutes) => {
        const ms = NOW_MS + minutes * 60_000;
        const shown = timeline.findLast(({ fromMs }) => fromMs <= ms)!;
        expect(shown.value).toEqual(valueAt(summary, ms));
      }),
    );
    expect(JSON.stringify(timeline.at(-1))).toContain('Open the app to update');
  },
);

test('the pass widget moves on when a pass ends, and links to the pass that it shows', () => {
  const [first, second] = timelineOf(summary, passCard);
  expect(first!.value).toMatchObject({
    heading: 'ISS',
    figure: 'Mon 22:24',
    detail: 'W to E, up to 86°',
    warning: '',
    url: `satpass://pass/${PASSES[0]!.id}`,
  });
  expect(second).toMatchObject({
    fromMs: firstEndMs,
    value: { url: `satpass://pass/${PASSES[1]!.id}` },
  });
});

test('orbits turn stale on every outlet at seven days, with the app closed', () => {
  const staleMs = toMs(ISS.element.epoch) + 7 * DAY_MS + 1;
  for (const reader of [passCard, watchScreen, nextPassAnswer]) {
    const stale = timelineOf<unknown>(summary, reader).find(({ value }) =>
      JSON.stringify(value).includes('Stale orbits'),
    );
    expect(stale!.fromMs).toBe(staleMs);
  }
  const months = summaryWith({ nowMs: NOW_MS + 40 * DAY_MS });
  expect(passCard(months, months.builtAtMs).warning).toMatch(/not reliable/);
});

test('an empty list says why', () => {
  expect(passCard(summaryWith({ passes: [] }), NOW_MS).detail).toBe(
    'No bright pass before Sunday',
  );
  const nowhere = summaryWith({ observer: null });
  expect(tonightAnswer(nowhere, NOW_MS)).toBe(
    'Open the app to set a location.',
  );
  expect(watchScreen(nowhere, NOW_MS).note).toMatch(/set a location/);
  expect(weatherCard(nowhere, NOW_MS).detail).toBe('Moderate storm (G2)');
});

test('a list that was cut short never claims that there is no pass', () => {
  const cut = summaryWith({ passes: Array(5).fill(PASSES).flat() });
  const lastEndMs = cut.sky!.passes.at(-1)!.endMs;
  expect(cut.sky!.untilMs).toBeLessThan(NOW_MS + 4 * DAY_MS);
  expect(passCard(cut, Math.max(lastEndMs, cut.sky!.untilMs)).detail).toBe(
    'Open the app to update',
  );
});

test('Kp goes from measured to forecast to unknown, and samples say so', () => {
  const at = (hours: number) => weatherCard(summary, NOW_MS + hours * HOUR_MS);
  expect(at(0)).toMatchObject({
    heading: 'Space weather',
    figure: 'Kp 6',
    footer: 'Next launch: Ocean Survey, Wed 19 Aug, 15:30',
    url: 'satpass://space-weather',
  });
  expect(at(25)).toMatchObject({ heading: 'Kp forecast', figure: 'Kp 6.67' });
  expect(at(60)).toMatchObject({ figure: '', warning: 'No recent Kp' });
  const sample = {
    ...summary,
    kp: { ...summary.kp, isSample: true },
    launches: { ...summary.launches, isSample: true },
  };
  expect(weatherCard(sample, NOW_MS)).toMatchObject({
    warning: 'Sample',
    footer: expect.stringMatching(/^Sample launch/),
  });
});

test('the watch and Siri say when and where to look', () => {
  expect(watchScreen(summary, NOW_MS).passes[0]!.lines).toEqual([
    'Appears W, 10° up',
    'Highest N, 86° up',
    'Ends E, 37° up',
    'Magnitude −4.2',
  ]);
  expect(nextPassAnswer(summary, NOW_MS)).toBe(
    'ISS appears on Monday at 10:24 PM in the west, and reaches 86 degrees in the north.',
  );
});

test('tonight’s clouds count for tonight only', () => {
  const cloudy = summaryWith({ cloudCover: 1 });
  expect(tonightAnswer(cloudy, NOW_MS)).toMatch(
    /^Poor: 0 out of 100\. Dark from/,
  );
  expect(tonightAnswer(cloudy, NOW_MS + DAY_MS)).toMatch(/clouds unknown/);
});
