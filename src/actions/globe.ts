import type { Category } from '@/astro/types';
import type { Playback } from '@/helpers/playback';
import { changePlayback } from '@/helpers/playback';
import { now } from '@/services/clock.service';
import type { GlobeLayer } from '@/stores/globe.store';
import { useGlobeSessionStore, useGlobeStore } from '@/stores/globe.store';

export const toggleLayer = (layer: GlobeLayer): void =>
  useGlobeStore.setState((layers) => ({ [layer]: !layers[layer] }));

export const toggleCategory = (category: Category): void =>
  useGlobeStore.setState(({ hiddenCategories }) => ({
    hiddenCategories: hiddenCategories.includes(category)
      ? hiddenCategories.filter((hidden) => hidden !== category)
      : [...hiddenCategories, category],
  }));

export const selectOnGlobe = (selectedId: number | null): void =>
  useGlobeSessionStore.setState({ selectedId, isFollowing: false });

export const setFollowing = (isFollowing: boolean): void =>
  useGlobeSessionStore.setState({ isFollowing });

export const steerTime = (change: Partial<Playback>): void =>
  useGlobeSessionStore.setState(({ playback }) => ({
    playback: changePlayback(playback, now(), change),
  }));

export const goLive = (): void =>
  useGlobeSessionStore.setState({ playback: null });
