// How good a picture a transit can give. It is as good as its weakest factor.

export const GRADES = ['poor', 'fair', 'good', 'excellent'] as const;

export type Grade = (typeof GRADES)[number];

export type Daylight = 'day' | 'twilight' | 'night';

export interface Conditions {
  sizeArcsec: number;
  elDeg: number;
  /** The chord's length as a share of the disc's diameter; 0 for a miss. */
  chordShare: number;
  /** The share of the chord that lies on sunlit ground. Null for the Sun. */
  litChordShare: number | null;
  sunlit: boolean;
  daylight: Daylight;
}

export interface Quality {
  /** Null when the satellite misses the disc. */
  grade: Grade | null;
  factors: Record<'size' | 'height' | 'chord' | 'contrast', Grade>;
}

/** The Sun's centre at sunset, and at the end of nautical twilight. */
export const daylightAt = (sunElDeg: number): Daylight =>
  sunElDeg > -50 / 60 ? 'day' : sunElDeg > -12 ? 'twilight' : 'night';

/** `floors` are the least values that are fair, good and excellent. */
const gradeOf = (value: number, floors: [number, number, number]): Grade =>
  GRADES[floors.filter((floor) => value >= floor).length]!;

const weakest = (grades: Grade[]): Grade =>
  GRADES.find((grade) => grades.includes(grade))!;

const contrastGrade = ({
  litChordShare,
  sunlit,
  daylight,
}: Conditions): Grade => {
  if (litChordShare === null) return 'excellent';
  const againstMoon = gradeOf(litChordShare, [0.15, 0.4, 0.7]);
  if (daylight === 'day') return weakest([againstMoon, 'fair']);
  // A sunlit satellite shows against the dark part too.
  return sunlit ? 'excellent' : againstMoon;
};

export const rateQuality = (conditions: Conditions): Quality => {
  const factors = {
    size: gradeOf(conditions.sizeArcsec, [5, 20, 40]),
    height: gradeOf(conditions.elDeg, [10, 20, 30]),
    chord: gradeOf(conditions.chordShare, [0.25, 0.5, 0.8]),
    contrast: contrastGrade(conditions),
  };
  return {
    grade: conditions.chordShare > 0 ? weakest(Object.values(factors)) : null,
    factors,
  };
};
