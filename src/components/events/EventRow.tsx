import { View } from 'react-native';

import type { SkyEvent } from '@/astro/sky-events';
import { formatDuration } from '@/helpers/times';
import { useFormat } from '@/hooks/useFormat';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Txt } from '../Txt';

const ICONS: Record<SkyEvent['type'], IconName> = {
  meteor: 'meteor',
  solarEclipse: 'white-balance-sunny',
  lunarEclipse: 'moon-waning-crescent',
  fullMoon: 'circle',
  newMoon: 'circle-outline',
};

interface EventRowProps {
  event: SkyEvent;
  nowMs: number;
}

export const EventRow = ({ event, nowMs }: EventRowProps) => {
  const format = useFormat();
  const untilMs = Date.parse(event.peakTime) - nowMs;
  // A shower's peak is known to a few hours at best.
  const when =
    event.type === 'meteor'
      ? format.pattern(event.peakTime, "EEE d MMM, 'about' HH:00")
      : format.dayTime(event.peakTime);
  return (
    <View className="mb-2 rounded-xl border border-line/50 bg-card px-4 py-1.5">
      <ListRow
        icon={ICONS[event.type]}
        title={event.title}
        subtitle={event.detail ? `${when}\n${event.detail}` : when}
        trailing={
          <Txt variant="label" tone="accent" className="pl-2 font-medium">
            {untilMs > 0 ? `in ${formatDuration(untilMs)}` : 'Now'}
          </Txt>
        }
      />
    </View>
  );
};
