import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Satellite } from '@/astro/types';
import { silhouettePath } from '@/helpers/models/silhouette';
import { usePalette } from '@/hooks/usePalette';

const SIZE = 104;
const FEWEST_CELLS = 8;
/** A finer grid than this would be a grey wash. */
const MOST_DRAWN_CELLS = 52;

interface PixelPreviewProps {
  modelAsset: Satellite['modelAsset'];
  /** Across the satellite. */
  pixels: number;
}

/** The satellite's outline on the grid of the camera's pixels. */
export const PixelPreview = ({ modelAsset, pixels }: PixelPreviewProps) => {
  const palette = usePalette();
  const outline = useMemo(() => silhouettePath(modelAsset), [modelAsset]);
  const cells = Math.max(FEWEST_CELLS, Math.ceil(1.2 * pixels));
  const cell = SIZE / cells;
  const grid = Array.from(
    { length: cells > MOST_DRAWN_CELLS ? 0 : cells },
    (_, at) => `M${at * cell} 0V${SIZE}M0 ${at * cell}H${SIZE}`,
  ).join('');
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={8} fill={palette.well} />
      <Path
        d={outline}
        fill={palette.ink}
        transform={`translate(${SIZE / 2} ${SIZE / 2}) scale(${pixels * cell})`}
      />
      {grid ? <Path d={grid} stroke={palette.line} strokeWidth={0.5} /> : null}
    </Svg>
  );
};
