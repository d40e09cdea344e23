import atlasFile from '@assets/atlas/sky.bin';
import tilesFile from '@assets/map/tiles.bin';

import { openAtlas } from '@/formats/sky-atlas';
import { checkPack } from '@/formats/tile-pack';

import { readAsset } from './asset.service';

/** Keeps what has loaded, and tries again after a failure. */
const loadOnce = <Value>(load: () => Promise<Value>) => {
  let loading: Promise<Value> | undefined;
  return (): Promise<Value> =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
};

export const loadMapPack = loadOnce(() => readAsset(tilesFile).then(checkPack));

export const loadAtlas = loadOnce(() =>
  readAsset(atlasFile).then(checkPack).then(openAtlas),
);
