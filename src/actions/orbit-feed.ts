import type { Source } from './source';

export const ORBIT_SOURCES: Source[] = [];
