// How far a real satellite strays from an ageing element set, four times in five.
import { DAY_MS } from '../constants';
import type { Orbit } from '../orbit';

export interface OrbitDrift {
  /** Early or late along the orbit. */
  lateS: number;
  /** Square to the path, in any direction. */
  asideKm: number;
}

export const orbitDrift = ({ epochMs }: Orbit, ms: number): OrbitDrift => {
  const days = Math.abs(ms - epochMs) / DAY_MS;
  return { lateS: 0.1 + 0.5 * days ** 2.2, asideKm: 0.15 + 0.08 * days };
};
