// What a sky brightness (SQM, in mag/arcsec²) means to the eye.

/** A moonless sky with no artificial light. */
export const NATURAL_SQM = 22;

/** Classes 1 to 9. Bortle's scale is visual, so these limits are a convention. */
export const BORTLE_CLASSES = [
  { minSqm: 21.76, name: 'Excellent dark sky' },
  { minSqm: 21.6, name: 'Truly dark sky' },
  { minSqm: 21.3, name: 'Rural sky' },
  { minSqm: 20.3, name: 'Rural to suburban sky' },
  { minSqm: 19.25, name: 'Suburban sky' },
  { minSqm: 18.5, name: 'Bright suburban sky' },
  { minSqm: 18, name: 'Suburban to city sky' },
  { minSqm: 17.5, name: 'City sky' },
  { minSqm: -Infinity, name: 'Inner-city sky' },
];

export const bortleClass = (sqm: number): number =>
  BORTLE_CLASSES.findIndex(({ minSqm }) => sqm >= minSqm) + 1;

/** The faintest star for the naked eye, in Unihedron's form of Schaefer's formula. */
export const limitingMagnitude = (sqm: number): number =>
  7.93 - 5 * Math.log10(10 ** (4.316 - sqm / 5) + 1);
