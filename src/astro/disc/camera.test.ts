import { cameraFigures, recordingSpan } from './camera';

test('camera figures match the plate scale 206.265 × µm ÷ mm', () => {
  const figures = cameraFigures(
    { focalLengthMm: 1000, pixelUm: 2.9, framesPerS: 60 },
    { sizeArcsec: 50, speedArcminS: 54, discRadiusArcmin: 16, durationS: 0.59 },
  );
  expect(figures.arcsecPerPixel).toBeCloseTo(0.59817, 5);
  expect(figures.satellitePixels).toBeCloseTo(83.6, 1);
  expect(figures.discPixels).toBeCloseTo(3210, 0);
  expect(figures.frames).toBe(35);
  expect(1 / figures.longestExposureS).toBeCloseTo(5417, 0);
});

test.each([
  [0.2, '11:59:49', '12:00:11'],
  [20, '11:58:59', '12:01:01'],
])('at ± %d s, recording runs from %s to %s', (timeS, start, end) => {
  expect(
    recordingSpan({
      time: '2026-08-18T12:00:00.400Z',
      durationS: 1,
      uncertainty: { timeS },
    }),
  ).toEqual({
    startMs: Date.parse(`2026-08-18T${start}Z`),
    endMs: Date.parse(`2026-08-18T${end}Z`),
  });
});
