import type { SkCanvas, SkPicture, SkSize } from '@shopify/react-native-skia';
import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useIsOnScreen } from '@/hooks/useIsOnScreen';

export interface Painter {
  /** Returns how many ms may pass before the next frame; Infinity waits to be woken. */
  paint(canvas: SkCanvas, size: SkSize, elapsedMs: number): number;
  dispose(): void;
}

interface FrameCanvasProps {
  /** Must be memoised. `wake` asks for a frame. */
  open(wake: () => void): Painter;
  /** Draws twice as fine on coarse screens, for meshes, whose edges Skia does not smooth. */
  supersample?: boolean;
}

const LONGEST_STEP_MS = 100;

const record = (draw: (canvas: SkCanvas) => void): SkPicture => {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
};

let blank: SkPicture | undefined;

/** Fills its parent with frames drawn outside React, and only while the screen shows. */
export const FrameCanvas = ({ open, supersample }: FrameCanvasProps) => {
  const isOnScreen = useIsOnScreen();
  const [size, setSize] = useState<SkSize>();
  const picture = useSharedValue((blank ??= record(() => undefined)));
  const fineness = supersample && PixelRatio.get() < 3 ? 2 : 1;

  // A phone's garbage collector frees old pictures. It cannot see CanvasKit's memory.
  const [unfreed] = useState<SkPicture[]>([]);
  useEffect(
    () => () => {
      picture.set(blank!);
      for (const old of unfreed.splice(0)) old.dispose();
    },
    [picture, unfreed],
  );

  useEffect(() => {
    if (!isOnScreen || !size) return undefined;
    let request: number | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let lastMs: number | undefined;

    const frame = (ms: number): void => {
      request = undefined;
      const elapsedMs = Math.min(LONGEST_STEP_MS, ms - (lastMs ?? ms));
      let waitMs = 0;
      const next = record((canvas) => {
        canvas.scale(fineness, fineness);
        waitMs = painter.paint(canvas, size, elapsedMs);
      });
      picture.set(next);
      if (Platform.OS === 'web' && unfreed.push(next) > 1)
        unfreed.shift()!.dispose();
      lastMs = waitMs === 0 ? ms : undefined;
      if (waitMs === 0) wake();
      else if (waitMs < Infinity) timer = setTimeout(wake, waitMs);
    };
    const wake = (): void => {
      clearTimeout(timer);
      request ??= requestAnimationFrame(frame);
    };

    const painter = open(wake);
    wake();
    return () => {
      clearTimeout(timer);
      if (request !== undefined) cancelAnimationFrame(request);
      painter.dispose();
    };
  }, [isOnScreen, size, open, fineness, picture, unfreed]);

  const scene = useMemo(() => <Picture picture={picture} />, [picture]);
  return (
    <View
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen has no size on the web.
        if (layout.width > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && (
        <View
          style={{
            position: 'absolute',
            width: size.width * fineness,
            height: size.height * fineness,
            transformOrigin: 'top left',
            transform: [{ scale: 1 / fineness }],
          }}
        >
          <Canvas style={{ width: '100%', height: '100%' }}>{scene}</Canvas>
        </View>
      )}
    </View>
  );
};
