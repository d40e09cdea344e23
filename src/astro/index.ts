export { describeNight } from './night';
export { findPasses } from './passes';
export { positionAt } from './position';
export type * from './types';
