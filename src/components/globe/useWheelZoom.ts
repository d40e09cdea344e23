import type { RefObject } from 'react';

import type { Engine } from './engine';

/** Phones have no wheel. */
export const useWheelZoom = (
  _ref: RefObject<unknown>,
  _engine: Engine | undefined,
): void => {};
