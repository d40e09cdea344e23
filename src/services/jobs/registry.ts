// Every job, by name. Whatever this imports must run without React Native, a DOM or a clock.
export * from './globe.jobs';
export * from './orbits.jobs';
export * from './passes.jobs';
export * from './saved-transits.jobs';
export * from './transits.jobs';
