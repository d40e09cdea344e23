import { useCallback } from 'react';

import type { MapCamera } from './useMapCamera';

const PIXELS_PER_ZOOM = 240;

/** In a scrolling page the plain wheel is left to the page; with Ctrl, as a trackpad's pinch is, it zooms. */
export const useWheelZoom = ({ zoomAt }: MapCamera, isInPage: boolean) =>
  useCallback(
    (element: HTMLElement | null) => {
      const onWheel = (event: WheelEvent): void => {
        if (!element || (isInPage && !event.ctrlKey)) return;
        event.preventDefault();
        const { left, top } = element.getBoundingClientRect();
        zoomAt(
          { x: event.clientX - left, y: event.clientY - top },
          -event.deltaY / PIXELS_PER_ZOOM,
        );
      };
      element?.addEventListener('wheel', onWheel, { passive: false });
      return () => element?.removeEventListener('wheel', onWheel);
    },
    [zoomAt, isInPage],
  );
