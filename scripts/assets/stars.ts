// Makes assets/sky/stars.json from d3-celestial 0.7.35 (BSD-3-Clause, Olaf Frohn), whose stars are
// from the XHIP compilation of Hipparcos. SHA-256 of the files read:
//   stars.6.json               0297b8fa3adfbce1dc26566f61c4abcc1df4f29c6a28729ca06b56d1c6d25602
//   starnames.json             044a73db97f45c51e194db64e2555dc295be57897bf9da90bc3781dcd17ba216
//   constellations.lines.json  294f66bef5d5cf50b1e17f16d2efa1d97a15131612c68dd935adef6e7373e13c
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { npmSource } from './sources';

type RaDec = [number, number];

interface Features<Coordinates> {
  features: {
    id: number;
    properties: { mag: number; bv: string };
    geometry: { coordinates: Coordinates };
  }[];
}

const FAINTEST_NAMED = 2.5;

const source = npmSource('d3-celestial@0.7.35');
const read = <Data>(file: string): Data =>
  JSON.parse(readFileSync(path.join(source, 'data', file), 'utf8')) as Data;
const hundredths = (value: number): number => Math.round(value * 100);

const names =
  read<Record<number, { name: string; desig: string; c: string }>>(
    'starnames.json',
  );
const stars = read<Features<RaDec>>('stars.6.json').features.sort(
  (a, b) => a.properties.mag - b.properties.mag || a.id - b.id,
);

mkdirSync('assets/sky', { recursive: true });
copyFileSync(path.join(source, 'LICENSE'), 'assets/sky/LICENSE');
writeFileSync(
  'assets/sky/stars.json',
  JSON.stringify({
    stars: stars.map(({ geometry, properties }) =>
      [...geometry.coordinates, properties.mag, Number(properties.bv)].map(
        hundredths,
      ),
    ),
    names: stars
      .filter(({ properties }) => properties.mag <= FAINTEST_NAMED)
      .map(({ id }) => names[id]!)
      .map(({ name, desig, c }) => name || `${desig} ${c}`),
    figures: read<Features<RaDec[][]>>('constellations.lines.json')
      .features.flatMap(({ geometry }) => geometry.coordinates)
      .map((line) => line.map((point) => point.map(hundredths))),
  }),
);
