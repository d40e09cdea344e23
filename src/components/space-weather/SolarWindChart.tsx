import { Circle, Path } from '@shopify/react-native-skia';

import { DAY_MS, MINUTE_MS } from '@/astro/constants';
import { Figure } from '@/components/Figure';
import type { WindReading } from '@/formats/solar-wind';
import { KM_PER_MILE } from '@/helpers/figures';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/hooks/usePalette';
import { useSettingsStore } from '@/stores/settings.store';

import { TimeChart } from './TimeChart';

interface SolarWindChartProps {
  /** Earliest first. */
  readings: WindReading[];
}

/** The line breaks across a longer silence. */
const LONGEST_GAP_MS = 30 * MINUTE_MS;
const END_MARGIN_MS = 20 * MINUTE_MS;
const LEVEL_STEP = 50;

export const SolarWindChart = ({ readings }: SolarWindChartProps) => {
  const palette = usePalette();
  const format = useFormat();
  const kmPerUnit = useSettingsStore(({ units }) =>
    units === 'metric' ? 1 : KM_PER_MILE,
  );
  const newest = readings.at(-1);
  if (!newest) return null;

  const points = readings.map(({ time, speedKmS }) => ({
    atMs: Date.parse(time),
    speed: speedKmS / kmPerUnit,
  }));
  const speeds = points.map(({ speed }) => speed);
  const low = Math.floor(Math.min(...speeds) / LEVEL_STEP) * LEVEL_STEP;
  const high = (Math.floor(Math.max(...speeds) / LEVEL_STEP) + 1) * LEVEL_STEP;
  const end = points.at(-1)!;

  return (
    <>
      <Figure
        label={`Speed, ${format.dayTime(newest.time)}`}
        value={format.speed(newest.speedKmS, 0)}
      />
      {points.length > 1 && (
        <TimeChart
          label={`Line chart of solar-wind speed over a day, from ${format.speed(readings[0]!.speedKmS, 0)} to ${format.speed(newest.speedKmS, 0)}`}
          span={{
            startMs: end.atMs - DAY_MS,
            endMs: end.atMs + END_MARGIN_MS,
          }}
          levels={[low, (low + high) / 2, high]}
          markEveryHours={6}
        >
          {({ x, y }) => (
            <>
              <Path
                path={points
                  .map(({ atMs, speed }, at) => {
                    const isJoined =
                      at > 0 && atMs - points[at - 1]!.atMs <= LONGEST_GAP_MS;
                    return `${isJoined ? 'L' : 'M'}${x(atMs).toFixed(1)} ${y(speed).toFixed(1)}`;
                  })
                  .join('')}
                style="stroke"
                strokeWidth={2}
                strokeJoin="round"
                color={palette.accent}
              />
              <Circle
                cx={x(end.atMs)}
                cy={y(end.speed)}
                r={3}
                color={palette.ink}
              />
            </>
          )}
        </TimeChart>
      )}
    </>
  );
};
