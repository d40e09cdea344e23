// Orbit files written from elements, for tests and benchmarks.
import { DAY_MS } from '@/astro/constants';
import type { OrbitElement } from '@/astro/types';

import { satellitesWith } from './catalog';

export const withChecksum = (line: string): string =>
  line +
  ([...line].reduce(
    (sum, character) => sum + (character === '-' ? 1 : Number(character) || 0),
    0,
  ) %
    10);

const dragField = (bstar: number): string => {
  if (bstar === 0) return ' 00000+0';
  const [digits = '', power] = Math.abs(bstar).toExponential(4).split('e');
  const exponent = Number(power) + 1;
  return `${bstar < 0 ? '-' : ' '}${digits.replace('.', '')}${exponent < 0 ? '' : '+'}${exponent}`;
};

/** Three lines and a line end. */
export const toTle = (element: OrbitElement): string => {
  const id = String(element.noradId).padStart(5, '0');
  const year = Number(element.epoch.slice(0, 4));
  const day = (Date.parse(element.epoch) - Date.UTC(year, 0)) / DAY_MS + 1;
  const angle = (deg: number) => deg.toFixed(4).padStart(8);
  return [
    element.name.padEnd(24),
    withChecksum(
      `1 ${id}U 98067A   ${String(year).slice(2)}${day.toFixed(8).padStart(12, '0')}  .00000000  00000+0 ${dragField(element.bstar)} 0  999`,
    ),
    withChecksum(
      `2 ${id} ${angle(element.inclination)} ${angle(element.raan)} ${element.eccentricity.toFixed(7).slice(2)} ${angle(element.argPericenter)} ${angle(element.meanAnomaly)} ${element.meanMotion.toFixed(8).padStart(11)}    1`,
    ),
    '',
  ].join('\n');
};

export const toOmm = (element: OrbitElement) => ({
  OBJECT_NAME: element.name,
  OBJECT_ID: '1998-067A',
  EPOCH: element.epoch.replace('Z', '000'),
  MEAN_MOTION: element.meanMotion,
  ECCENTRICITY: element.eccentricity,
  INCLINATION: element.inclination,
  RA_OF_ASC_NODE: element.raan,
  ARG_OF_PERICENTER: element.argPericenter,
  MEAN_ANOMALY: element.meanAnomaly,
  EPHEMERIS_TYPE: 0,
  CLASSIFICATION_TYPE: 'U',
  NORAD_CAT_ID: element.noradId,
  ELEMENT_SET_NO: 999,
  REV_AT_EPOCH: 1,
  BSTAR: element.bstar,
  MEAN_MOTION_DOT: 0,
  MEAN_MOTION_DDOT: 0,
});

export const toOmmJson = (elements: OrbitElement[]): string =>
  JSON.stringify(elements.map(toOmm));

export const toOmmCsv = (elements: OrbitElement[]): string => {
  const records = elements.map(toOmm);
  return [Object.keys(records[0]!), ...records.map(Object.values)]
    .map((cells) => `${cells.join(',')}\n`)
    .join('');
};

const STARTER = satellitesWith().map(({ element }) => element);

export const ISS = STARTER[0]!;

/** Made-up objects, numbered from 70,000 and spread around the bundled orbits. */
export const manyElements = (
  count: number,
  epoch = '2026-08-17T12:00:00.000Z',
): OrbitElement[] =>
  Array.from({ length: count }, (_, at) => ({
    ...STARTER[2 + (at % (STARTER.length - 2))]!,
    noradId: 70_000 + at,
    name: `TESTSAT-${at}`,
    epoch,
    raan: ((at * 1_375_077) % 3_600_000) / 1e4,
    meanAnomaly: ((at * 987_653) % 3_600_000) / 1e4,
  }));
