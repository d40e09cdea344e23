import type { SkSize } from '@shopify/react-native-skia';
import { useCallback } from 'react';

import type { SkyCamera } from '@/astro/sky-projection';
import type { SkyScene } from '@/astro/sky-scene';
import type { Vector3 } from '@/astro/vector';
import { useCanvasFont } from '@/hooks/useCanvasFont';
import { now } from '@/services/clock.service';
import { useSettingsStore } from '@/stores/settings.store';

import type { Painter } from '../FrameCanvas';
import { FrameCanvas } from '../FrameCanvas';
import { drawSky } from './draw-sky';
import { createSkyPen, SKY_FONT_PT } from './sky-pen';

interface SkyCanvasProps {
  scene: SkyScene;
  /** Must be memoised. Null draws nothing. */
  viewFor(
    size: SkSize,
    elapsedMs: number,
  ): { camera: SkyCamera; aim: Vector3 } | null;
  /** Between frames; 0 draws every one. */
  restMs: number;
}

/** The share of a frame that SGP4 may take, so that a large catalogue fills in without a stall. */
const ORBITS_BUDGET_MS = 8;

export const SkyCanvas = ({ scene, viewFor, restMs }: SkyCanvasProps) => {
  const font = useCanvasFont(SKY_FONT_PT);
  const redMode = useSettingsStore((settings) => settings.redMode);

  const open = useCallback((): Painter => {
    const pen = createSkyPen(font, redMode);
    return {
      paint: (canvas, size, elapsedMs) => {
        const ms = now();
        const isComplete = scene.advance(
          ms,
          () => now() - ms < ORBITS_BUDGET_MS,
        );
        const view = viewFor(size, elapsedMs);
        if (view) drawSky(canvas, pen, scene, view.camera, view.aim);
        return isComplete ? restMs : 0;
      },
      dispose: pen.dispose,
    };
  }, [font, redMode, scene, viewFor, restMs]);

  return <FrameCanvas open={open} />;
};
