import { layOutPlot } from './plot-layout';

const point = (azDeg: number, elDeg: number, visible: boolean) => ({
  azDeg,
  elDeg,
  visible,
});

test('the visible part of a track is told from the rest, and the arrow points onwards', () => {
  const plot = layOutPlot(
    64,
    [point(270, 0, true), point(0, 90, true), point(90, 0, false)],
    [],
  );
  expect(plot.seen).toBe('M61.0 32.0L32.0 32.0');
  expect(plot.unseen).toBe('M32.0 32.0L3.0 32.0');
  expect(plot.arrow).toEqual({
    path: expect.stringMatching(/^M27\.5 32/),
    isSeen: true,
  });
});

test('marks that nearly coincide all keep their labels, and those below the horizon go', () => {
  const marks = [44, 45, -5].map((elDeg) => ({
    azDeg: 180,
    elDeg,
    label: `at ${elDeg}`,
  }));
  const labels = layOutPlot(320, [], marks).words.filter(
    ({ tone }) => tone === 'ink',
  );
  expect(labels.map(({ text }) => text)).toEqual(['at 44', 'at 45']);
});
