// What came of real predictions. An observer stands on the centre line that an older element set
// predicts; a later set, at its own epoch, says when and where the transit really was.
import { DAY_MS, SECOND_MS } from '../../src/astro/constants';
import { toMs } from '../../src/astro/time';
import { groundPath, nearestTo } from '../../src/astro/transit/centre-line';
import { closestNear } from '../../src/astro/transit/closest';
import type { DriftCause, DriftModel } from '../../src/astro/transit/drift';
import { driftCause, orbitDrift } from '../../src/astro/transit/drift';
import { createScene } from '../../src/astro/transit/scene';
import type { Leverage } from '../../src/astro/transit/uncertainty';
import { bandOf, leverageOf } from '../../src/astro/transit/uncertainty';
import type { OrbitElement } from '../../src/astro/types';
import { readElements } from '../../src/formats';
import { satellitesWith } from '../../test/catalog';
import { readReal } from '../../test/real-data';

export interface Outcome {
  ageDays: number;
  cause: DriftCause;
  leverage: Leverage;
  timeS: number;
  groundKm: number;
}

export interface Sample {
  name: string;
  fit: Outcome[];
  heldOut: Outcome[];
}

export const AGES_DAYS = [1, 3, 7, 14, 30];
const FITTED_AGES_DAYS = [0.5, 2, 5, 10, 21, ...AGES_DAYS];
const LOWEST_BODY_DEG = 10;

const HISTORIES = {
  'ISS, 2026': 'iss-history-2026.tle',
  'ISS, 2024–25': 'iss-history-2024-2025.omm.json',
  'Tiangong, 2026': 'tiangong-history-2026.tle',
  'Hubble, 2026': 'hubble-history-2026.tle',
};

const read = (file: string): OrbitElement[] =>
  readElements(readReal(`elements/${file}`)).elements;

/** One outcome for each body that the satellite's shadow allows, at a point of the orbit chosen by `turn`. */
const outcomesOf = (
  older: OrbitElement,
  later: OrbitElement,
  ageDays: number,
  turn: number,
): Outcome[] =>
  (['sun', 'moon'] as const).flatMap((body) => {
    const stepMs = DAY_MS / later.meanMotion / 48;
    const times = Array.from(
      { length: 48 },
      (_, step) => toMs(later.epoch) + (step - 24) * stepMs,
    );
    const anywhere = { lat: 0, lon: 0, elevationM: 0 };
    const places = groundPath(
      { element: older, observer: anywhere, body },
      times,
    ).filter(({ elDeg }) => elDeg > LOWEST_BODY_DEG);
    const place = places[turn % places.length];
    if (!place) return [];
    const ms = toMs(place.time);
    const observer = { lat: place.lat, lon: place.lon, elevationM: 0 };
    const predicted = createScene({ element: older, observer, body }, ms);
    const real = createScene({ element: later, observer, body }, ms);
    const seen = closestNear(real, ms)!;
    return [
      {
        ageDays,
        cause: driftCause(older, ms),
        leverage: leverageOf(predicted, closestNear(predicted, ms)!),
        timeS: Math.abs(seen.ms - ms) / SECOND_MS,
        // A shadow that leaves the Earth is outside any band.
        groundKm: nearestTo(real, seen)?.distanceKm ?? 10_000,
      },
    ];
  });

const ageOf = (older: OrbitElement, later: OrbitElement): number =>
  (toMs(later.epoch) - toMs(older.epoch)) / DAY_MS;

const outcomesIn = (history: OrbitElement[]): Outcome[] =>
  history.flatMap((older, index) =>
    FITTED_AGES_DAYS.flatMap((days) => {
      const offBy = (later: OrbitElement): number =>
        Math.abs(ageOf(older, later) / days - 1);
      const later = history.reduce((best, set) =>
        offBy(set) < offBy(best) ? set : best,
      );
      return offBy(later) < 0.25
        ? outcomesOf(older, later, days, 7 * index)
        : [];
    }),
  );

/** The first half of each history is fitted and the second held out, so no set or reboost is in both. */
export const historySamples = (): Sample[] =>
  Object.entries(HISTORIES).map(([name, file]) => {
    const history = read(file).sort((a, b) => ageOf(b, a));
    const half = history.length >> 1;
    return {
      name,
      fit: outcomesIn(history.slice(0, half)),
      heldOut: outcomesIn(history.slice(half)),
    };
  });

/** The bundled orbits against a catalogue of about six days later. Odd catalogue numbers are held out. */
export const catalogueSamples = (): Sample[] => {
  const laterSets = new Map(
    read('active-2026-08-22.tle').map((set) => [set.noradId, set]),
  );
  const sampleOf = (
    name: string,
    isMember: (revsADay: number) => boolean,
  ): Sample => {
    const outcomes = (parity: number): Outcome[] =>
      satellitesWith().flatMap(({ element, noradId, category }) => {
        const later = laterSets.get(noradId);
        const isWanted =
          noradId % 2 === parity &&
          category !== 'station' &&
          isMember(element.meanMotion);
        return later && isWanted && Math.abs(ageOf(element, later) - 7) < 3
          ? outcomesOf(element, later, 7, noradId >> 1)
          : [];
      });
    return { name, fit: outcomes(0), heldOut: outcomes(1) };
  };
  return [
    sampleOf('Other low orbits', (revs) => revs > 11),
    sampleOf('High orbits', (revs) => revs <= 11),
  ];
};

/** Each error over its stated band: inside at 1 or less. */
export const errorRatios = (
  { cause, leverage, timeS, groundKm }: Outcome,
  model?: DriftModel,
): [time: number, ground: number] => {
  const band = bandOf(orbitDrift(cause, model), leverage);
  return [timeS / band.timeS, groundKm / band.groundKm];
};

/** The percentage of outcomes inside the band of time, and of place. */
export const coverage = (outcomes: Outcome[], model?: DriftModel): number[] =>
  [0, 1].map(
    (kind) =>
      (100 *
        outcomes.filter((outcome) => errorRatios(outcome, model)[kind]! <= 1)
          .length) /
      outcomes.length,
  );
