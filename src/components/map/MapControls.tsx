import { View } from 'react-native';

import { IconButton } from '../IconButton';

interface MapControlsProps {
  onZoom(steps: number): void;
  onRecentre(): void;
}

/** The top right corner that the buttons cover, which names keep out of. */
export const CONTROLS_BOX = { width: 60, height: 172 };

export const MapControls = ({ onZoom, onRecentre }: MapControlsProps) => (
  <View className="absolute right-2 top-2 gap-2">
    <IconButton
      floating
      icon="plus"
      label="Zoom in"
      onPress={() => onZoom(1)}
    />
    <IconButton
      floating
      icon="minus"
      label="Zoom out"
      onPress={() => onZoom(-1)}
    />
    <IconButton
      floating
      icon="image-filter-center-focus"
      label="Recentre the map"
      onPress={onRecentre}
    />
  </View>
);
