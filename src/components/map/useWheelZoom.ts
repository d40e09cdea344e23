import type { MapCamera } from './useMapCamera';

/** The ref for the map's view. A phone has no wheel. */
export const useWheelZoom = (_camera: MapCamera, _isInPage: boolean): null =>
  null;
