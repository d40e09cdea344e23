import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Txt } from './Txt';

export const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Globe', icon: 'earth' },
  { name: 'tonight', title: 'Tonight', icon: 'weather-night' },
  { name: 'events', title: 'Events', icon: 'calendar-star' },
  { name: 'launches', title: 'Launches', icon: 'rocket-launch' },
  { name: 'library', title: 'Library', icon: 'star-box-multiple' },
];

/** A bar along the bottom, or a rail on the left when the window is wide. */
export const TabBar = ({ state, navigateToTab, insets }: BottomTabBarProps) => {
  const isRail = useIsWide();
  return (
    <View
      role="tablist"
      className={`border-line/50 bg-card ${isRail ? 'justify-center border-r' : 'flex-row border-t'}`}
      style={{
        paddingLeft: insets.left,
        paddingBottom: insets.bottom,
        paddingTop: isRail ? insets.top : 0,
      }}
    >
      {TABS.map(({ name, title, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={title}
            aria-selected={selected}
            onPress={() =>
              navigateToTab(
                state.routes.find((route) => route.name === name)!.key,
              )
            }
            className={`flex-1 items-center justify-center gap-0.5 active:opacity-60 ${isRail ? 'max-h-20 w-20' : 'h-14'}`}
          >
            <Icon name={icon} size={24} color={selected ? 'accent' : 'muted'} />
            <Txt
              variant="caption"
              tone={selected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.1}
              className={selected ? 'font-semibold' : ''}
            >
              {title}
            </Txt>
            <View
              className={`absolute rounded-full ${selected ? 'bg-accent' : ''} ${isRail ? 'left-0 h-8 w-0.5' : 'top-0 h-0.5 w-8'}`}
            />
          </Pressable>
        );
      })}
    </View>
  );
};
