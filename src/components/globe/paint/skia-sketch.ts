// Draws the scene into Skia pictures. The web's garbage collector cannot see Skia's memory, so
// whatever is made here is also disposed of here.
import type {
  SkCanvas,
  SkColor,
  SkFont,
  SkPaint,
  SkPicture,
  SkRect,
  SkRuntimeEffect,
  SkShader,
} from '@shopify/react-native-skia';
import {
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import { rotateZ } from '@/astro/vector';
import { BRIGHTNESS_TO_RED } from '@/helpers/theme';

import type { Clouds, Pen, Sketch } from '../scene/sketch';
import type { Point, View, Viewport } from '../scene/view';
import { axesOf } from '../scene/view';
import type { EarthMaps } from './earth-maps';
import { LOOKS, MOON_SKSL, SUN_SKSL } from './looks';
import { skslOf } from './sphere-sksl';

const SUN_GLARE_RADII = 26;
// prettier-ignore
const THICK = [[-0.45, -0.25], [0.45, -0.25], [0, 0.5]] as const;
const THIN = [[0, 0]] as const;
/** In red mode the Earth is dimmed, so that red dots stand out from red ground. */
const DIMMED_TO_RED = BRIGHTNESS_TO_RED.map((weight, at) =>
  at < 3 ? 0.45 * weight : weight,
);

export interface Materials {
  maps?: EarthMaps;
  /** Today's clouds. They replace the bundled ones, and stay where they are. */
  realClouds?: SkShader;
  font: SkFont | null;
  isRed: boolean;
  /** The colour around letters. */
  haloColor: string;
}

const remembered = <Value>(make: (key: string) => Value) => {
  const values = new Map<string, Value>();
  return (key: string): Value => {
    if (!values.has(key)) values.set(key, make(key));
    return values.get(key)!;
  };
};

const colorOf = remembered((color): SkColor => Skia.Color(color));
const compile = (sksl: string): SkRuntimeEffect => {
  const effect = Skia.RuntimeEffect.Make(sksl);
  if (!effect) throw new Error('This device cannot draw the globe.');
  return effect;
};
const bodyEffect = remembered(compile);
const earthEffect = remembered((look) =>
  compile(skslOf(LOOKS[look as keyof typeof LOOKS])),
);

const earthUniforms = (
  view: View,
  clouds: Clouds,
  { maps, realClouds }: Materials,
) => {
  const drift = realClouds ? 0 : 1;
  const { centreX, centreY, focalPt, pixelRatio, distance } = view.ecef;
  const [right, up, back] = axesOf(view.ecef);
  const sun = rotateZ(view.sunTeme, -view.earthAngleRad);
  // prettier-ignore
  return [
    centreX, centreY, focalPt, 1 / (focalPt * pixelRatio),
    right.x, right.y, right.z, up.x, up.y, up.z, back.x, back.y, back.z,
    distance, sun.x, sun.y, sun.z, clouds.opacity, drift * clouds.turns, drift, maps?.width ?? 1,
  ];
};

/** By default each letter's width is rounded to a whole point, and a moving label would jitter. */
export const spacedEvenly = (font: SkFont): SkFont => {
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  return font;
};

const strokePaint = (cap: StrokeCap): SkPaint => {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(cap);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
};

const dipped = (paint: SkPaint, { color, opacity, widthPt }: Pen): SkPaint => {
  paint.setColor(colorOf(color));
  paint.setAlphaf(opacity);
  paint.setStrokeWidth(widthPt);
  return paint;
};

/** `materials` is read at each use, so its fields may change. */
export const createSkiaSketch = (materials: Materials) => {
  const frameRecorder = Skia.PictureRecorder();
  const slotRecorder = Skia.PictureRecorder();
  const round = strokePaint(StrokeCap.Round);
  const butt = strokePaint(StrokeCap.Butt);
  const letters = Skia.Paint();
  const shaded = Skia.Paint();
  const toRed = Skia.ColorFilter.MakeMatrix(DIMMED_TO_RED);
  const slots: SkPicture[] = [];
  let viewport: Viewport;
  let bounds: SkRect;
  let canvas: SkCanvas;

  const disc = (
    shader: SkShader,
    { x, y }: Point,
    radiusPt: number,
    opacity: number,
  ): void => {
    shaded.setShader(shader);
    shaded.setAlphaf(opacity);
    shaded.setColorFilter(materials.isRed ? toRed : null);
    canvas.drawCircle(x, y, radiusPt, shaded);
    shader.dispose();
  };

  const measure = remembered((text) => {
    const font = materials.font!;
    return font
      .getGlyphWidths(font.getGlyphIDs(text))
      .reduce((sum, width) => sum + width, 0);
  });

  const sketch: Sketch = {
    earth: (view, look, opacity, clouds) => {
      const { maps, realClouds } = materials;
      const { centreX, centreY, radiusPt } = view.ecef;
      const shader = earthEffect(look).makeShaderWithChildren(
        earthUniforms(view, clouds, materials),
        LOOKS[look].maps.map(
          (name) => (name === 'clouds' && realClouds) || maps!.shaders[name],
        ),
      );
      // Perspective widens the air a little more than the ground.
      const reachPt = 1.02 * LOOKS[look].reach * radiusPt + 2;
      disc(shader, { x: centreX, y: centreY }, reachPt, opacity);
    },
    sun: (at, radiusPt, opacity) => {
      const shader = bodyEffect(SUN_SKSL).makeShader([
        at.x,
        at.y,
        radiusPt,
        SUN_GLARE_RADII,
      ]);
      disc(shader, at, radiusPt * SUN_GLARE_RADII, opacity);
    },
    moon: (at, radiusPt, toSun, opacity) => {
      const shader = bodyEffect(MOON_SKSL).makeShader([
        at.x,
        at.y,
        radiusPt,
        ...toSun,
      ]);
      disc(shader, at, radiusPt, opacity);
    },
    dots: (points, pen) => {
      if (points.length > 0)
        canvas.drawPoints(PointMode.Points, points, dipped(round, pen));
    },
    line: (points, pen) => {
      if (points.length > 1)
        canvas.drawPoints(PointMode.Polygon, points, dipped(butt, pen));
    },
    dashes: (points, pen) => {
      if (points.length > 1)
        canvas.drawPoints(PointMode.Lines, points, dipped(butt, pen));
    },
    // Skia draws a path one pixel wide directly, and a wider one through a mask made on the
    // processor. So width comes from drawing it again, a pixel to either side.
    fineLines: (pen, draw) => {
      const builder = Skia.PathBuilder.Make();
      draw((points) => builder.addPoly(points, false));
      const path = builder.detach();
      const pixelPt = 1 / viewport.pixelRatio;
      const paint = dipped(butt, { ...pen, widthPt: 0 });
      for (const [x, y] of pen.widthPt > 1.4 * pixelPt ? THICK : THIN) {
        canvas.save();
        canvas.translate(x * pixelPt, y * pixelPt);
        canvas.drawPath(path, paint);
        canvas.restore();
      }
      path.dispose();
      builder.dispose();
    },
    ring: ({ x, y }, radiusPt, pen) =>
      canvas.drawCircle(x, y, radiusPt, dipped(round, pen)),
    text: (text, { x, y }, color, opacity) => {
      const { font, haloColor } = materials;
      if (!font) return;
      const halo = { color: haloColor, opacity: 0.75 * opacity, widthPt: 3 };
      canvas.drawText(text, x, y, dipped(round, halo), font);
      canvas.drawText(
        text,
        x,
        y,
        dipped(letters, { color, opacity, widthPt: 0 }),
        font,
      );
    },
    textWidth: (text) => (materials.font ? measure(text) : 0),
    record: (slot, draw) => {
      const frameCanvas = canvas;
      canvas = slotRecorder.beginRecording(bounds);
      draw();
      slots[slot]?.dispose();
      slots[slot] = slotRecorder.finishRecordingAsPicture();
      canvas = frameCanvas;
      sketch.replay(slot);
    },
    replay: (slot) => canvas.drawPicture(slots[slot]!),
  };

  return {
    sketch,
    /** What `draw` sketches, as a picture for the caller to dispose of. */
    picture: (shownIn: Viewport, draw: () => void): SkPicture => {
      viewport = shownIn;
      bounds = { x: 0, y: 0, width: viewport.width, height: viewport.height };
      canvas = frameRecorder.beginRecording(bounds);
      draw();
      return frameRecorder.finishRecordingAsPicture();
    },
    dispose: (): void =>
      [
        frameRecorder,
        slotRecorder,
        round,
        butt,
        letters,
        shaded,
        toRed,
        ...slots,
      ].forEach((each) => each?.dispose()),
  };
};
