// Moves thousands of satellites for a small share of SGP4's cost. Each member follows a cubic
// through two SGP4 states; a flock shares the two times, so it shares the cubic's weights too.
// Lengths are Earth radii, in TEME.
import {
  DAY_MS,
  EARTH_MU_KM3_S2,
  EARTH_RADIUS_KM,
  EARTH_SPIN_RAD_S,
  SECOND_MS,
  TWO_PI,
} from './constants';
import { bodyTeme } from './ephemeris';
import { orbitOf, stateAt } from './orbit';
import type { OrbitElement, Satellite } from './types';
import { unit } from './vector';

const MU = EARTH_MU_KM3_S2 / EARTH_RADIUS_KM ** 3;
const SHORTEST_SPAN_S = 60;
/** In fast playback a cubic should last about this long on the screen. */
const SPAN_ON_SCREEN_S = 0.8;

export interface Flock {
  satellites: Satellite[];
  /** x, y, z of each member at `atMs`. NaN where SGP4 gives no position. */
  positions: Float64Array;
  sunlit: Uint8Array;
  /** NaN until the first move. */
  atMs: number;
  apogee: number;
  /** The most that any member moves in a second, against the turning Earth. */
  topSpeed: number;
  /** A bound on the fourth derivative of position, which sets a cubic's error. */
  topSnap: number;
  /** From 0 to 1. Flocks of different phase renew their cubics in different frames. */
  phase: number;
  startMs: number;
  spanS: number;
  /** Position and velocity of each member at either end of the span. */
  starts: Float64Array;
  ends: Float64Array;
  /** The error to expect where the two states disagree, as those of old, decaying orbits do. */
  slack: Float32Array;
}

export const apsides = ({ meanMotion, eccentricity }: OrbitElement) => {
  const motionRadS = (TWO_PI * meanMotion * SECOND_MS) / DAY_MS;
  const axis = Math.cbrt(MU / motionRadS ** 2);
  return {
    perigee: Math.max(1, axis * (1 - eccentricity)),
    apogee: axis * (1 + eccentricity),
  };
};

const createFlock = (satellites: Satellite[], phase: number): Flock => {
  const count = satellites.length;
  const flock: Flock = {
    satellites,
    positions: new Float64Array(3 * count),
    sunlit: new Uint8Array(count),
    atMs: NaN,
    apogee: 1,
    topSpeed: 0,
    topSnap: 0,
    phase,
    startMs: NaN,
    spanS: 0,
    starts: new Float64Array(6 * count),
    ends: new Float64Array(6 * count),
    slack: new Float32Array(count),
  };
  for (const { element } of satellites) {
    const { perigee, apogee } = apsides(element);
    const speed =
      Math.sqrt((MU * (1 + element.eccentricity)) / perigee) +
      EARTH_SPIN_RAD_S * apogee;
    const snap = ((1.5 + 6 * element.eccentricity) * MU * MU) / perigee ** 5;
    // Comparisons, not Math.max, so that one NaN cannot spoil the flock.
    if (apogee > flock.apogee) flock.apogee = apogee;
    if (speed > flock.topSpeed) flock.topSpeed = speed;
    if (snap > flock.topSnap) flock.topSnap = snap;
  }
  return flock;
};

/** Always `count` flocks, of equal size, from the lowest orbits to the highest. */
export const createFlocks = (
  satellites: Satellite[],
  count: number,
): Flock[] => {
  const sorted = [...satellites].sort(
    (a, b) => b.element.meanMotion - a.element.meanMotion,
  );
  const edge = (at: number): number => Math.round((sorted.length * at) / count);
  return Array.from({ length: count }, (_, at) =>
    createFlock(sorted.slice(edge(at), edge(at + 1)), at / count),
  );
};

const writePosition = (
  { element }: Satellite,
  ms: number,
  into: Float64Array,
  at: number,
) => {
  const state = stateAt(orbitOf(element), ms);
  into[at] = state ? state.position.x / EARTH_RADIUS_KM : NaN;
  into[at + 1] = state ? state.position.y / EARTH_RADIUS_KM : NaN;
  into[at + 2] = state ? state.position.z / EARTH_RADIUS_KM : NaN;
  return state;
};

const writeStates = (flock: Flock, ms: number, into: Float64Array): void =>
  flock.satellites.forEach((satellite, index) => {
    const velocity = writePosition(satellite, ms, into, 6 * index)?.velocity;
    if (!velocity) return;
    into[6 * index + 3] = velocity.x / EARTH_RADIUS_KM;
    into[6 * index + 4] = velocity.y / EARTH_RADIUS_KM;
    into[6 * index + 5] = velocity.z / EARTH_RADIUS_KM;
  });

const pullAt = (states: Float64Array, at: number): number =>
  MU / (states[at]! ** 2 + states[at + 1]! ** 2 + states[at + 2]! ** 2) ** 1.5;

/** Compares the step between the two positions with the one that velocity and gravity imply. */
const measureSlack = ({ starts, ends, spanS, slack }: Flock): void => {
  const half = spanS / 2;
  const bend = (spanS * spanS) / 12;
  for (let index = 0, at = 0; index < slack.length; index++, at += 6) {
    const startWeight = 1 - bend * pullAt(starts, at);
    const endWeight = 1 - bend * pullAt(ends, at);
    let squares = 0;
    for (let axis = at; axis < at + 3; axis++) {
      const gap =
        endWeight * ends[axis]! -
        startWeight * starts[axis]! -
        half * (starts[axis + 3]! + ends[axis + 3]!);
      squares += gap * gap;
    }
    // An object that fails at only one end is propagated exactly; one that fails at both is gone.
    const failsOnce = Number.isNaN(starts[at]) !== Number.isNaN(ends[at]);
    slack[index] = failsOnce ? Infinity : 0.2 * Math.sqrt(squares);
  }
};

const renewCubics = (flock: Flock, ms: number, spanS: number): void => {
  const endMs = flock.startMs + flock.spanS * SECOND_MS;
  if (ms > endMs && ms <= endMs + spanS * SECOND_MS) {
    [flock.starts, flock.ends] = [flock.ends, flock.starts];
    flock.startMs = endMs;
  } else {
    flock.startMs = ms - flock.phase * spanS * SECOND_MS;
    writeStates(flock, flock.startMs, flock.starts);
  }
  flock.spanS = spanS;
  writeStates(flock, flock.startMs + spanS * SECOND_MS, flock.ends);
  measureSlack(flock);
};

const followCubics = (flock: Flock, ms: number, tolerance: number): void => {
  const { satellites, positions, starts, ends, slack, spanS } = flock;
  const t = (ms - flock.startMs) / SECOND_MS / spanS;
  const b = t * t * (3 - 2 * t);
  const a = 1 - b;
  const va = spanS * t * (1 - t) * (1 - t);
  const vb = spanS * t * t * (t - 1);
  for (let index = 0; index < satellites.length; index++) {
    if (slack[index]! > tolerance) {
      writePosition(satellites[index]!, ms, positions, 3 * index);
      continue;
    }
    const at = 6 * index;
    const to = 3 * index;
    // prettier-ignore
    {
      positions[to] = a * starts[at]! + b * ends[at]! + va * starts[at + 3]! + vb * ends[at + 3]!;
      positions[to + 1] = a * starts[at + 1]! + b * ends[at + 1]! + va * starts[at + 4]! + vb * ends[at + 4]!;
      positions[to + 2] = a * starts[at + 2]! + b * ends[at + 2]! + va * starts[at + 5]! + vb * ends[at + 5]!;
    }
  }
};

/** The test of `isSunlit`, without its vectors. */
const markSunlit = ({ positions, sunlit }: Flock, ms: number): void => {
  const { x: sunX, y: sunY, z: sunZ } = unit(bodyTeme.sun(ms));
  for (let index = 0, at = 0; index < sunlit.length; index++, at += 3) {
    const x = positions[at]!;
    const y = positions[at + 1]!;
    const z = positions[at + 2]!;
    const sunward = x * sunX + y * sunY + z * sunZ;
    sunlit[index] =
      sunward > 0 || x * x + y * y + z * z - sunward * sunward > 1 ? 1 : 0;
  }
};

/** Brings every member to within twice `tolerance` of SGP4. `rate` is the playback speed. */
export const moveFlock = (
  flock: Flock,
  ms: number,
  tolerance: number,
  rate: number,
): void => {
  const longestS = ((384 * tolerance) / flock.topSnap) ** 0.25;
  const spanS = Math.min(
    0.9 * longestS,
    Math.max(SHORTEST_SPAN_S, rate * SPAN_ON_SCREEN_S),
  );
  const intoS = (ms - flock.startMs) / SECOND_MS;
  const isCovered =
    intoS >= 0 && intoS <= flock.spanS && flock.spanS <= longestS;
  // After a jump the next one may follow at once, and a cubic would cost two calls for one use.
  if (!isCovered && Math.abs(ms - flock.atMs) >= spanS * SECOND_MS) {
    flock.satellites.forEach((satellite, index) =>
      writePosition(satellite, ms, flock.positions, 3 * index),
    );
  } else {
    if (!isCovered) renewCubics(flock, ms, spanS);
    followCubics(flock, ms, tolerance);
  }
  markSunlit(flock, ms);
  flock.atMs = ms;
};
