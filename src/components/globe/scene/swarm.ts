// Every satellite as a dot. The catalogue is cut into a fixed number of flocks, so the number of
// draw calls is fixed too, and a still camera redraws only the flocks that have visibly moved.
import { SECOND_MS } from '@/astro/constants';
import type { Flock } from '@/astro/flock';
import { createFlocks, moveFlock } from '@/astro/flock';
import { clamp } from '@/astro/scalar';
import type { Satellite } from '@/astro/types';
import type { Palette } from '@/helpers/theme';

import type { Pen, Sketch } from './sketch';
import type { Lens, Point, View } from './view';
import { NEAR_DEPTH } from './view';

export const FLOCK_COUNT = 16;

/** A dot is left where it is until it may have moved this far. */
const HOLD_PT = 0.25;
const CUBIC_ERROR_PT = 0.08;
/** Keeps sunlit and shadow on time when motion is too slow to see. */
const LONGEST_HOLD_MS = 2048;
/** Setting up an orbit is slow, so a large catalogue joins over several frames. */
const JOINING_PER_FRAME = 800;
/** Up to this many dots each get a dark edge, which sets them off from clouds and cities. */
const MAX_EDGED = 2500;
/** From far away low orbits would merge into a solid ball, so they fade to cover at most this. */
const MAX_COVER = 0.3;
const LOW_APOGEE = 2;
const MAX_SPECK_PT = 1.8;

export interface Dot extends Point {
  satellite: Satellite;
}

interface Flight {
  flock: Flock;
  dots: Dot[];
  /** The dots in view. */
  sunlit: Dot[];
  shadowed: Dot[];
  /** Which hold the positions belong to. */
  beat: number;
}

/** How long something may stand still. A power of two, so that it seldom changes with the zoom. */
export const holdMsFor = (speedPtS: number): number =>
  Math.min(
    LONGEST_HOLD_MS,
    2 ** Math.floor(Math.log2((HOLD_PT * SECOND_MS) / speedPtS)),
  );

/** `project` and `isOnCanvas` for a whole flock. This is the hot loop of a moving camera. */
const projectFlight = (flight: Flight, lens: Lens): void => {
  const { dots, sunlit, shadowed } = flight;
  const { positions, sunlit: isSunlit } = flight.flock;
  const { cosLon, sinLon, cosLat, sinLat, distance, focalPt } = lens;
  const { centreX, centreY, width, height, limbDepth, roundY } = lens;
  const limbSquared = lens.radiusPt * lens.radiusPt;
  const count = dots.length;
  let sunlitCount = 0;
  let shadowedCount = 0;
  for (let index = 0, at = 0; index < count; index++) {
    const x = positions[at++]!;
    const y = positions[at++]!;
    const z = positions[at++]!;
    const outward = x * cosLon + y * sinLon;
    const depth = distance - outward * cosLat - z * sinLat;
    if (!(depth > NEAR_DEPTH)) continue;
    const size = focalPt / depth;
    const right = (y * cosLon - x * sinLon) * size;
    const down = (outward * sinLat - z * cosLat) * size;
    if (depth >= limbDepth) {
      const round = down * roundY;
      if (right * right + round * round <= limbSquared) continue;
    }
    const screenX = centreX + right;
    const screenY = centreY + down;
    if (screenX < 0 || screenX > width || screenY < 0 || screenY > height)
      continue;
    const dot = dots[index]!;
    dot.x = screenX;
    dot.y = screenY;
    if (isSunlit[index]) sunlit[sunlitCount++] = dot;
    else shadowed[shadowedCount++] = dot;
  }
  sunlit.length = sunlitCount;
  shadowed.length = shadowedCount;
};

export const dotPen = (
  palette: Palette,
  isSunlit: boolean,
  widthPt: number,
): Pen =>
  isSunlit
    ? { color: palette.sunlit, opacity: 1, widthPt }
    : { color: palette.shadow, opacity: 1, widthPt: 0.8 * widthPt };

export const edgePen = (palette: Palette, { widthPt }: Pen): Pen => ({
  color: palette.well,
  opacity: 0.55,
  widthPt: widthPt + 1.4,
});

export const createSwarm = (satellites: Satellite[]) => {
  const flights = createFlocks(satellites, FLOCK_COUNT).map(
    (flock): Flight => ({
      flock,
      dots: flock.satellites.map((satellite) => ({
        x: NaN,
        y: NaN,
        satellite,
      })),
      sunlit: [],
      shadowed: [],
      beat: NaN,
    }),
  );
  const baseWidthPt = clamp(19 / satellites.length ** 0.29, 1.1, 3.6);
  let joined = 0;

  const drawFlight = (
    sketch: Sketch,
    { flock, sunlit, shadowed }: Flight,
    { zoom, teme }: View,
    palette: Palette,
  ): void => {
    const widthPt = clamp(
      baseWidthPt * zoom ** (zoom < 1 ? 0.3 : 0.55),
      0.9,
      5.5,
    );
    const cover = (satellites.length * widthPt ** 2) / (8 * teme.radiusPt ** 2);
    const opacity =
      flock.apogee < LOW_APOGEE ? clamp(MAX_COVER / cover, 0.1, 1) : 1;
    const sunlitPen = { ...dotPen(palette, true, widthPt), opacity };
    const shadowPen = { ...dotPen(palette, false, widthPt), opacity };
    if (zoom > 0.4 && satellites.length <= MAX_EDGED * Math.max(1, zoom)) {
      sketch.dots(shadowed, edgePen(palette, shadowPen));
      sketch.dots(sunlit, edgePen(palette, sunlitPen));
    }
    const draw =
      satellites.length > MAX_EDGED && widthPt < MAX_SPECK_PT
        ? sketch.specks
        : sketch.dots;
    draw(shadowed, shadowPen);
    draw(sunlit, sunlitPen);
  };

  return {
    satellites,
    flights,
    isWhole: (): boolean => joined === FLOCK_COUNT,
    /** Uses the slots from 0 to `FLOCK_COUNT`. */
    draw: (
      sketch: Sketch,
      view: View,
      palette: Palette,
      rate: number,
      hasChanged: boolean,
    ): void => {
      for (let room = JOINING_PER_FRAME; room > 0 && joined < FLOCK_COUNT;)
        room -= flights[joined++]!.dots.length;
      const { focalPt, distance } = view.teme;
      for (let slot = 0; slot < joined; slot++) {
        const flight = flights[slot]!;
        const { flock } = flight;
        const scalePt = focalPt / Math.max(NEAR_DEPTH, distance - flock.apogee);
        const holdMs = holdMsFor(flock.topSpeed * scalePt);
        const beat = Math.floor(view.ms / holdMs + flock.phase);
        if (beat !== flight.beat) {
          moveFlock(flock, view.ms, CUBIC_ERROR_PT / scalePt, rate);
          flight.beat = beat;
        } else if (!hasChanged) {
          sketch.replay(slot);
          continue;
        }
        projectFlight(flight, view.teme);
        sketch.record(slot, () => drawFlight(sketch, flight, view, palette));
      }
    },
  };
};

export type Swarm = ReturnType<typeof createSwarm>;
