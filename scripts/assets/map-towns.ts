// Finds the zoom from which each town's name has room. Zooming in only moves towns apart, so names
// chosen here never overlap, and never flicker as the map moves.
import { readFileSync } from 'node:fs';

import loadCanvasKit from 'canvaskit-wasm';

import { toMapPoint, worldPt } from '@/astro/mercator';
import type { Town } from '@/formats/map-tile';
import { TOWN_FONT_PT, TOWN_ZOOM_STEP } from '@/formats/map-tile';

import type { Place } from './map-places';
import { readPlaces } from './map-places';

const FONT = '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
const CITY_POPULATION = 200_000;
const FIRST_ZOOM = 1.5;
const LAST_ZOOM = 14;
const BUCKET_PT = 250;

interface Candidate extends Town {
  weight: number;
}

const weightOf = ({ population, isCapital }: Place): number =>
  population * (isCapital ? 3 : 1);

/** Keeps villages in empty country off the map of a continent. */
const minWeightAt = (zoom: number): number => 3e6 / 4 ** (zoom - 2);

/** Air around each name. */
const GAP_PT = 18;

/** Positions are on the unit square. */
export const placeTowns = async (): Promise<Town[]> => {
  const kit = await loadCanvasKit();
  const file = Uint8Array.from(readFileSync(require.resolve(FONT)));
  const font = new kit.Font(
    kit.Typeface.MakeTypefaceFromData(file.buffer),
    TOWN_FONT_PT,
  );
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  let waiting: Candidate[] = readPlaces()
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map((place) => {
      const isDrawable = !font.getGlyphIDs(place.name).includes(0);
      const name = isDrawable ? place.name : place.asciiName;
      const widths = font.getGlyphWidths(font.getGlyphIDs(name));
      return {
        ...toMapPoint(place),
        name,
        widthPt: Math.ceil(widths.reduce((sum, width) => sum + width, 0)),
        isCity: weightOf(place) >= CITY_POPULATION,
        weight: weightOf(place),
        minZoom: Infinity,
      };
    });

  const placed: Candidate[] = [];
  for (let zoom = FIRST_ZOOM; zoom <= LAST_ZOOM; zoom += TOWN_ZOOM_STEP) {
    const scale = worldPt(zoom);
    const buckets = new Map<number, Candidate[]>();
    const bucketOf = ({ x, y }: Town, east = 0, south = 0): number =>
      (Math.floor((x * scale) / BUCKET_PT) + east) * 1e6 +
      (Math.floor((y * scale) / BUCKET_PT) + south);
    const remember = (town: Candidate): void => {
      const bucket = bucketOf(town);
      if (!buckets.get(bucket)?.push(town)) buckets.set(bucket, [town]);
    };
    // A far larger town holds its room while it waits, or a village would take it for good.
    const givesWay = (town: Candidate, other: Candidate): boolean =>
      (other.minZoom <= zoom || other.weight > 2 * town.weight) &&
      Math.abs(other.y - town.y) * scale < TOWN_FONT_PT + GAP_PT &&
      Math.abs(other.x - town.x) * scale <
        (other.widthPt + town.widthPt) / 2 + GAP_PT;
    const isCrowded = (town: Candidate): boolean =>
      [0, -1, 1].some((east) =>
        [0, -1, 1].some((south) =>
          buckets
            .get(bucketOf(town, east, south))
            ?.some((other) => givesWay(town, other)),
        ),
      );

    placed.forEach(remember);
    for (const town of waiting) {
      if (town.weight < minWeightAt(zoom)) break;
      if (!isCrowded(town)) {
        town.minZoom = zoom;
        placed.push(town);
      }
      remember(town);
    }
    waiting = waiting.filter((town) => town.minZoom > zoom);
  }
  return placed;
};
