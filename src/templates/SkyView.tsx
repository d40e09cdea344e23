import { useMemo, useState } from 'react';

import { createSkyScene } from '@/astro/sky-scene';
import { IconButton } from '@/components/IconButton';
import { NeedsLocation } from '@/components/NeedsLocation';
import { Screen } from '@/components/Screen';
import { ArOrChart } from '@/components/sky/ArOrChart';
import { SkyChart } from '@/components/sky/SkyChart';
import { useCatalogStore } from '@/stores/catalog.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';

const TITLE = 'AR Sky View';

export const SkyView = () => {
  const observer = useLocationStore((state) => state.location);
  const satellites = useCatalogStore((catalog) => catalog.satellites);
  // A phone may draw the camera's picture outside the red tint, so red mode never shows it.
  const redMode = useSettingsStore((settings) => settings.redMode);
  const [wantsChart, setWantsChart] = useState(redMode);
  const scene = useMemo(
    () => observer && createSkyScene(satellites, observer),
    [satellites, observer],
  );

  if (!observer || !scene) {
    return (
      <Screen title={TITLE}>
        <NeedsLocation what="The lights in your sky" />
      </Screen>
    );
  }
  return (
    <Screen
      layout="canvas"
      title={TITLE}
      actions={
        <IconButton
          icon={wantsChart ? 'cellphone-screenshot' : 'radar'}
          label={
            wantsChart ? 'Point the phone at the sky' : 'Show the sky chart'
          }
          onPress={() => setWantsChart(!wantsChart)}
        />
      }
    >
      {wantsChart ? (
        <SkyChart scene={scene} />
      ) : (
        <ArOrChart scene={scene} observer={observer} showsCamera={!redMode} />
      )}
    </Screen>
  );
};
