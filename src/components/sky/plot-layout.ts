// The geometry of SkyPlot.
import type { ScreenPoint } from '@/astro/sky-projection';
import { domeCamera, project, toEnu } from '@/astro/sky-projection';
import type { SkyDirection } from '@/astro/types';
import { compassPoint } from '@/helpers/figures';
import {
  claimBox,
  clearLabelSpace,
  createLabelSpace,
  placeBeside,
} from '@/helpers/label-space';

export interface TrackPoint extends SkyDirection {
  visible: boolean;
}

export interface SkyMark extends SkyDirection {
  label?: string;
  kind?: 'point' | 'now' | 'moon';
}

interface Word extends ScreenPoint {
  text: string;
  tone: 'ink' | 'muted';
}

export const PLOT_FONT_PT = 12;
const LINE_PT = 14;
/** SVG text cannot be measured before it is drawn. */
const widthOf = (text: string): number => text.length * PLOT_FONT_PT * 0.58;
const MARK_RADII = { point: 4.5, now: 7, moon: 8 };

const through = (points: ScreenPoint[]): string =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

const arrowHead = (from: ScreenPoint, to: ScreenPoint, reach: number) => {
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const corners = [0, 2.35, -2.35].map((turn) => ({
    x: to.x + reach * Math.cos(heading + turn),
    y: to.y + reach * Math.sin(heading + turn),
  }));
  return `${through(corners)}Z`;
};

export const layOutPlot = (
  size: number,
  track: TrackPoint[],
  marks: SkyMark[],
) => {
  const isThumbnail = size < 120;
  const middle = size / 2;
  const radius = middle - (isThumbnail ? 3 : 22);
  const camera = domeCamera({ x: middle, y: middle }, radius);
  const place = (azDeg: number, elDeg: number): ScreenPoint =>
    project(camera, toEnu({ azDeg, elDeg: Math.max(0, elDeg) }))!;
  const onRim = (azDeg: number, outward: number): ScreenPoint =>
    project(
      domeCamera(camera.centre, radius + outward),
      toEnu({ azDeg, elDeg: 0 }),
    )!;

  const points = track.map(({ azDeg, elDeg }) => place(azDeg, elDeg));
  const isSeen = (end: number): boolean =>
    track[end - 1]!.visible && track[end]!.visible;
  const trace = (seen: boolean): string =>
    points
      .map((point, end) => {
        if (end === 0 || isSeen(end) !== seen) return '';
        return end > 1 && isSeen(end - 1) === seen
          ? `L${through([point]).slice(1)}`
          : through([points[end - 1]!, point]);
      })
      .join('');

  const dots = marks
    .filter(({ elDeg }) => elDeg > -0.5)
    .map(({ azDeg, elDeg, label, kind = 'point' }) => ({
      ...place(azDeg, elDeg),
      r: MARK_RADII[kind] * (isThumbnail ? 0.6 : 1),
      label,
      kind,
    }));

  // The arrow goes where it is furthest from the marks and the ends, on the visible part if any.
  const roomAt = (end: number): number =>
    (isSeen(end) ? size : 0) +
    Math.min(
      ...[...dots, points[0]!, points.at(-1)!].map(({ x, y }) =>
        Math.hypot(x - points[end]!.x, y - points[end]!.y),
      ),
    );
  let tip = Math.min(1, points.length - 1);
  for (let end = 2; end < points.length; end++)
    if (roomAt(end) > roomAt(tip)) tip = end;

  const words: Word[] = [];
  const ringsDeg = isThumbnail ? [] : [30, 60];
  if (isThumbnail) {
    words.push({ x: middle, y: 14, text: 'N', tone: 'muted' });
  } else {
    const space = createLabelSpace(points.length + 2 * dots.length + 10);
    const write = (text: string, tone: Word['tone']): void => {
      const x = space.left + widthOf(text) / 2;
      words.push({ x, y: space.top + LINE_PT - 3, text, tone });
    };
    const writeAt = ({ x, y }: ScreenPoint, text: string): void => {
      const width = widthOf(text);
      if (claimBox(space, x - width / 2, y - LINE_PT / 2, width, LINE_PT))
        write(text, 'muted');
    };
    clearLabelSpace(space, size, size);
    for (let azDeg = 0; azDeg < 360; azDeg += size < 220 ? 90 : 45)
      writeAt(onRim(azDeg, azDeg % 90 ? 17 : 14), compassPoint(azDeg));
    for (const { x, y } of [...dots, ...points])
      claimBox(space, x - 2, y - 2, 4, 4);
    for (const { x, y, r, label } of dots) {
      const fits = (gap: number): boolean =>
        placeBeside(space, x, y, widthOf(label!), LINE_PT, r + gap);
      if (label && [4, 12, 22].some(fits)) write(label, 'ink');
    }
    if (size >= 220) {
      for (const elDeg of ringsDeg) {
        const { y } = place(0, elDeg);
        writeAt({ x: middle + 14, y: y - 7 }, `${elDeg}°`);
      }
    }
  }

  return {
    isThumbnail,
    radius,
    ringRadii: ringsDeg.map((elDeg) => middle - place(0, elDeg).y),
    grid: isThumbnail
      ? `M${middle - 3} ${middle}h6m-3 -3v6`
      : [0, 90]
          .map((az) => through([onRim(az, 0), onRim(az + 180, 0)]))
          .join(''),
    seen: trace(true),
    unseen: trace(false),
    arrow:
      tip > 0
        ? {
            path: arrowHead(
              points[tip - 1]!,
              points[tip]!,
              isThumbnail ? 4.5 : 8,
            ),
            isSeen: isSeen(tip),
          }
        : { path: '', isSeen: false },
    dots,
    words,
  };
};
