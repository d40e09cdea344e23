// The satellite's path past the disc, taken as straight, in the coordinates of a screen: y is down.
import { RAD_PER_DEG } from '../constants';
import type { Transit } from '../transit/types';
import { dot } from '../vector';
import type { DiscUp } from './frame';
import type { MoonAspect } from './moon';

/** Lengths are in radii of the disc. */
export interface Chord {
  /** The direction of travel, clockwise from the right. */
  headingRad: number;
  /** How far the path lies from the centre, positive to the right of the direction of travel. */
  aside: number;
  radiiPerS: number;
  /** Half the part that is on the disc; 0 for a miss. */
  halfLength: number;
}

export const chordOf = (transit: Transit, up: DiscUp): Chord => {
  const { offset, motion, discRadiusArcmin, northDeg } = transit;
  const headingRad = Math.atan2(-motion.upArcmin, motion.rightArcmin);
  const aside =
    -(
      offset.rightArcmin * Math.sin(headingRad) +
      offset.upArcmin * Math.cos(headingRad)
    ) / discRadiusArcmin;
  return {
    headingRad: headingRad - (up === 'north' ? northDeg * RAD_PER_DEG : 0),
    aside,
    radiiPerS: transit.speedArcminS / discRadiusArcmin,
    halfLength: Math.sqrt(Math.max(0, 1 - aside * aside)),
  };
};

/** The point that is `along` the path from its middle, and `beside` it to the right. */
export const pointOnChord = (
  { headingRad, aside }: Chord,
  along: number,
  beside = 0,
): { x: number; y: number } => {
  const cos = Math.cos(headingRad);
  const sin = Math.sin(headingRad);
  return {
    x: along * cos - (aside + beside) * sin,
    y: along * sin + (aside + beside) * cos,
  };
};

const LIGHT_SAMPLES = 50;

/** The share of the chord that has sunlit ground behind it. Both must have the same way up. */
export const litChordShare = (
  chord: Chord,
  { sun }: Pick<MoonAspect, 'sun'>,
): number => {
  let lit = 0;
  for (let sample = 0.5; sample < LIGHT_SAMPLES; sample++) {
    const { x, y } = pointOnChord(
      chord,
      chord.halfLength * ((2 * sample) / LIGHT_SAMPLES - 1),
    );
    const z = Math.sqrt(Math.max(0, 1 - x * x - y * y));
    if (dot({ x, y: -y, z }, sun) > 0) lit++;
  }
  return lit / LIGHT_SAMPLES;
};

/** The least of …0.1, 0.2, 0.5, 1, 2, 5… that is not below `value`. */
export const roundStepAbove = (value: number): number => {
  const decade = 10 ** Math.floor(Math.log10(value));
  return decade * ([1, 2, 5].find((step) => step * decade >= value) ?? 10);
};
