import { readFileSync } from 'node:fs';
import path from 'node:path';

const folder = process.env.REAL_DATA_DIR;

/** Other people's real files are not in the repository; checks that need them are skipped without. */
export const hasRealData = Boolean(folder);

export const realPath = (file: string): string => path.join(folder ?? '', file);

export const readReal = (file: string): string =>
  readFileSync(realPath(file), 'utf8');
