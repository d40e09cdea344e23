import { SECOND_MS } from '../constants';
import type { Shot } from './shot';

/** What a newer orbit did to a planned shot. */
export interface ShotChange {
  /** Positive when later; 0 for under a second. */
  movedS: number;
  path: 'left' | 'arrived' | 'decayed' | null;
  /** The path changed, or the time moved by more than it is still uncertain. */
  isUrgent: boolean;
}

/** Null when nothing changed that a photographer would notice. A null shot has decayed. */
export const compareShots = (
  before: Shot | null,
  after: Shot | null,
): ShotChange | null => {
  if (!after) return before && { movedS: 0, path: 'decayed', isUrgent: true };
  const shiftS = before ? (after.ms - before.ms) / SECOND_MS : 0;
  const movedS = Math.abs(shiftS) >= 1 ? shiftS : 0;
  const path =
    after.crosses === Boolean(before?.crosses)
      ? null
      : after.crosses
        ? 'arrived'
        : 'left';
  if (!movedS && !path) return null;
  const isUrgent = path !== null || Math.abs(movedS) > after.uncertainty.timeS;
  return { movedS, path, isUrgent };
};
