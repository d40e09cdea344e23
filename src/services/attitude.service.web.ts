// expo-sensors gives no attitude on the web, so this reads the browser's own compass event.
import { RAD_PER_DEG } from '@/astro/constants';

import type { AttitudeSensor } from './attitude-sensor';

const EVENT = 'deviceorientationabsolute';

export const attitudeSensor: AttitudeSensor = {
  isPresent: async () => `on${EVENT}` in window,
  isAllowed: async () => true,
  watch: (listener) => {
    const read = ({ alpha, beta, gamma }: DeviceOrientationEvent): void => {
      if (alpha === null || beta === null || gamma === null) return;
      listener({
        alphaRad: alpha * RAD_PER_DEG,
        betaRad: beta * RAD_PER_DEG,
        gammaRad: gamma * RAD_PER_DEG,
        screenTurnDeg: screen.orientation.angle,
      });
    };
    window.addEventListener(EVENT, read);
    return () => window.removeEventListener(EVENT, read);
  },
};
