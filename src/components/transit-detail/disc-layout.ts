// Where things go on the disc's canvas, in pixels from its middle.
import type { Chord } from '@/astro/disc/chord';
import { roundStepAbove } from '@/astro/disc/chord';
import type { Shot } from '@/astro/disc/shot';
import { CLOSE_APPROACH_ARCMIN } from '@/astro/transit/skip';

/** Half the canvas, in radii of the disc, while the path is on or near it. */
const SNUG_REACH = 1.3;
const ROOM_BESIDE_PATH = 1.3;
const EDGE_MARGIN = 8;
/** The least gap between ticks, as a share of the canvas. */
const TICK_GAP_SHARE = 0.135;
const ROOM_FOR_ARROW = 22;

export interface DiscLayout {
  radius: number;
  pixelsPerArcmin: number;
  /** The satellite's. */
  span: number;
  /** How far to either side the path may really lie. */
  band: number;
  /** False when the satellite passes too far away to be drawn to scale. */
  showsPath: boolean;
  /** From the middle of the drawn path to either end. */
  halfPath: number;
  pixelsPerS: number;
  /** Seconds from the closest approach. */
  ticksS: number[];
  tickDecimals: number;
}

export const layOutDisc = (
  { separationArcmin, discRadiusArcmin, sizeArcsec, uncertainty }: Shot,
  { aside, radiiPerS }: Chord,
  size: number,
): DiscLayout => {
  const showsPath = separationArcmin <= CLOSE_APPROACH_ARCMIN;
  const reach = Math.max(
    SNUG_REACH,
    showsPath ? ROOM_BESIDE_PATH * Math.abs(aside) + 0.25 : 0,
  );
  const radius = size / 2 / reach;
  const halfPath = showsPath
    ? Math.sqrt((size / 2 - EDGE_MARGIN) ** 2 - (aside * radius) ** 2) || 0
    : 0;
  const pixelsPerS = radiiPerS * radius;
  const stepS = roundStepAbove((TICK_GAP_SHARE * size) / pixelsPerS);
  const count = Math.floor(
    Math.max(0, halfPath - ROOM_FOR_ARROW) / pixelsPerS / stepS,
  );
  const pixelsPerArcmin = radius / discRadiusArcmin;
  return {
    radius,
    pixelsPerArcmin,
    span: (sizeArcsec / 60) * pixelsPerArcmin,
    band: Math.min(2 * size, uncertainty.discArcmin * pixelsPerArcmin),
    showsPath,
    halfPath,
    pixelsPerS,
    ticksS: Array.from(
      { length: 2 * count + 1 },
      (_, at) => (at - count) * stepS,
    ),
    tickDecimals: Math.max(0, -Math.floor(Math.log10(stepS) + 1e-9)),
  };
};
