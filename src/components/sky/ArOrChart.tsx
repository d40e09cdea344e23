import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { ArObstacle } from '@/actions/ar-access';
import type { SkyScene } from '@/astro/sky-scene';
import type { Observer } from '@/astro/types';
import { useArAccess } from '@/hooks/useArAccess';

import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { ArView } from './ArView';
import { SkyChart } from './SkyChart';

interface ArOrChartProps {
  scene: SkyScene;
  observer: Observer;
  showsCamera: boolean;
}

const EXPLANATIONS: Record<ArObstacle, string> = {
  camera:
    'AR needs the camera, which is refused or missing. Here is the sky chart instead.',
  motionRefused:
    'AR needs motion access, which is refused. Here is the sky chart instead.',
  motionAbsent:
    'AR needs a compass and motion sensors, and none answered. Here is the sky chart instead.',
};

/** AR where the device allows it, and otherwise the chart with the reason. */
export const ArOrChart = (props: ArOrChartProps) => {
  const access = useArAccess(props.showsCamera);
  const [failure, setFailure] = useState<ArObstacle>();

  if (access === 'asking') {
    return (
      <EmptyState
        icon="camera-outline"
        title="Waiting for permission"
        text="AR lays the sky over the camera’s picture, and follows the phone’s motion. Nothing is recorded."
      />
    );
  }
  const obstacle = access === 'ready' ? failure : access;
  if (!obstacle) return <ArView {...props} onFailure={setFailure} />;

  const settingsCanHelp = Platform.OS !== 'web' && obstacle !== 'motionAbsent';
  return (
    <SkyChart
      scene={props.scene}
      explanation={
        <Notice
          icon={
            obstacle === 'camera' ? 'camera-off-outline' : 'compass-off-outline'
          }
          title={settingsCanHelp ? 'Open settings' : undefined}
          text={EXPLANATIONS[obstacle]}
          onPress={settingsCanHelp ? () => void openSettings() : undefined}
        />
      }
    />
  );
};
