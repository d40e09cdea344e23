export { readElements } from './elements/read';
export type { ElementsReading, Problem } from './elements/reading';
