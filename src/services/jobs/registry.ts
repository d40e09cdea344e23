// Every job, by name. Whatever this imports must run without React Native, a DOM or a clock.
export {};
