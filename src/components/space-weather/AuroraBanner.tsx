import { router } from 'expo-router';

import { describeStorm, stormIn } from '@/actions/aurora';
import { kpFeed } from '@/actions/space-weather';
import { Notice } from '@/components/Notice';
import { useLiveData } from '@/hooks/useLiveData';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

/** Shows while the measured Kp is at the user's threshold or above. */
export const AuroraBanner = () => {
  const { nowMs, ...report } = useLiveData(kpFeed);
  const threshold = useSettingsStore((settings) => settings.kpThreshold);
  const location = useLocationStore((state) => state.location);
  const storm = stormIn(report, threshold, nowMs);
  if (!storm) return null;
  const { title, body } = describeStorm(storm.kp, location);
  return (
    <Notice
      icon="aurora"
      tone="accent"
      title={title}
      text={body}
      onPress={() => router.push('/space-weather')}
    />
  );
};
