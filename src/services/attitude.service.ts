import type { DeviceMotionMeasurement } from 'expo-sensors';
import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import type { AttitudeSensor } from './attitude-sensor';

const READING_EVERY_MS = 16;

/**
 * Android reports the display's rotation. iOS reports how the device is held, with the other sign,
 * and says 0 when it faces down at the zenith, so the window's shape and the last turn fill in.
 */
const screenTurnOf = (
  { orientation, rotation }: DeviceMotionMeasurement,
  lastDeg: number,
): number => {
  if (Platform.OS !== 'ios') return orientation;
  const { width, height } = Dimensions.get('window');
  if (width <= height) return Platform.isPad && orientation === 180 ? 180 : 0;
  if (Math.abs(orientation) === 90) return -orientation;
  if (Math.abs(lastDeg) === 90) return lastDeg;
  const isRightEdgeUp = Math.sin(rotation.gamma) < 0;
  return isRightEdgeUp ? 90 : -90;
};

export const attitudeSensor: AttitudeSensor = {
  isPresent: () => DeviceMotion.isAvailableAsync(),
  // On Android the package would ask for "physical activity", which these sensors do not need.
  isAllowed: async (mayAsk) =>
    Platform.OS === 'android' ||
    (
      await (mayAsk
        ? DeviceMotion.requestPermissionsAsync()
        : DeviceMotion.getPermissionsAsync())
    ).granted,
  watch: (listener) => {
    let screenTurnDeg = 0;
    DeviceMotion.setUpdateInterval(READING_EVERY_MS);
    const subscription = DeviceMotion.addListener((motion) => {
      // Android's first events come before its rotation sensor has spoken.
      if (!motion.rotation) return;
      const { alpha, beta, gamma } = motion.rotation;
      if (!Number.isFinite(alpha + beta + gamma)) return;
      screenTurnDeg = screenTurnOf(motion, screenTurnDeg);
      listener({
        // Core Motion's yaw is zero when the phone's right edge, not its top, points north.
        alphaRad: Platform.OS === 'ios' ? alpha + Math.PI / 2 : alpha,
        betaRad: beta,
        gammaRad: gamma,
        screenTurnDeg,
      });
    });
    return () => subscription.remove();
  },
};
