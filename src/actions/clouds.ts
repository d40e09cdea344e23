import type { Source } from './source';

export const CLOUD_SOURCES: Source[] = [];
