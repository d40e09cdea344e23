// Two- and three-line element sets.
import { DAY_MS } from '@/astro/constants';
import { toIso } from '@/astro/time';
import type { OrbitElement } from '@/astro/types';

import type { Reader } from './reading';
import {
  BATCH_SIZE,
  findFault,
  OTHER_THEORY,
  placeholderName,
  quote,
  readAlpha5,
  refuseIfTooMany,
} from './reading';

const WIDTH = 69;

// Fields are matched by shape, not by column, because web pages and mail collapse runs of spaces.
const LINE_1 =
  /^1 +([A-Z\d]\d{0,4})(?=[A-Z ]).{0,10} (\d\d)([ \d]{2}\d\.\d{8}) +[+-]?\d?\.\d{8}(?: *[+-]?\d{1,5}[ +-]\d\d?| {9}) *([ +-])(\d{1,5})([ +-]\d\d?)(?= )(?: +(\d)(?= ))?[ \d]*$/;
const LINE_2 =
  /^2 +([A-Z\d]\d{0,4}) +(\d+\.\d{4}) +(\d+\.\d{4}) +([ \d]{6}\d) +(\d+\.\d{4}) +(\d+\.\d{4}) +(\d\d?\.\d{8})[ \d]*$/;

/** By character code: a digit counts as itself, a minus sign as 1. */
const CHECK_VALUES = Array.from({ length: 128 }, (_, code) =>
  code === 45 ? 1 : code >= 48 && code <= 57 ? code - 48 : 0,
);

const passesChecksum = (line: string): boolean => {
  const values = CHECK_VALUES;
  const last = line.length - 1;
  let sum = 0;
  for (let at = 0; at < last; at++) sum += values[line.charCodeAt(at)]!;
  return sum % 10 === line.charCodeAt(last) - 48;
};

const findDamage = (first: string, second: string): string | undefined => {
  const width = first.length === second.length ? first.length : 0;
  // Some sources leave the checksum off both lines.
  if (width === WIDTH - 1) return undefined;
  if (width !== WIDTH && `${first} ${second}`.includes('  '))
    return `The lines have ${first.length} and ${second.length} characters, not ${WIDTH}.`;
  if (!passesChecksum(first)) return 'The first line fails its checksum.';
  if (!passesChecksum(second)) return 'The second line fails its checksum.';
  return undefined;
};

/** Two-digit years start with the first satellite, in 1957. Up to and including the next New Year. */
const YEAR_STARTS_MS = Array.from({ length: 101 }, (_, since) =>
  Date.UTC(1957 + since, 0),
);

const readPair = (
  name: string,
  first: string,
  second: string,
): OrbitElement | string => {
  const damage = findDamage(first, second);
  if (damage) return damage;
  const one = LINE_1.exec(first);
  if (!one) return 'The first line is not laid out as a TLE.';
  const two = LINE_2.exec(second);
  if (!two) return 'The second line is not laid out as a TLE.';

  const noradId = +one[1]! || readAlpha5(one[1]!);
  if (one[1] !== two[1] && noradId !== +two[1]!)
    return `The lines belong to different objects, ${one[1]} and ${two[1]}.`;
  if (one[7] === '4') return OTHER_THEORY;
  const year = (+one[2]! + 43) % 100;
  const day = +one[3]!;
  const epochMs = YEAR_STARTS_MS[year]! + (day - 1) * DAY_MS;
  // Sets made at New Year are sometimes dated one day past the year's end.
  if (!(epochMs < YEAR_STARTS_MS[year + 1]! + DAY_MS))
    return `The epoch’s day of the year, ${one[3]}, does not exist.`;

  const element = {
    noradId,
    name: name || placeholderName(noradId),
    epoch: toIso(epochMs),
    meanMotion: +two[7]!,
    eccentricity: +two[4]! / 1e7,
    inclination: +two[2]!,
    raan: +two[3]!,
    argPericenter: +two[5]!,
    meanAnomaly: +two[6]!,
    bstar: +`${one[4]}${one[5]}e${+one[6]! - 5}` + 0,
  };
  return findFault(element) ?? element;
};

/** 1 or 2 for an orbit line, even one that is cut short; 0 for other text. */
const lineNumber = (line: string): number =>
  line[1] === ' ' && (line.length > 24 || /^. +[A-Z]?\d+U?( |$)/.test(line))
    ? line[0] === '1'
      ? 1
      : line[0] === '2'
        ? 2
        : 0
    : 0;

/** Whatever follows the checksum, after a space, is a remark. */
const withoutRemark = (line: string): string =>
  line[WIDTH] === ' ' ? line.slice(0, WIDTH) : line;

export const looksLikeTle = (text: string): boolean =>
  /^[^\S\n]{0,80}[12][^\S\n]{1,5}[A-Z\d]\d{0,4}[A-Z\s].{8,28}\d\.\d{4}/m.test(
    text,
  );

export const readTle: Reader = function* (text, { elements, problems }) {
  const lines = text.replaceAll('\t', ' ').replaceAll('–', '-').split('\n');
  if (lines.length > 100_000)
    refuseIfTooMany(lines.filter((line) => line.startsWith('1 ')).length);

  let name = '';
  let nameAt = -1;
  let first = '';
  let firstAt = -1;
  const skip = (at: number, reason: string): void => {
    problems.push({
      place: `Line ${at + 1}`,
      reason: name ? `${quote(name)}: ${reason}` : reason,
    });
    refuseIfTooMany(problems.length);
    name = first = '';
  };
  const dropUnfinished = (): void => {
    if (first) skip(firstAt, 'The second line is missing.');
    // Text above the first set is a title.
    else if (name && firstAt >= 0) skip(nameAt, 'No orbit lines follow.');
  };

  for (let at = 0; at < lines.length; at++) {
    if (at % BATCH_SIZE === 0) yield at / lines.length;
    const line = lines[at]!.trim();
    if (line === '' || line[0] === '#') continue;
    const number = lineNumber(line);
    if (number === 0) {
      dropUnfinished();
      name = line.startsWith('0 ') ? line.slice(2).trim() : line;
      nameAt = at;
    } else if (number === 1) {
      if (first) dropUnfinished();
      first = withoutRemark(line);
      firstAt = at;
    } else if (!first) {
      skip(at, 'The first line is missing.');
    } else {
      const element = readPair(name, first, withoutRemark(line));
      if (typeof element === 'string') skip(firstAt, element);
      else elements.push(element);
      name = first = '';
    }
  }
  dropUnfinished();
};
