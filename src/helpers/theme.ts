import palettes from './palettes.json';

export type ColorName = keyof typeof palettes.dark;
export type Palette = Record<ColorName, string>;

export const paletteFor = (redMode: boolean): Palette =>
  redMode ? palettes.red : palettes.dark;

/** '#rrggbb' as three numbers from 0 to 255. */
export const channelsOf = (hex: string): number[] =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** A Skia colour matrix that turns brightness into red, so that blues and greens survive red mode. */
// prettier-ignore
export const BRIGHTNESS_TO_RED = [
  0.35, 0.55, 0.25, 0, 0,
  0, 0, 0, 0, 0,
  0, 0, 0, 0, 0,
  0, 0, 0, 1, 0,
];
