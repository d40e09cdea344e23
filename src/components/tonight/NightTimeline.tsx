import { View } from 'react-native';

import type { Night } from '@/astro/night-window';
import { lengthMs } from '@/astro/night-window';
import type { Span } from '@/astro/time';

import { Icon } from '../Icon';

interface NightTimelineProps {
  night: Night;
  nowMs: number;
}

/** The night from left to right: twilight deepening into darkness, and below it the Moon's hours. */
export const NightTimeline = ({ night, nowMs }: NightTimelineProps) => {
  const percent = (ms: number) => `${(100 * ms) / lengthMs(night)}%` as const;
  const band = (span: Span, className: string) => (
    <View
      key={span.startMs}
      className={`absolute inset-y-0 ${className}`}
      style={{
        left: percent(span.startMs - night.startMs),
        width: percent(lengthMs(span)),
      }}
    />
  );
  return (
    <View aria-hidden className="gap-1">
      <View className="flex-row items-center gap-2">
        <Icon name="weather-sunset" size={16} color="muted" />
        <View className="h-5 flex-1 overflow-hidden rounded border border-line bg-shadow/80">
          <View className="absolute inset-0">
            {night.dusk && band(night.dusk, 'bg-well/60')}
          </View>
          {night.dark && band(night.dark, 'bg-well')}
          {nowMs > night.startMs && (
            <View
              className="absolute inset-y-0 w-0.5 bg-accent"
              style={{ left: percent(nowMs - night.startMs) }}
            />
          )}
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <Icon name="moon-waning-crescent" size={16} color="muted" />
        <View className="h-1 flex-1 overflow-hidden rounded-full bg-raised">
          {night.moonlit.map((span) => band(span, 'rounded-full bg-sunlit'))}
        </View>
      </View>
    </View>
  );
};
