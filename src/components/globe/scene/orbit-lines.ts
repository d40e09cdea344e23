import type { Satellite } from '@/astro/types';
import { rotateZ } from '@/astro/vector';
import type { Palette } from '@/helpers/theme';

import type { Mark } from './marks';
import type { Sketch } from './sketch';
import type { Stroke } from './tracer';
import { trace } from './tracer';
import type { Fix, Track } from './track';
import { belowOf, createTrack } from './track';
import type { View } from './view';

const MAX_ORBITS = 10;
const SELECTED_STEPS = 240;
const OTHER_STEPS = 96;

const selectedTracks = new WeakMap<Satellite, Track>();
const otherTracks = new WeakMap<Satellite, Track>();

const trackOf = ({ satellite, role }: Mark): Track => {
  const isSelected = role === 'selected';
  const tracks = isSelected ? selectedTracks : otherTracks;
  if (!tracks.has(satellite)) {
    const steps = isSelected ? SELECTED_STEPS : OTHER_STEPS;
    tracks.set(satellite, createTrack(satellite, steps));
  }
  return tracks.get(satellite)!;
};

const dimmedInShadow = (stroke: Stroke): ((fix: Fix) => Stroke) => {
  const dimmed = { ...stroke, opacity: 0.42 * stroke.opacity };
  return ({ sunlit }) => (sunlit ? stroke : dimmed);
};

/** The way ahead is solid and the way behind is dashed, in space and on the ground. */
const drawSelected = (
  sketch: Sketch,
  view: View,
  track: Track,
  now: Fix,
  { accent, ink, well }: Palette,
): void => {
  const ground = { color: ink, opacity: 0.6, widthPt: 1 };
  const below = belowOf(now);
  trace(
    sketch,
    view.ecef,
    track(now, -0.5).map(belowOf),
    dimmedInShadow({ ...ground, isDashed: true }),
  );
  trace(sketch, view.ecef, track(now, 1).map(belowOf), dimmedInShadow(ground));
  trace(
    sketch,
    view.teme,
    [rotateZ(below, view.earthAngleRad), now],
    () => ground,
  );

  const orbit = { color: accent, opacity: 1, widthPt: 2 };
  const ahead = track(now, 0.7);
  const edge = { color: well, opacity: 0.3, widthPt: 3.6 };
  trace(sketch, view.teme, ahead, () => edge);
  trace(sketch, view.teme, ahead, dimmedInShadow(orbit));
  trace(
    sketch,
    view.teme,
    track(now, -0.25),
    dimmedInShadow({ ...orbit, isDashed: true }),
  );
};

/** The orbits of the selection, the stations and the favourites. */
export const drawOrbits = (
  sketch: Sketch,
  view: View,
  marks: Mark[],
  palette: Palette,
): void => {
  const drawn = marks
    .filter(({ role, fix }) => fix && role !== 'notable' && role !== 'train')
    .slice(0, MAX_ORBITS)
    .reverse();
  const quiet = dimmedInShadow({
    color: palette.sunlit,
    opacity: 0.5,
    widthPt: 1,
  });
  for (const mark of drawn) {
    const track = trackOf(mark);
    if (mark.role === 'selected')
      drawSelected(sketch, view, track, mark.fix!, palette);
    else trace(sketch, view.teme, track(mark.fix!, 1), quiet);
  }
};
