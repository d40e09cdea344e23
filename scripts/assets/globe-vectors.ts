// Makes the Vector style's outlines and city list: npx tsx scripts/assets/globe-vectors.ts
import { writeFileSync } from 'node:fs';

import type { Feature, Position } from 'geojson';
import simplify from 'simplify-js';

import { RAD_PER_DEG } from '@/astro/constants';
import { createSite } from '@/astro/frames';
import { angleBetweenRad } from '@/astro/vector';
import type { OutlineRun } from '@/components/globe/scene/outline-file';
import {
  OUTLINE_TOLERANCES_DEG,
  writeOutlines,
} from '@/components/globe/scene/outline-file';

import { readShapes, ringsOf } from './map-layers';
import { readPlaces } from './map-places';

const RUN_POINTS = 32;
/** A straight border must be cut up to lie on the sphere. */
const MAX_STEP_DEG = 4;
const MIN_CITY_WEIGHT = 120_000;
const MIN_CITY_ROOM_RAD = 0.018;

const linesOf = (feature: Feature): Position[][] => {
  const { geometry, properties } = feature;
  if (/Null/.test(properties!.featurecla)) return [];
  if (geometry.type === 'LineString') return [geometry.coordinates];
  if (geometry.type === 'MultiLineString') return geometry.coordinates;
  return ringsOf(feature);
};

const isSpeck = (line: Position[], toleranceDeg: number): boolean =>
  `${line[0]}` === `${line.at(-1)}` &&
  line.every(
    ([lon, lat]) =>
      Math.hypot(
        (lon! - line[0]![0]!) * Math.cos(lat! * RAD_PER_DEG),
        lat! - line[0]![1]!,
      ) <
      6 * toleranceDeg,
  );

const runsOf = (line: Position[], toleranceDeg: number) => {
  // Simplified in a plane where a degree is about as long across as up.
  const meanLat = line.reduce((sum, [, lat]) => sum + lat!, 0) / line.length;
  const squeeze = Math.cos(meanLat * RAD_PER_DEG);
  const places = simplify(
    line.map(([lon, lat]) => ({ x: lon! * squeeze, y: lat! })),
    toleranceDeg,
    true,
  ).flatMap((to, at, points) => {
    const from = points[at - 1] ?? to;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const steps = Math.max(1, Math.ceil(length / MAX_STEP_DEG));
    return Array.from({ length: steps }, (_, step) => ({
      lat: from.y + ((to.y - from.y) * (step + 1)) / steps,
      lon: (from.x + ((to.x - from.x) * (step + 1)) / steps) / squeeze,
    }));
  });
  return Array.from(
    { length: Math.ceil((places.length - 1) / RUN_POINTS) },
    (_, run) => places.slice(run * RUN_POINTS, (run + 1) * RUN_POINTS + 1),
  );
};

const buildOutlines = async (): Promise<Uint8Array> => {
  const sources = [
    ['border', await readShapes('cultural/ne_10m_admin_0_boundary_lines_land')],
    ['coast', await readShapes('physical/ne_10m_coastline')],
    ['coast', await readShapes('physical/ne_50m_lakes')],
  ] as const;
  return writeOutlines(
    OUTLINE_TOLERANCES_DEG.flatMap((toleranceDeg, detail) =>
      sources.flatMap(([kind, features]) =>
        features
          .flatMap(linesOf)
          .filter((line) => !isSpeck(line, toleranceDeg))
          .flatMap((line) => runsOf(line, toleranceDeg))
          .map((places): OutlineRun => ({ detail, kind, places })),
      ),
    ),
  );
};

/** Each city with the angle that it has to itself: the way to a greater city, less if it is small. */
const buildCities = () =>
  readPlaces()
    .map((place) => ({
      ...place,
      weight: place.population * (place.isCapital ? 3 : 1),
      up: createSite({ ...place, elevationM: 0 }).up,
    }))
    .filter(({ weight }) => weight >= MIN_CITY_WEIGHT)
    .sort((a, b) => b.weight - a.weight)
    .map(({ name, asciiName, lat, lon, up, weight }, at, cities) => ({
      name: /^[ -ſ]+$/.test(name) ? name : asciiName,
      lat: Number(lat.toFixed(2)),
      lon: Number(lon.toFixed(2)),
      roomRad: Number(
        Math.min(
          Math.sqrt(weight) / 12_000,
          ...cities.slice(0, at).map((city) => angleBetweenRad(up, city.up)),
        ).toFixed(3),
      ),
    }))
    .filter(({ roomRad }) => roomRad >= MIN_CITY_ROOM_RAD)
    .sort((a, b) => b.roomRad - a.roomRad);

const build = async (): Promise<void> => {
  writeFileSync('assets/globe/outlines.bin', await buildOutlines());
  writeFileSync('assets/globe/cities.json', JSON.stringify(buildCities()));
};

void build();
