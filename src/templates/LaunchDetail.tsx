import { router, useLocalSearchParams } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { launchFeed } from '@/actions/launches';
import { AwaitingFeed } from '@/components/AwaitingFeed';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Figure } from '@/components/Figure';
import { Countdown } from '@/components/launches/Countdown';
import { LockScreenToggle } from '@/components/launches/LockScreenToggle';
import { PadMap } from '@/components/launches/PadMap';
import { FeedStatusLine } from '@/components/orbits/FeedStatusLine';
import { CalendarButton } from '@/components/reminders/CalendarButton';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import {
  hasLaunchTime,
  isLaunchOver,
  LAUNCH_STATUSES,
  launchCalendarEntry,
  splitLaunchName,
} from '@/helpers/launches';
import { useFormat } from '@/hooks/useFormat';
import { useLiveData } from '@/hooks/useLiveData';

export const LaunchDetail = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { width, fontScale } = useWindowDimensions();
  const format = useFormat();
  const {
    data: launches,
    isSample,
    hasFailed,
    nowMs,
  } = useLiveData(launchFeed);
  const launch = launches?.find((each) => each.id === id);

  if (!launch)
    return (
      <Screen title="Launch">
        <FeedStatusLine feed={launchFeed} />
        {launches ? (
          <EmptyState
            icon="rocket-outline"
            title="This launch is not on the list"
            text="It may have flown, or moved to a later date."
            action={{
              label: 'See all launches',
              onPress: () => router.dismissTo('/launches'),
            }}
          />
        ) : (
          <AwaitingFeed what="launches" hasFailed={hasFailed} />
        )}
      </Screen>
    );

  const { mission, rocket } = splitLaunchName(launch.name);
  const { netTime, windowEnd } = launch;
  const isTimed = hasLaunchTime(launch);
  const canCountDown = isTimed && !isLaunchOver(launch, nowMs);

  return (
    <Screen title={mission} subtitle={format.zone(netTime)}>
      <FeedStatusLine feed={launchFeed} />
      <Card>
        <View className="items-start gap-1">
          <Badge {...LAUNCH_STATUSES[launch.status]} />
          <Countdown large={width / fontScale >= 360} launch={launch} />
        </View>
        {isTimed && windowEnd && windowEnd > netTime && (
          <Figure label="Window closes" value={format.dayTime(windowEnd)} />
        )}
        {canCountDown && (
          <CalendarButton entry={launchCalendarEntry(launch, isSample)} />
        )}
        <LockScreenToggle launchId={launch.id} canCountDown={canCountDown} />
        {!isTimed && (
          <Txt variant="label">
            A countdown and a calendar entry need a launch time.
          </Txt>
        )}
      </Card>
      <PadMap launch={launch} />
      <Card title="Mission">
        <Txt selectable tone={launch.description ? 'ink' : 'muted'}>
          {launch.description ?? 'The source gives no description.'}
        </Txt>
        <Figure label="Provider" value={launch.provider} />
        {rocket && <Figure label="Rocket" value={rocket} />}
        <Figure label="Pad" value={launch.padName} />
        {launch.siteName && <Figure label="Site" value={launch.siteName} />}
      </Card>
    </Screen>
  );
};
