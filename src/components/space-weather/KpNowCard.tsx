import { View } from 'react-native';

import { isKpCurrent } from '@/astro/aurora';
import { Card } from '@/components/Card';
import { Txt } from '@/components/Txt';
import type { KpReading } from '@/formats/kp';
import { describeKp } from '@/helpers/kp';
import { useFormat } from '@/hooks/useFormat';
import { useSettingsStore } from '@/stores/settings.store';

import { KpGauge } from './KpGauge';

interface KpNowCardProps {
  reading: KpReading;
  isSample: boolean;
  nowMs: number;
}

export const KpNowCard = ({
  reading: { kp, time },
  isSample,
  nowMs,
}: KpNowCardProps) => {
  const format = useFormat();
  const threshold = useSettingsStore((settings) => settings.kpThreshold);
  return (
    <Card testID="kp-now">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Txt variant="label">Geomagnetic activity</Txt>
          <Txt variant="title">{describeKp(kp)}</Txt>
          <Txt variant="label">
            {isSample
              ? 'Sample value'
              : `Measured from ${format.dayTime(time)}`}
          </Txt>
          {!isKpCurrent(time, nowMs) && (
            <Txt variant="label" tone="warning">
              Out of date
            </Txt>
          )}
        </View>
        <KpGauge kp={kp} threshold={threshold} />
      </View>
    </Card>
  );
};
