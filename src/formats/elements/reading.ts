// What the readers of every orbit format share.
import type { OrbitElement } from '@/astro/types';

export const MAX_FILE_BYTES = 50e6;
export const MAX_OBJECTS = 100_000;

export const FILE_TOO_LARGE = 'It is larger than 50 MB.';

export interface Problem {
  /** "Line 12" or "Record 3". Absent when the whole text is refused. */
  place?: string;
  reason: string;
}

export interface ElementsReading {
  /** In the order of the text, with every set of an object that has several. */
  elements: OrbitElement[];
  problems: Problem[];
}

/** Reads a text a batch at a time, yielding the share done, and adds what it finds to `into`. */
export type Reader = (
  text: string,
  into: ElementsReading,
) => Generator<number, void>;

export const BATCH_SIZE = 500;

/** Thrown by a reader when the text as a whole is unusable. */
export class Refusal extends Error {}

export const refuseIfTooMany = (count: number): void => {
  if (count > MAX_OBJECTS)
    throw new Refusal('It holds more than 100,000 objects.');
};

export const OTHER_THEORY =
  'The elements are not for SGP4, and would give wrong positions.';

/** The name of an object whose source gives none. */
export const placeholderName = (noradId: number): string => `Object ${noradId}`;

const ALPHA_5 = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** "E8493" is 148493. NaN for anything else. */
export const readAlpha5 = (text: string): number =>
  /^[A-HJ-NP-Z]\d{4}$/.test(text)
    ? (ALPHA_5.indexOf(text[0]!) + 10) * 10_000 + Number(text.slice(1))
    : NaN;

const isTurn = (deg: number): boolean => deg >= -360 && deg <= 360;

/** Why these numbers cannot be an orbit, if they cannot. SGP4 would take them without complaint. */
export const findFault = (element: OrbitElement): string | undefined => {
  const { noradId, meanMotion, eccentricity, inclination, bstar } = element;
  if (!(noradId >= 1 && noradId < 1e9 && noradId % 1 === 0))
    return `The catalogue number ${noradId} is not a whole number of one to nine digits.`;
  if (!(meanMotion > 0 && meanMotion < 18))
    return `The mean motion ${meanMotion} is not between 0 and 18 revolutions a day.`;
  if (!(eccentricity >= 0 && eccentricity < 1))
    return `The eccentricity ${eccentricity} is not between 0 and 1.`;
  if (!(inclination >= 0 && inclination <= 180))
    return `The inclination ${inclination} is not between 0° and 180°.`;
  if (!isTurn(element.raan))
    return `The ascending node ${element.raan} is beyond 360°.`;
  if (!isTurn(element.argPericenter))
    return `The argument of pericentre ${element.argPericenter} is beyond 360°.`;
  if (!isTurn(element.meanAnomaly))
    return `The mean anomaly ${element.meanAnomaly} is beyond 360°.`;
  if (!(bstar > -100 && bstar < 100))
    return `The drag term ${bstar} is far too large.`;
  return undefined;
};

/** The start of a user's text, fit to show in a sentence. */
export const quote = (text: string): string =>
  `“${text.slice(0, 60).replace(/\s+/g, ' ').trim()}${text.length > 60 ? '…' : ''}”`;
