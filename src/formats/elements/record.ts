// One record of named fields, from JSON or CSV, under the names of OMM or of Orb.
import type { OrbitElement } from '@/astro/types';

import { readEpoch } from './epoch';
import {
  findFault,
  OTHER_THEORY,
  placeholderName,
  quote,
  readAlpha5,
} from './reading';

/** The fields that every record needs, with their names in OMM. */
const REQUIRED = {
  noradId: 'NORAD_CAT_ID',
  epoch: 'EPOCH',
  meanMotion: 'MEAN_MOTION',
  eccentricity: 'ECCENTRICITY',
  inclination: 'INCLINATION',
  raan: 'RA_OF_ASC_NODE',
  argPericenter: 'ARG_OF_PERICENTER',
  meanAnomaly: 'MEAN_ANOMALY',
  bstar: 'BSTAR',
};

const OMM_NAMES = {
  ...REQUIRED,
  name: 'OBJECT_NAME',
  ephemerisType: 'EPHEMERIS_TYPE',
  theory: 'MEAN_ELEMENT_THEORY',
};

type FieldName = keyof typeof OMM_NAMES;
type RequiredName = keyof typeof REQUIRED;

const REQUIRED_NAMES = Object.keys(REQUIRED) as RequiredName[];

const bare = (name: string): string =>
  name.toUpperCase().replace(/[^A-Z]/g, '');

const FIELDS = new Map(
  Object.entries(OMM_NAMES).flatMap(([field, ommName]) =>
    [field, ommName].map((name) => [bare(name), field as FieldName]),
  ),
);

/** The field that a key or column title stands for, whatever its case and punctuation. */
export const fieldNamed = (title: string): FieldName | undefined =>
  FIELDS.get(bare(title));

/** Where each field is in a record: a key, or a column's index. */
export type Layout = Partial<Record<FieldName, string | number>>;

export const missingFields = (layout: Layout): string[] =>
  REQUIRED_NAMES.filter((field) => layout[field] === undefined).map(
    (field) => REQUIRED[field],
  );

const readText = (value: unknown): string =>
  typeof value === 'string'
    ? value.trim()
    : typeof value === 'number'
      ? String(value)
      : '';

/** No field but the catalogue number reaches 1000, so a comma is always a decimal mark. */
const readNumber = (value: unknown): number => {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string') return NaN;
  return +value || +(value.trim().replace(',', '.') || NaN);
};

const readCatalogNumber = (value: unknown): number => {
  if (typeof value === 'number') return value;
  const text = readText(value);
  return /^\d{1,3}([.,'\s]\d{3})+$/.test(text)
    ? +text.replace(/\D/g, '')
    : readNumber(text) || readAlpha5(text);
};

const describeUnreadable = (field: RequiredName, value: unknown): string => {
  const text = readText(value);
  if (!text) return `${REQUIRED[field]} is missing.`;
  return field === 'epoch'
    ? `EPOCH ${quote(text)} is not a time like 2026-08-22T01:10:41.579. Spreadsheets often rewrite it: import the original file.`
    : `${REQUIRED[field]} ${quote(text)} is not a number.`;
};

/** The orbit in a record, or the sentence that says why there is none. */
export const readRecord = (
  record: object,
  layout: Layout,
): OrbitElement | string => {
  const values = record as Record<string | number, unknown>;
  const noradId = readCatalogNumber(values[layout.noradId!]);
  const name = readText(values[layout.name!]);
  const element = {
    noradId,
    name: name || placeholderName(noradId),
    epoch: readEpoch(readText(values[layout.epoch!])) ?? '',
    meanMotion: readNumber(values[layout.meanMotion!]),
    eccentricity: readNumber(values[layout.eccentricity!]),
    inclination: readNumber(values[layout.inclination!]),
    raan: readNumber(values[layout.raan!]),
    argPericenter: readNumber(values[layout.argPericenter!]),
    meanAnomaly: readNumber(values[layout.meanAnomaly!]),
    bstar: readNumber(values[layout.bstar!]),
  };
  const theory = readText(values[layout.theory!]);
  const isOtherTheory =
    readText(values[layout.ephemerisType!]) === '4' ||
    (theory !== '' && !/^(SGP\/)?S[GD]P4?$/i.test(theory));
  const fault = isOtherTheory ? OTHER_THEORY : findFault(element);
  if (element.epoch && !fault) return element;

  const unreadable = REQUIRED_NAMES.find(
    (field) => element[field] === '' || Number.isNaN(element[field]),
  );
  const reason =
    unreadable && !isOtherTheory
      ? describeUnreadable(unreadable, values[layout[unreadable]!])
      : fault!;
  return name ? `${quote(name)}: ${reason}` : reason;
};
