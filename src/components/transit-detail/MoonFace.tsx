import { Canvas, Group } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { View } from 'react-native';

import { discFrame } from '@/astro/disc/frame';
import { litFraction, moonAspect } from '@/astro/disc/moon';
import { createSite } from '@/astro/frames';
import type { Observer } from '@/astro/types';
import { useSettingsStore } from '@/stores/settings.store';

import { BodyDisc, useMoonMap } from './BodyDisc';

interface MoonFaceProps {
  ms: number;
  observer: Observer;
  size: number;
}

/** The Moon as the observer sees it, zenith up: its real face, phase and tilt. */
export const MoonFace = ({ ms, observer, size }: MoonFaceProps) => {
  const redMode = useSettingsStore((settings) => settings.redMode);
  const moonMap = useMoonMap();
  const moon = useMemo(
    () => moonAspect(ms, discFrame('moon', createSite(observer), ms, 'zenith')),
    [ms, observer],
  );
  const half = size / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={`The Moon, ${Math.round(100 * litFraction(moon))}% lit`}
    >
      <Canvas style={{ width: size, height: size }}>
        <Group transform={[{ translateX: half }, { translateY: half }]}>
          <BodyDisc radius={half - 1} {...{ moon, moonMap, redMode }} />
        </Group>
      </Canvas>
    </View>
  );
};
