import type { ComponentRef, ReactNode } from 'react';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { Engine } from './engine';
import { gesturesFor } from './gestures';
import { useWheelZoom } from './useWheelZoom';

interface GlobeTouchProps {
  engine: Engine | undefined;
  children: ReactNode;
}

export const GlobeTouch = ({ engine, children }: GlobeTouchProps) => {
  const areaRef = useRef<ComponentRef<typeof View>>(null);
  useWheelZoom(areaRef, engine);
  const gestures = useMemo(() => gesturesFor(engine), [engine]);
  const gesture = useSimultaneousGestures(
    usePanGesture(gestures.pan),
    usePinchGesture(gestures.pinch),
    useExclusiveGestures(
      useTapGesture(gestures.doubleTap),
      useTapGesture(gestures.tap),
    ),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View ref={areaRef} className="flex-1">
          {children}
        </View>
      </View>
    </GestureDetector>
  );
};
