import { SECOND_MS } from '@/astro/constants';
import { rateAt, shownAt } from '@/helpers/playback';
import { useNow } from '@/hooks/useNow';
import { useGlobeSessionStore } from '@/stores/globe.store';

/** The moment on the globe, often enough for a readout. */
export const useShownTime = () => {
  const playback = useGlobeSessionStore((session) => session.playback);
  const tickMs = useNow(
    playback && playback.rate > 1 ? SECOND_MS / 4 : SECOND_MS,
  );
  const nowMs = Math.max(tickMs, playback?.setAtMs ?? 0);
  return {
    playback,
    nowMs,
    shownMs: shownAt(playback, nowMs),
    rate: rateAt(playback, nowMs),
  };
};
