import { ORB_SOURCE } from '@/actions/orbit-feed';
import { SOURCES } from '@/actions/sources';
import { Screen } from '@/components/Screen';
import { OrbitSources } from '@/components/sources/OrbitSources';
import { ResetOrbitsButton } from '@/components/sources/ResetOrbitsButton';
import { SourceCard } from '@/components/sources/SourceCard';
import { Txt } from '@/components/Txt';

export const DataSources = () => (
  <Screen title="Data sources" subtitle="Requests never carry your location">
    <OrbitSources />
    <ResetOrbitsButton />
    <Txt variant="label" className="pt-3">
      The other sources are optional. Without an address, their screens show
      labelled samples or do without.
    </Txt>
    {SOURCES.filter((source) => source !== ORB_SOURCE).map((source) => (
      <SourceCard key={source.name} source={source} />
    ))}
  </Screen>
);
