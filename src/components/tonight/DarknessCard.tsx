import { View } from 'react-native';

import { MINUTE_MS } from '@/astro/constants';
import type { Night } from '@/astro/night-window';
import { darknessCountdown, toMinute } from '@/helpers/night-text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

import { Card } from '../Card';
import { Figure } from '../Figure';
import { Txt } from '../Txt';
import { NightTimeline } from './NightTimeline';

interface DarknessCardProps {
  night: Night;
}

export const DarknessCard = ({ night }: DarknessCardProps) => {
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const { dark, sunsetMs, sunriseMs } = night;
  const figure = (label: string, ms: number | null) => (
    <Figure
      stacked
      label={label}
      value={ms === null ? 'None' : format.pattern(toMinute(ms), 'EEE HH:mm')}
      className="flex-1"
    />
  );
  return (
    <Card title={darknessCountdown(night, nowMs)} testID="darkness-card">
      {night.isPolarDay ? (
        <Txt variant="label">
          There is no night here at this time of year, and no satellite can be
          seen.
        </Txt>
      ) : (
        <>
          <NightTimeline night={night} nowMs={nowMs} />
          <View className="flex-row gap-3">
            {figure('Sunset', sunsetMs)}
            {figure('Sunrise', sunriseMs)}
          </View>
          {dark && dark.startMs > night.startMs && (
            <View className="flex-row gap-3">
              {figure('Full darkness from', dark.startMs)}
              {figure('Full darkness until', dark.endMs)}
            </View>
          )}
          {!dark && (
            <Txt variant="label">
              No full darkness: the Sun stays within 18° of the horizon.
            </Txt>
          )}
        </>
      )}
    </Card>
  );
};
