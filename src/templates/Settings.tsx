import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ExtrasCard } from '@/components/settings/ExtrasCard';
import { SettingField } from '@/components/settings/SettingField';
import { Toggle } from '@/components/Toggle';
import { Txt } from '@/components/Txt';
import { formatCoordinates } from '@/helpers/figures';
import { useFormat } from '@/hooks/useFormat';
import { useLocationStore } from '@/stores/location.store';
import {
  GLOBE_STYLE_NAMES,
  GLOBE_STYLES,
  useSettingsStore,
} from '@/stores/settings.store';

const STYLES = GLOBE_STYLES.map((value) => ({
  value,
  label: GLOBE_STYLE_NAMES[value],
}));

const UNITS = [
  { value: 'metric', label: 'Metric (km)' },
  { value: 'imperial', label: 'Imperial (mi)' },
] as const;

export const Settings = () => {
  const redMode = useSettingsStore((settings) => settings.redMode);
  const globeStyle = useSettingsStore((settings) => settings.globeStyle);
  const units = useSettingsStore((settings) => settings.units);
  const location = useLocationStore((state) => state.location);
  const format = useFormat();
  const change = useSettingsStore.setState;

  return (
    <Screen title="Settings">
      <Card title="Display">
        <Toggle
          label="Red mode"
          hint="Keeps your eyes adapted to the dark"
          value={redMode}
          onChange={(value) => change({ redMode: value })}
        />
        <View>
          <Txt variant="label">Globe style</Txt>
          <Choice
            label="Globe style"
            options={STYLES}
            value={globeStyle}
            onChange={(value) => change({ globeStyle: value })}
          />
        </View>
        <View>
          <Txt variant="label">Units</Txt>
          <Choice
            label="Units"
            options={UNITS}
            value={units}
            onChange={(value) => change({ units: value })}
          />
        </View>
      </Card>
      <Card>
        <ListRow
          icon="map-marker-outline"
          title="Location"
          subtitle={
            location
              ? `${formatCoordinates(location)} · ${format.height(location.elevationM)}`
              : 'Not set'
          }
          onPress={() => router.push('/location')}
        />
        <ListRow
          icon="database-sync-outline"
          title="Data sources"
          subtitle="Orbits, launches, space weather and more"
          onPress={() => router.push('/data-sources')}
        />
      </Card>
      <Card title="Visible passes">
        <SettingField
          setting="minElevationDeg"
          label="Minimum pass elevation (°)"
          hint="Raise it if trees or roofs hide your horizon."
        />
        <SettingField
          setting="maxMagnitude"
          label="Maximum magnitude"
          hint="Larger is fainter: about 3.5 in a town, 6 under a dark sky."
        />
      </Card>
      <Card title="Reminders and alerts">
        <SettingField
          setting="headsUpMinutes"
          label="Heads-up (minutes before)"
        />
        <SettingField
          setting="goOutsideMinutes"
          label="Go outside (minutes before)"
        />
        <SettingField
          setting="kpThreshold"
          label="Kp alert threshold"
          hint="An aurora alert comes when Kp reaches this."
        />
      </Card>
      <ExtrasCard />
      <Card>
        <ListRow
          icon="information-outline"
          title="Credits"
          subtitle="Where the bundled data comes from"
          onPress={() => router.push('/credits')}
        />
      </Card>
    </Screen>
  );
};
