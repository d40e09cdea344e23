import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

const SHORTCUTS = [
  { id: '/tonight', title: 'Tonight', symbol: 'moon.stars' },
  { id: '/ar', title: 'Sky view', symbol: 'viewfinder' },
  { id: '/transits', title: 'Transits', symbol: 'sun.max' },
  { id: '/space-weather', title: 'Space weather', symbol: 'sparkles' },
];

export const hasShortcuts = QuickActions.isSupported;

/** Fills the menu of the app's icon, and reports each choice, including one that started the app. */
export const offerShortcuts = (open: (route: string) => void): (() => void) => {
  void QuickActions.setItems(
    SHORTCUTS.map(({ id, title, symbol }) => ({
      id,
      title,
      icon: Platform.OS === 'ios' ? `symbol:${symbol}` : undefined,
    })),
  );
  const follow = (action: QuickActions.Action | undefined): void => {
    if (SHORTCUTS.some(({ id }) => id === action?.id)) open(action!.id);
  };
  follow(QuickActions.initial);
  const choices = QuickActions.addListener(follow);
  return () => choices.remove();
};
