import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { toggleCategory, toggleLayer } from '@/actions/globe';
import type { Category } from '@/astro/types';
import { CATEGORIES } from '@/astro/types';
import { CATEGORY_NAMES } from '@/helpers/categories';
import { formatNumber } from '@/helpers/figures';
import { useFormat } from '@/hooks/useFormat';
import { useCatalogStore } from '@/stores/catalog.store';
import type { GlobeLayer } from '@/stores/globe.store';
import { useGlobeStore } from '@/stores/globe.store';

import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Txt } from '../Txt';
import { StylePicker } from './StylePicker';
import { useRealClouds } from './useRealClouds';

const LAYER_NAMES: [GlobeLayer, string][] = [
  ['clouds', 'Clouds'],
  ['rings', 'Rings'],
  ['orbits', 'Orbits'],
  ['labels', 'Labels'],
];

interface LayerChipProps {
  layer: GlobeLayer;
  label: string;
}

const LayerChip = ({ layer, label }: LayerChipProps) => (
  <Chip
    label={label}
    selected={useGlobeStore((layers) => layers[layer])}
    onPress={() => toggleLayer(layer)}
  />
);

interface LayersPanelProps {
  onClose(): void;
}

/** It lies beside the globe instead of over it, so that each change can be seen. */
export const LayersPanel = ({ onClose }: LayersPanelProps) => {
  const satellites = useCatalogStore((state) => state.satellites);
  const hidden = useGlobeStore((state) => state.hiddenCategories);
  const realClouds = useRealClouds();
  const format = useFormat();
  const counts = useMemo(() => {
    const found = new Map<Category, number>();
    for (const { category } of satellites)
      found.set(category, (found.get(category) ?? 0) + 1);
    return found;
  }, [satellites]);

  return (
    <Card floating className="shrink !gap-0 !p-0">
      <View className="flex-row items-center pl-4 pr-1">
        <Txt variant="heading" role="heading" aria-level={2} className="flex-1">
          Style and layers
        </Txt>
        <IconButton
          icon="close"
          label="Close style and layers"
          onPress={onClose}
        />
      </View>
      <ScrollView contentContainerClassName="gap-1 px-3 pb-3">
        <StylePicker />
        <View
          role="group"
          aria-label="Layers"
          className="mt-1 flex-row flex-wrap gap-x-2"
        >
          {LAYER_NAMES.map(([layer, label]) => (
            <LayerChip key={layer} layer={layer} label={label} />
          ))}
        </View>
        <Txt variant="label">Satellites</Txt>
        <View
          role="group"
          aria-label="Satellites"
          className="flex-row flex-wrap gap-x-2"
        >
          {CATEGORIES.filter((category) => counts.has(category)).map(
            (category) => (
              <Chip
                key={category}
                label={`${CATEGORY_NAMES[category]} ${formatNumber(counts.get(category)!)}`}
                selected={!hidden.includes(category)}
                onPress={() => toggleCategory(category)}
              />
            ),
          )}
        </View>
        <Txt variant="caption">
          {realClouds
            ? `Clouds are as of ${format.time(realClouds.takenAtMs)}.`
            : 'Clouds are a sample, not today’s weather.'}{' '}
          Lines are dashed behind a satellite and dim in shadow. Ground rings
          mark the selection’s footprint and your horizon.
        </Txt>
      </ScrollView>
    </Card>
  );
};
