import { useNetworkState } from 'expo-network';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { useCallback, useState } from 'react';
import { Linking, View } from 'react-native';

import { getStreamUrl, isPlaylistUrl } from '@/actions/iss-live';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CAN_FILTER_RED } from '@/components/RedFilter';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { showError } from '@/services/toast.service';
import { useSettingsStore } from '@/stores/settings.store';
import { useSourcesStore } from '@/stores/sources.store';

import { StreamPlayer } from './StreamPlayer';

const Placeholder = (props: ComponentProps<typeof EmptyState>) => (
  <Card testID="stream-placeholder">
    <EmptyState {...props} />
  </Card>
);

const openInBrowser = (url: string): void =>
  void Linking.openURL(url).catch(() =>
    showError('No browser could open the video address.'),
  );

/** The player, or the reason why there is none. */
export const Stream = () => {
  const url = useSourcesStore(getStreamUrl);
  const redMode = useSettingsStore((settings) => settings.redMode);
  const isOffline = useNetworkState().isConnected === false;
  const isOnScreen = useIsOnScreen();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const fail = useCallback(() => setFailedUrl(url), [url]);

  if (!url)
    return (
      <Placeholder
        icon="video-off-outline"
        title="Video is offline"
        text="Set the address of a stream to watch it here."
        action={{
          label: 'Set address',
          onPress: () => router.push('/data-sources'),
        }}
      />
    );
  if (isOffline)
    return (
      <Placeholder
        icon="wifi-off"
        title="Video is offline"
        text="This device has no connection."
      />
    );
  if (!isPlaylistUrl(url))
    return (
      <Placeholder
        icon="open-in-new"
        title="This video plays in the browser"
        text={redMode ? 'Red mode cannot tint the browser.' : undefined}
        action={{ label: 'Open video', onPress: () => openInBrowser(url) }}
      />
    );
  if (redMode && !CAN_FILTER_RED)
    return (
      <Placeholder
        icon="video-off-outline"
        title="Video is off in red mode"
        text="This version of Android cannot tint it."
      />
    );
  if (failedUrl === url)
    return (
      <Placeholder
        icon="video-off-outline"
        title="Video is offline"
        text="The stream could not be played. It may have ended or moved."
        action={{ label: 'Try again', onPress: () => setFailedUrl(null) }}
      />
    );
  // A paused player would go on downloading, so a hidden screen has none.
  return isOnScreen ? (
    <StreamPlayer key={url} url={url} onFail={fail} />
  ) : (
    <View className="aspect-video rounded-xl bg-well" />
  );
};
