import { StyleSheet, View } from 'react-native';

import { DEG_PER_RAD } from '@/astro/constants';
import {
  formatCoordinates,
  formatCount,
  formatNumber,
} from '@/helpers/figures';
import { GLOBE_STYLE_NAMES, useSettingsStore } from '@/stores/settings.store';

import type { Engine } from './engine';
import { useInView } from './useInView';

const ZOOM_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

interface GlobeSummaryProps {
  engine: Engine;
  isLoaded: boolean;
}

/** The canvas in words, for screen readers. */
export const GlobeSummary = ({ engine, isLoaded }: GlobeSummaryProps) => {
  const style = useSettingsStore((settings) => settings.globeStyle);
  const { sunlit, shadowed } = useInView(engine);
  const { latRad, lonRad, zoom } = engine.camera();
  const centre = { lat: latRad * DEG_PER_RAD, lon: lonRad * DEG_PER_RAD };
  return (
    <View
      accessible
      role="img"
      testID="globe-summary"
      aria-busy={!isLoaded}
      aria-label={`Globe in the ${GLOBE_STYLE_NAMES[style]} style, centred on ${formatCoordinates(centre, 0)}, at zoom ${formatNumber(zoom, 1)}. ${formatCount(sunlit + shadowed, 'satellite')} in view: ${formatNumber(sunlit)} sunlit, ${formatNumber(shadowed)} in shadow.`}
      accessibilityActions={ZOOM_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        engine.steer((rig) =>
          rig.zoomBy(nativeEvent.actionName === 'zoomIn' ? 2 : 0.5),
        )
      }
      style={StyleSheet.absoluteFill}
    />
  );
};
