import type { Observer } from '@/astro/types';
import { NeedsLocation } from '@/components/NeedsLocation';
import { StaleOrbitsNotice } from '@/components/orbits/StaleOrbitsNotice';
import { Screen } from '@/components/Screen';
import { AuroraBanner } from '@/components/space-weather/AuroraBanner';
import { DarknessCard } from '@/components/tonight/DarknessCard';
import { MoonCard } from '@/components/tonight/MoonCard';
import { NightPlan } from '@/components/tonight/NightPlan';
import { ScoreCard } from '@/components/tonight/ScoreCard';
import { SkyTools } from '@/components/tonight/SkyTools';
import { useFormat } from '@/hooks/useFormat';
import { useNight } from '@/hooks/useNight';
import { useLocationStore } from '@/stores/location.store';

interface NightAtSiteProps {
  observer: Observer;
}

const NightAtSite = ({ observer }: NightAtSiteProps) => {
  const night = useNight(observer);
  const format = useFormat();
  return (
    <Screen
      isTab
      title="Tonight"
      subtitle={`${format.day(night.startMs)} · ${format.zone(night.startMs)}`}
    >
      <AuroraBanner />
      <StaleOrbitsNotice />
      <SkyTools />
      <NightPlan observer={observer} night={night}>
        <ScoreCard observer={observer} night={night} />
        <DarknessCard night={night} />
        <MoonCard observer={observer} night={night} />
      </NightPlan>
    </Screen>
  );
};

export const Tonight = () => {
  const location = useLocationStore((state) => state.location);
  return location ? (
    <NightAtSite observer={location} />
  ) : (
    <Screen isTab title="Tonight">
      <AuroraBanner />
      <SkyTools />
      <NeedsLocation what="Darkness and passes" />
    </Screen>
  );
};
