import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Txt } from '../Txt';

const TOOLS: { label: string; icon: IconName; route: string }[] = [
  { label: 'Transits', icon: 'white-balance-sunny', route: '/transits' },
  { label: 'Sky Map', icon: 'map-outline', route: '/sky-map' },
  { label: 'AR Sky View', icon: 'target', route: '/ar' },
];

export const SkyTools = () => (
  <View className="flex-row gap-2">
    {TOOLS.map(({ label, icon, route }) => (
      <Pressable
        key={route}
        role="button"
        aria-label={label}
        onPress={() => router.push(route)}
        className="min-h-14 flex-1 items-center justify-center gap-0.5 rounded-xl bg-raised px-1 py-2 active:opacity-70"
      >
        <Icon name={icon} size={20} color="accent" />
        <Txt variant="label" tone="ink" className="text-center font-medium">
          {label}
        </Txt>
      </Pressable>
    ))}
  </View>
);
