import { useEffect, useState } from 'react';

import { MINUTE_MS, SECOND_MS } from '@/astro/constants';
import { now } from '@/services/clock.service';
import { pulse } from '@/services/haptics.service';

import { useIsOnScreen } from './useIsOnScreen';

const PULSED_SECONDS = 10;
const FINE_STEP_MS = 100;

/**
 * The ms left until a moment, negative after it. It steps by tenths within a minute of that moment,
 * pulses at each of the last ten seconds, and harder at zero.
 */
export const useCountdown = (targetMs: number): number => {
  const [nowMs, setNowMs] = useState(now);
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (!isOnScreen) return undefined;
    const secondsLeft = (ms: number): number =>
      Math.ceil((targetMs - ms) / SECOND_MS);
    let shown = secondsLeft(now());
    const tick = (): void => {
      const ms = now();
      const seconds = secondsLeft(ms);
      if (seconds !== shown && seconds >= 0 && seconds <= PULSED_SECONDS)
        pulse(seconds > 0 ? 'tick' : 'strike');
      shown = seconds;
      setNowMs(ms);
      const leftMs = targetMs - ms;
      const stepMs = Math.abs(leftMs) <= MINUTE_MS ? FINE_STEP_MS : SECOND_MS;
      timer = setTimeout(tick, ((leftMs % stepMs) + stepMs) % stepMs || stepMs);
    };
    let timer = setTimeout(tick);
    return () => clearTimeout(timer);
  }, [targetMs, isOnScreen]);

  return targetMs - nowMs;
};
