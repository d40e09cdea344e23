import type { RefObject } from 'react';
import { useEffect } from 'react';

import type { Engine } from './engine';

const PX_PER_DOUBLING = 350;
/** A pinch on a trackpad arrives as a slow wheel with the Control key. */
const TRACKPAD_GAIN = 5;

export const useWheelZoom = (
  ref: RefObject<HTMLElement | null>,
  engine: Engine | undefined,
): void =>
  useEffect(() => {
    const element = ref.current;
    const zoom = (event: WheelEvent): void => {
      event.preventDefault();
      const px = event.deltaY * (event.ctrlKey ? TRACKPAD_GAIN : 1);
      const about = { x: event.offsetX, y: event.offsetY };
      engine?.steer((rig) => rig.zoomBy(2 ** (-px / PX_PER_DOUBLING), about));
    };
    element?.addEventListener('wheel', zoom, { passive: false });
    return () => element?.removeEventListener('wheel', zoom);
  }, [ref, engine]);
