import type { SkPathBuilder, SkPoint } from '@shopify/react-native-skia';

/** The web's `addPoly` makes three arrays for each point, which costs more than a call for each. */
export const addLine = (builder: SkPathBuilder, points: SkPoint[]): void =>
  points.forEach(({ x, y }, at) =>
    at === 0 ? builder.moveTo(x, y) : builder.lineTo(x, y),
  );
