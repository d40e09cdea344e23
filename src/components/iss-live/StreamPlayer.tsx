import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { SECOND_MS } from '@/astro/constants';
import { usePalette } from '@/hooks/usePalette';
import { useSettingsStore } from '@/stores/settings.store';

interface StreamPlayerProps {
  url: string;
  onFail(): void;
}

const LONGEST_START_MS = 20 * SECOND_MS;
/** Room for the header and the home bar, so that the controls show in landscape. */
const CHROME_HEIGHT = 100;

export const StreamPlayer = ({ url, onFail }: StreamPlayerProps) => {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const redMode = useSettingsStore((settings) => settings.redMode);
  const [hasStarted, setHasStarted] = useState(false);
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (created) => {
    created.muted = true;
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFail();
    if (status !== 'readyToPlay' || hasStarted) return;
    setHasStarted(true);
    player.play();
  });

  useEffect(() => {
    if (hasStarted) return undefined;
    const timer = setTimeout(onFail, LONGEST_START_MS);
    return () => clearTimeout(timer);
  }, [hasStarted, onFail]);

  return (
    <View
      testID="stream-player"
      className="aspect-video w-full self-center overflow-hidden rounded-xl bg-well"
      style={{ maxWidth: (height - CHROME_HEIGHT) * (16 / 9) }}
    >
      {/* The system's full screen and Android's default surface would both escape the red tint. */}
      <VideoView
        player={player}
        style={{ width: '100%', height: '100%' }}
        contentFit="contain"
        playsInline
        nativeControls={hasStarted}
        surfaceType="textureView"
        fullscreenOptions={{ enable: !redMode }}
      />
      {!hasStarted && (
        <View className="absolute inset-0 justify-center">
          <ActivityIndicator aria-label="Loading video" color={palette.muted} />
        </View>
      )}
    </View>
  );
};
