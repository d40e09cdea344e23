// From an orbit to a satellite: its name, category, model and brightness.
import brightness from '@assets/data/brightness.json';

import type { Category, Satellite } from '@/astro/types';
import type { OrbitRecord } from '@/formats/orbit-chunk';

import { NOTABLE, STATION_IDS } from './known-objects';

/** The row of the brightness table, which is sorted by number; −1 if there is none. */
const brightnessRow = (noradId: number): number => {
  const { noradIds } = brightness;
  let low = 0;
  let high = noradIds.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (noradIds[middle]! < noradId) low = middle + 1;
    else high = middle;
  }
  return noradIds[low] === noradId ? low : -1;
};

const LEFTOVER = /\b(DEB|R\/B|AKM)\b/i;

const FAMILIES: [Category, RegExp][] = [
  [
    'navigation',
    /^(GPS|NAVSTAR|GLONASS|GALILEO|GSAT0\d{3}|BEIDOU|IRNSS|NVS|QZS)\b|\(GLONASS\)|^COSMOS \d+ \(7\d\dK?\)/i,
  ],
  [
    'weather',
    /^(NOAA|GOES|DMSP|METEOSAT|METOP|METEOR|FENGYUN|HIMAWARI|ELEKTRO|ARKTIKA|TIANMU|YUNHAI|MTG|EWS)\b/i,
  ],
  [
    'science',
    /^(SENTINEL|LANDSAT|GRACE|ICESAT|JASON|SWARM|THEMIS|LAGEOS|LARES|TESS|CHEOPS|SPHEREX|EARTHCARE|AURA|PACE|SMAP|SMOS|GPM|NISAR)\b/i,
  ],
];

/** From 500 km overhead this is magnitude 3, which shows from a town. */
const FAINTEST_BRIGHT_MAG = 4.5;
const LOW_ORBIT_REVS_A_DAY = 11.25;

const categoryOf = (
  { element: { noradId, name, meanMotion }, category }: OrbitRecord,
  intrinsicMag = Infinity,
): Category => {
  if (STATION_IDS.includes(noradId)) return 'station';
  if (/^STARLINK(?!.* DEB)/i.test(name)) return 'starlink';
  if (category) return category;
  const family = FAMILIES.find((entry) => entry[1].test(name));
  if (family && !LEFTOVER.test(name)) return family[0];
  return intrinsicMag <= FAINTEST_BRIGHT_MAG &&
    meanMotion > LOW_ORBIT_REVS_A_DAY
    ? 'bright'
    : 'other';
};

export const describeSatellite = (record: OrbitRecord): Satellite => {
  const { element } = record;
  const notable = NOTABLE.get(element.noradId);
  const row = brightnessRow(element.noradId);
  const intrinsicMag = row < 0 ? undefined : brightness.intrinsicMags[row];
  const category = categoryOf(record, intrinsicMag);
  return {
    noradId: element.noradId,
    name: notable?.name ?? element.name,
    category,
    notable: notable !== undefined,
    modelAsset: category === 'starlink' ? 'starlink' : notable?.modelAsset,
    intrinsicMag,
    radarCrossSectionM2:
      (row >= 0 && brightness.radarCrossSectionsM2[row]) || undefined,
    element,
  };
};
