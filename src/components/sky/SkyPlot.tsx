import { Platform, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';

import type { SkyMark, TrackPoint } from './plot-layout';
import { layOutPlot, PLOT_FONT_PT } from './plot-layout';

interface SkyPlotProps {
  /** Width and height. Below 120 pt it is a thumbnail, without words. */
  size: number;
  /** What the plot shows, for screen readers. */
  label: string;
  /** In order of time. */
  track: TrackPoint[];
  marks?: SkyMark[];
}

/** A browser's default for SVG text has serifs; a phone's is the system font. */
const FONT = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

/** A path across the sky, seen from below. It is solid where visible and dotted elsewhere. */
export const SkyPlot = ({ size, label, track, marks = [] }: SkyPlotProps) => {
  const palette = usePalette();
  const plot = layOutPlot(size, track, marks);
  const middle = { cx: size / 2, cy: size / 2 };
  const weight = plot.isThumbnail ? 2 : 3;
  const markColors = {
    point: palette.ink,
    now: palette.sunlit,
    moon: palette.muted,
  };
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} aria-hidden>
        <Circle
          {...middle}
          r={plot.radius}
          fill={palette.well}
          stroke={palette.muted}
          strokeOpacity={0.5}
        />
        <G fill="none" stroke={palette.line} strokeLinecap="round">
          {plot.ringRadii.map((r) => (
            <Circle key={r} {...middle} r={r} />
          ))}
          <Path d={plot.grid} />
          <Path
            d={plot.unseen}
            stroke={palette.muted}
            strokeWidth={weight / 2 + 0.25}
            strokeDasharray={[0.1, weight + 1.5]}
          />
          <Path
            d={plot.seen}
            stroke={palette.accent}
            strokeWidth={weight}
            strokeLinejoin="round"
          />
        </G>
        <Path
          d={plot.arrow.path}
          fill={plot.arrow.isSeen ? palette.accent : palette.muted}
        />
        {plot.dots.map(({ x, y, r, kind }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={r}
            fill={markColors[kind]}
            stroke={palette.well}
            strokeWidth={1.5}
          />
        ))}
        {plot.words.map(({ x, y, text, tone }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            fill={palette[tone]}
            fontFamily={FONT}
            fontSize={plot.isThumbnail ? 9 : PLOT_FONT_PT}
            fontWeight="500"
            textAnchor="middle"
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
};
