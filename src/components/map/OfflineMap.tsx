import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { MapContent } from './MapView';
import { MapView } from './MapView';
import type { MapInset } from './types';

interface OfflineMapProps extends MapContent {
  /** Makes it a rounded box for a scrolling page. Without, it fills its parent. */
  height?: number;
  inset?: Partial<MapInset>;
}

/** A drag on the map moves the map, so some of the page must always show to scroll by. */
const MAX_SHARE_OF_WINDOW = 0.6;

/** The app's one map, drawn from bundled tiles. */
export const OfflineMap = ({ height, inset, ...content }: OfflineMapProps) => {
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  const [size, setSize] = useState<{ width: number; height: number }>();
  const { left = 0, bottom = 0 } = inset ?? {};
  const frame = useMemo(
    () => size && { ...size, inset: { left, bottom } },
    [size, left, bottom],
  );
  const isInPage = height !== undefined;

  return (
    <View
      className={`overflow-hidden bg-well ${isInPage ? 'rounded-xl' : 'flex-1'}`}
      style={isInPage ? { height: Math.min(height, maxHeight) } : undefined}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen has no size on the web.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {frame && <MapView {...content} frame={frame} isInPage={isInPage} />}
    </View>
  );
};
