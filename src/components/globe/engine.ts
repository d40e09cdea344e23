// The frame loop. It runs on the JavaScript thread, where SGP4 and the catalogue are, and hands each
// picture straight to the view, which draws it on the UI thread. React takes no part in a frame.
import outlineFile from '@assets/globe/outlines.bin';
import type { SkFont, SkPicture } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';

import type { Playback } from '@/helpers/playback';
import { readAsset } from '@/services/asset.service';
import { now } from '@/services/clock.service';
import type { GlobeStyle } from '@/stores/settings.store';

import { loadEarthMaps, mapShaderOf, mapSizeFor } from './paint/earth-maps';
import type { MapSize } from './paint/map-files';
import { spacedEvenly } from './paint/pens';
import type { Materials } from './paint/skia-sketch';
import { createSkiaSketch } from './paint/skia-sketch';
import type { Content } from './scene/content';
import { createDirector } from './scene/director';
import type { Outlines } from './scene/outlines';
import { createOutlines } from './scene/outlines';
import type { Camera, Viewport } from './scene/view';

/** A timer cannot wait for less than a frame. */
const FRAME_MS = 17;

interface EngineInputs {
  content: Content;
  style: GlobeStyle;
  viewport: Viewport;
  playback: Playback | null;
  font: SkFont | null;
  isRed: boolean;
  /** A JPEG of today's clouds, in base 64. */
  cloudPicture?: string;
}

interface EngineOptions {
  camera: Camera;
  isCalm: boolean;
  show(picture: SkPicture): void;
  /** Called when a bundled file arrives, or with the error if it cannot be read. */
  onLoad(error?: unknown): void;
}

let outlines: Outlines | undefined;

export const createEngine = ({
  camera,
  isCalm,
  show,
  onLoad,
}: EngineOptions) => {
  const materials: Materials = { font: null, isRed: false, haloColor: '' };
  const skia = createSkiaSketch(materials);
  const director = createDirector(skia.sketch, camera, isCalm);
  let inputs: EngineInputs | null = null;
  let shown: SkPicture | undefined;
  let wantedSize: MapSize | undefined;
  let cloudPicture: string | undefined;
  let areOutlinesWanted = false;
  let request: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const loadWhatIsMissing = ({ style }: EngineInputs): void => {
    const size = mapSizeFor(director.view()!);
    if (size !== wantedSize) {
      wantedSize = size;
      loadEarthMaps(size).then(
        (maps) => {
          if (size !== wantedSize && materials.maps) return;
          materials.maps = maps;
          onLoad();
          wake();
        },
        // Maps of another size will do, if there are any.
        (error) => materials.maps || onLoad(error),
      );
    }
    if (style === 'vector' && !outlines && !areOutlinesWanted) {
      areOutlinesWanted = true;
      readAsset(outlineFile).then((bytes) => {
        outlines = createOutlines(bytes);
        onLoad();
        wake();
      }, onLoad);
    }
  };

  const takeClouds = (picture: string | undefined): void => {
    if (picture === cloudPicture) return;
    cloudPicture = picture;
    materials.realClouds?.dispose();
    materials.realClouds = undefined;
    try {
      if (picture)
        materials.realClouds = mapShaderOf(Skia.Data.fromBase64(picture));
    } catch (error) {
      onLoad(error);
    }
  };

  const drawFrame = (): void => {
    request = undefined;
    if (!inputs) return;
    const { content, style, viewport, playback } = inputs;
    const look = materials.maps ? style : 'loading';
    let dueMs = 0;
    const picture = skia.picture(viewport, () => {
      dueMs = director.draw(
        { content, look, viewport, playback, outlines },
        now(),
      );
    });
    show(picture);
    shown?.dispose();
    shown = picture;
    loadWhatIsMissing(inputs);
    if (dueMs <= FRAME_MS) wake();
    else if (dueMs < Infinity) timer = setTimeout(wake, dueMs);
  };

  /** Asks for a frame. */
  const wake = (): void => {
    clearTimeout(timer);
    if (inputs) request ??= requestAnimationFrame(drawFrame);
  };

  return {
    scene: director.scene,
    camera: director.rig.camera,
    /** `null` stops all drawing. */
    update: (next: EngineInputs | null): void => {
      inputs = next;
      if (next) {
        takeClouds(next.cloudPicture);
        materials.font = next.font && spacedEvenly(next.font);
        materials.isRed = next.isRed;
        materials.haloColor = next.content.palette.well;
        director.invalidate();
      }
      wake();
    },
    /** Asks again for files that could not be read. */
    reload: (): void => {
      wantedSize = undefined;
      areOutlinesWanted = false;
      wake();
    },
    /** Moves the camera. */
    steer: (move: (rig: typeof director.rig) => void): void => {
      move(director.rig);
      wake();
    },
    dispose: (): void => {
      inputs = null;
      clearTimeout(timer);
      takeClouds(undefined);
      skia.dispose();
      shown?.dispose();
    },
  };
};

export type Engine = ReturnType<typeof createEngine>;
