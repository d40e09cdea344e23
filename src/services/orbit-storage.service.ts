// Orbits on disk. An object always lives in the same chunk, and each chunk is whole in itself, so a
// kill in mid-write leaves every object with either its old orbit or its new one.
import type { OrbitRecord } from '@/formats/orbit-chunk';
import { readOrbitChunk, writeOrbitChunk } from '@/formats/orbit-chunk';

import { backedUpStorage } from './storage.service';

/** A prime, so that no pattern in the catalogue numbers fills one chunk first. */
const CHUNK_COUNT = 17;

/** 4 million in all. Browsers allow about 5 million and Android 6, shared with the Library. */
const MAX_CHUNK_CHARACTERS = 235_000;

export const ALL_CHUNKS = Array.from({ length: CHUNK_COUNT }, (_, at) => at);

export const chunkOf = (noradId: number): number => noradId % CHUNK_COUNT;

const keyOf = (chunk: number): string => `orbits.${chunk}`;

/** Null if the chunk cannot be read. */
export const loadChunk = async (
  chunk: number,
): Promise<OrbitRecord[] | null> => {
  try {
    const text = await backedUpStorage.getItem(keyOf(chunk));
    return text === null ? [] : readOrbitChunk(JSON.parse(text));
  } catch {
    return null;
  }
};

/** Saves as many records as fit, taken in the order of `rank`, and returns how many did not. */
export const saveChunk = async (
  chunk: number,
  records: OrbitRecord[],
  rank: (a: OrbitRecord, b: OrbitRecord) => number,
): Promise<number> => {
  let kept = records;
  let text = writeOrbitChunk(kept);
  while (text.length > MAX_CHUNK_CHARACTERS) {
    const share = (0.99 * MAX_CHUNK_CHARACTERS) / text.length;
    kept = [...kept].sort(rank).slice(0, Math.floor(kept.length * share));
    text = writeOrbitChunk(kept);
  }
  if (kept.length > 0) await backedUpStorage.setItem(keyOf(chunk), text);
  else await backedUpStorage.removeItem(keyOf(chunk));
  return records.length - kept.length;
};
