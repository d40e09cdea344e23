import type { Outlets } from './types';

/** A browser has none. */
export const outlets: Outlets = {};
