import { runJob } from './runner.service';

const mockSteps = { count: 0 };

jest.mock('./registry', () => ({
  *count(to) {
    for (let step = 1; step <= to; step++) {
      mockSteps.count++;
      yield { progress: step / to, items: step % 50_000 === 0 ? [step] : [] };
    }
  },
  *fail() {
    yield { progress: 0 };
    throw new RangeError('Latitude is out of range.');
  },
}));

test('a job delivers its results in order, with progress on the way', async () => {
  const onProgress = jest.fn();
  const items = await runJob('count', 300_000, { onProgress });
  expect(items).toEqual([50_000, 100_000, 150_000, 200_000, 250_000, 300_000]);
  expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
});

test('a short job is not held up by an endless one, which stops when told', async () => {
  const controller = new AbortController();
  const endless = runJob('count', 1e15, { signal: controller.signal });
  expect(await runJob('count', 50_000)).toEqual([50_000]);
  controller.abort();
  await endless;
  const { count } = mockSteps;
  await runJob('count', 10);
  expect(mockSteps.count).toBe(count + 10);
});

test("a job's error reaches its caller", async () => {
  await expect(runJob('fail', null)).rejects.toThrow(
    'Latitude is out of range.',
  );
});
