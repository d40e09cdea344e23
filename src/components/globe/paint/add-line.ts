import type { SkPathBuilder, SkPoint } from '@shopify/react-native-skia';

export const addLine = (builder: SkPathBuilder, points: SkPoint[]): void => {
  builder.addPoly(points, false);
};
