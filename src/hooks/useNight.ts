import { useState } from 'react';

import { MINUTE_MS } from '@/astro/constants';
import type { Night } from '@/astro/night-window';
import { nightAt } from '@/astro/night-window';
import type { Observer } from '@/astro/types';

import { useNow } from './useNow';

/** The same object until the night is over, the observer moves or the clock is put back. */
export const useNight = (observer: Observer): Night => {
  const nowMs = useNow(MINUTE_MS);
  const find = () => ({ observer, nowMs, night: nightAt(observer, nowMs) });
  const [found, setFound] = useState(find);
  if (
    found.observer === observer &&
    nowMs >= found.nowMs &&
    nowMs < found.night.overMs
  )
    return found.night;
  const next = find();
  setFound(next);
  return next.night;
};
