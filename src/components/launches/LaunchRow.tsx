import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Txt } from '@/components/Txt';
import type { Launch } from '@/formats/launches';
import { LAUNCH_STATUSES, splitLaunchName } from '@/helpers/launches';

import { Countdown } from './Countdown';

interface LaunchRowProps {
  launch: Launch;
  isSample: boolean;
}

export const LaunchRow = ({ launch, isSample }: LaunchRowProps) => {
  const { mission, rocket } = splitLaunchName(launch.name);
  return (
    <Pressable
      role="button"
      testID="launch-row"
      onPress={() =>
        router.push({ pathname: '/launch/[id]', params: { id: launch.id } })
      }
      className="mb-3 active:opacity-70"
    >
      <Card>
        <View>
          <Txt variant="heading">{mission}</Txt>
          <Txt variant="label">
            {[rocket, launch.provider].filter(Boolean).join(' · ')}
          </Txt>
        </View>
        <View className="flex-row flex-wrap items-end justify-between gap-2">
          <View className="shrink">
            <Countdown launch={launch} />
          </View>
          <View className="shrink flex-row gap-2">
            {isSample && <Badge label="Sample" />}
            <Badge {...LAUNCH_STATUSES[launch.status]} />
          </View>
        </View>
      </Card>
    </Pressable>
  );
};
