// Every job, by name. Whatever this imports must run without React Native, a DOM or a clock.
export * from './orbits.jobs';
export * from './passes.jobs';
export * from './transits.jobs';
