declare module 'magvar' {
  /** Magnetic declination in degrees, east positive, from the World Magnetic Model 2025. */
  export const magvar: (
    lat: number,
    lon: number,
    altitudeKm: number,
    when: Date,
  ) => number;
}
