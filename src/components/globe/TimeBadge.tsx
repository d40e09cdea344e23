import { useFormat } from '@/hooks/useFormat';

import { Badge } from '../Badge';
import { useShownTime } from './useShownTime';

interface TimeBadgeProps {
  onPress(): void;
}

/** Says whether the globe is live. */
export const TimeBadge = ({ onPress }: TimeBadgeProps) => {
  const { playback, shownMs } = useShownTime();
  const format = useFormat();
  return playback ? (
    <Badge label="Not live" dot="warning" onPress={onPress} />
  ) : (
    <Badge
      label={`Live ${format.time(shownMs)}`}
      dot="accent"
      onPress={onPress}
    />
  );
};
