export { describeNight } from './night';
export { findPasses } from './passes';
export { positionAt } from './position';
export { nearestCentreLine } from './transit/centre-line';
export { findTransits } from './transit/search';
export type * from './types';
