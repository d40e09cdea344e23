import type { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';

import { GLOBE_STYLES, useSettingsStore } from '@/stores/settings.store';

import type { EarthMaps } from './paint/earth-maps';
import { loadEarthMaps } from './paint/earth-maps';
import { MAP_SIZES } from './paint/map-files';
import { showPicture } from './paint/show-picture';
import { createSkiaSketch } from './paint/skia-sketch';
import { viewOf } from './scene/view';

export const PREVIEW_PT = 62;

/** Dusk over Europe and Africa, which shows each style's day and night. */
const CAMERA = { latRad: 0.45, lonRad: 0.4, zoom: 0.82 };
const DUSK_MS = Date.UTC(2026, 2, 20, 15, 10);

/** Draws the styles side by side in the SkiaPictureView that takes the ref. */
export const useStylePreviews = (width: number | undefined) => {
  const viewRef = useRef<SkiaPictureView>(null);
  const isRed = useSettingsStore((settings) => settings.redMode);
  const [maps, setMaps] = useState<EarthMaps>();

  // If the maps cannot be read the previews stay plain, and the globe itself says why.
  useEffect(
    () => void loadEarthMaps(MAP_SIZES[0]!).then(setMaps, () => {}),
    [],
  );

  useEffect(() => {
    if (!width || !viewRef.current) return undefined;
    const skia = createSkiaSketch({ maps, isRed, font: null, haloColor: '' });
    const strip = {
      width,
      height: PREVIEW_PT,
      centreX: 0,
      centreY: PREVIEW_PT / 2,
      pixelRatio: PixelRatio.get(),
    };
    const picture = skia.picture(strip, () =>
      GLOBE_STYLES.forEach((style, at) => {
        const viewport = {
          ...strip,
          centreX: (width * (at + 0.5)) / GLOBE_STYLES.length,
        };
        const clouds = { opacity: Number(style === 'realistic'), turns: 0 };
        skia.sketch.earth(
          viewOf(CAMERA, viewport, DUSK_MS),
          maps ? style : 'loading',
          1,
          clouds,
        );
      }),
    );
    skia.dispose();
    showPicture(viewRef.current, picture);
    return () => picture.dispose();
  }, [width, maps, isRed]);

  return viewRef;
};
