import type { Source } from './source';

export const LIVE_SOURCES: Source[] = [];
