import { Camera } from 'expo-camera';

import { attitudeSensor } from '@/services/attitude.service';

export type ArObstacle = 'camera' | 'motionRefused' | 'motionAbsent';

const isCameraAllowed = (mayAsk: boolean): Promise<boolean> =>
  (mayAsk
    ? Camera.requestCameraPermissionsAsync()
    : Camera.getCameraPermissionsAsync()
  ).then(
    ({ granted }) => granted,
    () => false,
  );

/** What stands in the way of AR, or null. The system's questions show only if `mayAsk`. */
export const findArObstacle = async (
  needsCamera: boolean,
  mayAsk: boolean,
): Promise<ArObstacle | null> => {
  if (!(await attitudeSensor.isPresent())) return 'motionAbsent';
  if (needsCamera && !(await isCameraAllowed(mayAsk))) return 'camera';
  return (await attitudeSensor.isAllowed(mayAsk)) ? null : 'motionRefused';
};
