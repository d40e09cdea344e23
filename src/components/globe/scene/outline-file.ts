// Coasts and borders as short runs of points, in 16-bit numbers. Each run is its detail, its kind,
// its length, and then pairs of latitude and longitude.
import type { LatLon } from '@/astro/types';

/** How far the runs of each detail may stray from the source. */
export const OUTLINE_TOLERANCES_DEG = [0.3, 0.12, 0.045, 0.015];
export const OUTLINE_KINDS = ['border', 'coast'] as const;

const STEPS_PER_DEG = 182;

export interface OutlineRun {
  detail: number;
  kind: (typeof OUTLINE_KINDS)[number];
  places: LatLon[];
}

export const writeOutlines = (runs: OutlineRun[]): Uint8Array =>
  new Uint8Array(
    Int16Array.from(
      runs.flatMap(({ detail, kind, places }) => [
        detail,
        OUTLINE_KINDS.indexOf(kind),
        places.length,
        ...places
          .flatMap(({ lat, lon }) => [lat, lon])
          .map((deg) => Math.round(deg * STEPS_PER_DEG)),
      ]),
    ).buffer,
  );

export const readOutlines = (
  bytes: Uint8Array,
  detail: number,
): OutlineRun[] => {
  const numbers = new Int16Array(new Uint8Array(bytes).buffer);
  const runs: OutlineRun[] = [];
  for (let at = 0; at < numbers.length; at += 3 + 2 * numbers[at + 2]!) {
    if (numbers[at] !== detail) continue;
    runs.push({
      detail,
      kind: OUTLINE_KINDS[numbers[at + 1]!]!,
      places: Array.from({ length: numbers[at + 2]! }, (_, index) => ({
        lat: numbers[at + 3 + 2 * index]! / STEPS_PER_DEG,
        lon: numbers[at + 4 + 2 * index]! / STEPS_PER_DEG,
      })),
    });
  }
  return runs;
};
