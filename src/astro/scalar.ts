export const clamp = (value: number, low: number, high: number): number =>
  value < low ? low : value > high ? high : value;

/** Into 0 to 360. */
export const wrap360 = (deg: number): number => ((deg % 360) + 360) % 360;

/** Into −180 to 180. */
export const wrap180 = (deg: number): number => wrap360(deg + 180) - 180;
