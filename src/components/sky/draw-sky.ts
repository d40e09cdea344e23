// One frame of the sky, for both AR and the chart.
import type { SkCanvas } from '@shopify/react-native-skia';

import { RAD_PER_DEG } from '@/astro/constants';
import type { NaturalLight, SatelliteLight } from '@/astro/sky-objects';
import { IDENTIFY_DEG, isLandmark } from '@/astro/sky-objects';
import type { SkyCamera } from '@/astro/sky-projection';
import { toEnu } from '@/astro/sky-projection';
import type { SkyScene } from '@/astro/sky-scene';
import type { Vector3 } from '@/astro/vector';
import { dot } from '@/astro/vector';
import { compassPoint } from '@/helpers/figures';

import type { SkyPen } from './sky-pen';

/** Sizes, how many models and star names may show, and where the compass points sit. */
const LENS = { dot: 1.35, modelPt: 44, models: 6, names: 14, compassElDeg: -2 };
const CHART = { dot: 1, modelPt: 26, models: 4, names: 10, compassElDeg: -4.2 };
const CHART_RETICLE_PT = 24;

type Style = typeof LENS;

/** The faintest magnitude of a class, then its opacity and width. */
const STAR_CLASSES = [
  [1, 1, 4],
  [2.3, 1, 2.8],
  [3.5, 0.8, 1.9],
  [Infinity, 0.55, 1.3],
] as const;

const isNakedEye = ({ magnitude }: SatelliteLight): boolean =>
  magnitude !== null && magnitude <= 6;

/** The faint ones stay faint, so that a thousand of them do not drown the stars. */
const SATELLITE_CLASSES = [
  [(light: SatelliteLight) => !light.sunlit, 'shadow', 0.6, 1.6],
  [(light: SatelliteLight) => light.sunlit, 'sunlit', 0.55, 2],
  [isNakedEye, 'sunlit', 1, 3],
] as const;

const BODY_RADII = { sun: 8, moon: 7, planet: 2.6, star: 0 };
const MAX_LABEL_LETTERS = 22;

const circleAt = (elDeg: number): Vector3[] =>
  Array.from({ length: 240 }, (_, end) =>
    toEnu({ azDeg: 3 * Math.ceil(end / 2), elDeg }),
  );
const HORIZON = circleAt(0);
const GRID = [...circleAt(30), ...circleAt(60)];

const drawDots = (
  pen: SkyPen,
  { natural, satellites }: SkyScene,
  style: Style,
): void => {
  const { stars } = natural;
  let index = 0;
  for (const [faintest, opacity, width] of STAR_CLASSES) {
    for (; index < stars.length && stars[index]!.magnitude <= faintest; index++)
      pen.gather(stars[index]!.enu);
    pen.dots('ink', opacity, width * style.dot);
  }
  for (const [isIn, color, opacity, width] of SATELLITE_CLASSES) {
    for (index = 0; index < satellites.length; index++)
      if (isIn(satellites[index]!)) pen.gather(satellites[index]!.enu);
    pen.dots(color, opacity, width * style.dot);
  }
};

const drawNatural = (
  pen: SkyPen,
  { kind, name }: NaturalLight,
  style: Style,
  mayName: boolean,
): boolean => {
  const radius = BODY_RADII[kind] * style.dot;
  if (radius > 0) {
    const color = kind === 'sun' ? 'sunlit' : 'ink';
    pen.circle(1.8 * radius, color, 0.14);
    pen.circle(radius, color);
    pen.reserve(2 * radius);
  }
  return (
    mayName &&
    pen.labelBeside(name, radius + 5, kind === 'star' ? 'muted' : 'ink')
  );
};

const drawSatellite = (
  pen: SkyPen,
  light: SatelliteLight,
  style: Style,
): boolean => {
  const { name, satellite, sunlit } = light;
  const size = style.modelPt * (isLandmark(light) ? 1.7 : 1);
  if (!pen.reserve(0.6 * size) && !isLandmark(light)) return false;
  const label =
    name.length > MAX_LABEL_LETTERS
      ? `${name.slice(0, MAX_LABEL_LETTERS - 1)}…`
      : name;
  const isNamed = [0.5, 0.9].some((gap) =>
    pen.labelBeside(label, gap * size, sunlit ? 'sunlit' : 'muted'),
  );
  if (isNamed || isLandmark(light))
    pen.model(satellite.modelAsset ?? 'generic', size, sunlit ? 1 : 0.55);
  return isNamed;
};

/** The ring's radius is Identify's reach. */
const drawReticle = (pen: SkyPen, camera: SkyCamera, aim: Vector3): void => {
  if (!pen.moveTo(aim)) return;
  const radius =
    (camera.focalPx * Math.tan(IDENTIFY_DEG * RAD_PER_DEG)) /
    (dot(aim, camera.forward) + camera.setBack);
  pen.circle(radius, 'accent', 1, 1.5);
  pen.ticks(radius + 3, 'accent');
};

export const drawSky = (
  canvas: SkCanvas,
  pen: SkyPen,
  scene: SkyScene,
  camera: SkyCamera,
  aim: Vector3,
): void => {
  const isChart = camera.setBack === 1;
  const style = isChart ? CHART : LENS;
  pen.begin(canvas, camera);
  pen.lines(GRID, 'muted', 0.14);
  pen.lines(scene.natural.figures, 'muted', 0.3);
  pen.lines(HORIZON, 'muted', 0.8);
  drawDots(pen, scene, style);
  for (let azDeg = 0; azDeg < 360; azDeg += 45) {
    if (pen.moveTo(toEnu({ azDeg, elDeg: style.compassElDeg })))
      pen.labelOn(compassPoint(azDeg), azDeg % 90 ? 'muted' : 'ink');
  }

  if (isChart && pen.moveTo(aim)) pen.reserve(CHART_RETICLE_PT);
  let models = 0;
  let names = 0;
  for (const object of scene.featured) {
    if (object.enu.z <= 0 || !pen.moveTo(object.enu)) continue;
    if (object.kind !== 'satellite') {
      if (drawNatural(pen, object, style, names < style.names)) names++;
    } else if (
      isLandmark(object) ||
      (models < style.models && (!isChart || isNakedEye(object)))
    ) {
      if (drawSatellite(pen, object, style)) models++;
    }
  }
  drawReticle(pen, camera, aim);
};
