import type { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { messageOf } from '@/helpers/errors';
import type { Playback } from '@/helpers/playback';
import { useCanvasFont } from '@/hooks/useCanvasFont';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

import type { Engine } from './engine';
import { createEngine } from './engine';
import { showPicture } from './paint/show-picture';
import { homeCamera } from './scene/aims';
import type { Content } from './scene/content';
import { LABEL_SIZE_PT } from './scene/sketch';
import type { Viewport } from './scene/view';
import { useRealClouds } from './useRealClouds';

/**
 * Runs a globe in the SkiaPictureView that takes `viewRef`, while its screen shows. `content` and
 * `viewport` must be memoised; the viewport is null until it has been measured.
 */
export const useEngine = (
  content: Content,
  viewport: Viewport | null,
  playback: Playback | null,
) => {
  const viewRef = useRef<SkiaPictureView>(null);
  const [engine, setEngine] = useState<Engine>();
  const [isLoaded, setIsLoaded] = useState(false);
  const [problem, setProblem] = useState<string>();
  const style = useSettingsStore((settings) => settings.globeStyle);
  const isRed = useSettingsStore((settings) => settings.redMode);
  const font = useCanvasFont(LABEL_SIZE_PT);
  const cloudPicture = useRealClouds()?.jpegBase64;
  const isCalm = useReducedMotion();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    const created = createEngine({
      camera: homeCamera(useLocationStore.getState().location),
      isCalm,
      show: (picture) =>
        viewRef.current && showPicture(viewRef.current, picture),
      onLoad: (error) => {
        setIsLoaded(true);
        setProblem(error ? messageOf(error) : undefined);
      },
    });

    setEngine(created);
    return created.dispose;
  }, [isCalm]);

  useEffect(() => {
    engine?.update(
      isOnScreen && viewport
        ? { content, style, viewport, playback, font, isRed, cloudPicture }
        : null,
    );
    return () => engine?.update(null);
  }, [
    engine,
    isOnScreen,
    content,
    style,
    viewport,
    playback,
    font,
    isRed,
    cloudPicture,
  ]);

  return { viewRef, engine, isLoaded, problem };
};
