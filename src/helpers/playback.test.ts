import { DAY_MS, HOUR_MS } from '@/astro/constants';

import { changePlayback, rateAt, shownAt } from './playback';

test('without playback the clock is live', () => {
  expect([shownAt(null, 5), rateAt(null, 5)]).toEqual([5, 1]);
});

test('a change of rate carries on from the moment on show', () => {
  const fast = changePlayback(null, 0, { rate: 1000 });
  const paused = changePlayback(fast, 3600, { rate: 0 });
  expect(shownAt(paused, 99_000)).toBe(HOUR_MS);
});

test('playback stops a day from its middle', () => {
  const fast = changePlayback(null, 0, { rate: 1000 });
  expect([shownAt(fast, HOUR_MS), rateAt(fast, HOUR_MS)]).toEqual([DAY_MS, 0]);
});
