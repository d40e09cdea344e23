import { AppState } from 'react-native';
import { create } from 'zustand';

import { deviceTimeZone } from '@/services/clock.service';

interface Foreground {
  isForeground: boolean;
  /** The device's, read again whenever the app comes back. */
  timeZone: string;
}

const read = (): Foreground => ({
  isForeground: AppState.currentState !== 'background',
  timeZone: deviceTimeZone(),
});

export const useForegroundStore = create<Foreground>(read);

AppState.addEventListener('change', () => useForegroundStore.setState(read()));
