import { act, renderHook } from '@testing-library/react-native';

import { pulse } from '@/services/haptics.service';

import { useCountdown } from './useCountdown';

jest.mock('@/services/haptics.service', () => ({ pulse: jest.fn() }));
jest.mock('./useIsOnScreen', () => ({ useIsOnScreen: () => true }));

afterEach(() => jest.useRealTimers());

test('it pulses exactly on each of the last ten seconds, and once at zero', async () => {
  jest.useFakeTimers({ now: 0 });
  const targetMs = 70_437;
  const pulses: [string, number][] = [];
  jest
    .mocked(pulse)
    .mockImplementation(
      (kind) => void pulses.push([kind, targetMs - Date.now()]),
    );

  const { result } = await renderHook(() => useCountdown(targetMs));
  await act(() => jest.advanceTimersByTime(targetMs + 5000));

  expect(pulses).toEqual([
    ...[10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map((seconds) => [
      'tick',
      1000 * seconds,
    ]),
    ['strike', 0],
  ]);
  expect(result.current).toBe(-5000);
});
