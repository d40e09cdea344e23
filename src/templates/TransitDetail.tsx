import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCallback, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { dismissNews, saveTransit } from '@/actions/saved-transits';
import type { Observer } from '@/astro/types';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { StaleOrbitsNotice } from '@/components/orbits/StaleOrbitsNotice';
import { Screen } from '@/components/Screen';
import { DiscCard } from '@/components/transit-detail/DiscCard';
import { PlanCard } from '@/components/transit-detail/PlanCard';
import { ShotFigures } from '@/components/transit-detail/ShotFigures';
import { ShotHeadline } from '@/components/transit-detail/ShotHeadline';
import { ShotNotices } from '@/components/transit-detail/ShotNotices';
import { ShotUnavailable } from '@/components/transit-detail/ShotUnavailable';
import { SpotSection } from '@/components/transit-detail/SpotSection';
import { shotTitle } from '@/helpers/shot-text';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useSettled } from '@/hooks/useSettled';
import type { OpenShot } from '@/hooks/useShot';
import { useShot } from '@/hooks/useShot';
import { useTrialSpotsStore } from '@/stores/saved-transits.store';

interface ColumnProps {
  children: ReactNode;
}

const Column = ({ children }: ColumnProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    className="flex-1"
  >
    <View className="gap-3 px-1.5 pb-6 pt-1">{children}</View>
  </ScrollView>
);

interface ShotPageProps {
  id: string;
  open: OpenShot;
}

const ShotPage = ({ id, open }: ShotPageProps) => {
  const format = useFormat();
  const isWide = useIsWide();
  const { shot, saved } = open;
  // The time, the disc and the map follow a drag at once; the other cards, as soon as it pauses.
  const settled = useSettled(open);

  const moveSpot = (spot: Observer): void =>
    useTrialSpotsStore.setState({ [id]: spot });
  useEffect(() => () => useTrialSpotsStore.setState({ [id]: undefined }), [id]);
  const { spot } = settled.shot;
  const openCountdown = useCallback(() => {
    useTrialSpotsStore.setState((spots) => ({ [id]: spots[id] ?? spot }));
    router.push(`/countdown/${id}`);
  }, [id, spot]);

  const disc = (
    <>
      {saved?.news ? (
        <Notice
          icon="update"
          title="New orbits changed this transit"
          text={`${saved.news} Tap to dismiss.`}
          onPress={() => dismissNews(saved)}
        />
      ) : null}
      <StaleOrbitsNotice satellite={shot.satellite} />
      <ShotHeadline shot={shot} />
      <DiscCard shot={shot} />
      <ShotNotices open={open} onSpotChange={moveSpot} />
    </>
  );
  const place = (
    <>
      <SpotSection open={open} onSpotChange={moveSpot} />
      <PlanCard open={settled} onCountdown={openCountdown} />
    </>
  );
  const figures = <ShotFigures shot={settled.shot} />;

  return (
    <Screen
      title={shotTitle(shot)}
      subtitle={`${format.day(shot.ms)} · ${format.zone(shot.ms)}`}
      layout={isWide ? 'canvas' : 'page'}
      actions={
        saved ? (
          <IconButton
            icon="timer-outline"
            label="Open the countdown"
            active
            onPress={openCountdown}
          />
        ) : (
          <IconButton
            icon="bookmark-plus-outline"
            label="Save"
            onPress={() => saveTransit(shot)}
          />
        )
      }
    >
      {isWide ? (
        <View className="w-full max-w-7xl flex-1 flex-row self-center px-2.5">
          <Column>
            {disc}
            {figures}
          </Column>
          <Column>{place}</Column>
        </View>
      ) : (
        <>
          {disc}
          {place}
          {figures}
        </>
      )}
    </Screen>
  );
};

/** `?spot=line` starts on the centre line instead of at the user's location. */
export const TransitDetail = () => {
  const { id, spot } = useLocalSearchParams<{ id: string; spot?: string }>();
  const open = useShot(id, spot === 'line');
  return typeof open === 'string' ? (
    <Screen title="Transit">
      <ShotUnavailable problem={open} />
    </Screen>
  ) : (
    <ShotPage id={id} open={open} />
  );
};
