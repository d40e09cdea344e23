import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { SECOND_MS } from '@/astro/constants';
import type { Shot } from '@/astro/disc/shot';
import { useNow } from '@/hooks/useNow';
import { now } from '@/services/clock.service';
import { useCameraStore } from '@/stores/camera.store';

import { DiscCanvas } from './DiscCanvas';

/** No satellite is on the canvas for longer than it takes to move this far. */
const IN_VIEW_ARCMIN = 200;
const RESYNC_MS = 5 * SECOND_MS;

interface LiveDiscProps {
  shot: Shot;
  size: number;
}

/** The disc, with the satellite where it should be at this very moment. */
export const LiveDisc = ({ shot, size }: LiveDiscProps) => {
  const up = useCameraStore((camera) => camera.discUp);
  const seconds = useSharedValue(-Infinity);
  const nowMs = useNow(RESYNC_MS);
  const { ms, speedArcminS } = shot;

  useEffect(() => {
    const fromS = (now() - ms) / SECOND_MS;
    const runS = (2 * RESYNC_MS) / SECOND_MS;
    seconds.set(fromS);
    if (Math.abs(fromS) < runS + IN_VIEW_ARCMIN / speedArcminS)
      seconds.set(
        withTiming(fromS + runS, {
          duration: runS * SECOND_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
  }, [nowMs, ms, speedArcminS, seconds]);

  return <DiscCanvas {...{ shot, up, size, seconds }} />;
};
