// All that widgets, the Lock Screen, the watch and Siri are told. It holds no coordinates.
import type { AuroraChance } from '@/astro/aurora';
import { auroraOutlook, geomagneticLatitudeDeg } from '@/astro/aurora';
import { DAY_MS } from '@/astro/constants';
import { nightAt } from '@/astro/night-window';
import type { Pass } from '@/astro/passes';
import { scoreNight } from '@/astro/stargazing-score';
import type { Span } from '@/astro/time';
import { toIso, toMs } from '@/astro/time';
import type { Observer, Satellite } from '@/astro/types';
import type { PredictedPass } from '@/astro/visibility';
import type { KpReading, KpReport } from '@/formats/kp';
import type { Launch } from '@/formats/launches';

import { STATION_IDS } from '../catalog/known-objects';
import { isLaunchOver } from '../launches';
import { describeCourse, watchedPart } from '../pass-text';

/** The watch app is updated apart from the phone's, and checks this. */
export const SUMMARY_VERSION = 1;
export const SUMMARY_DAYS = 7;
const MAX_PASSES = 30;

export interface SummaryPass extends Span {
  id: string;
  name: string;
  epoch: string;
  course: string;
  /** Where it appears, is highest and goes, in whole degrees. */
  points: Record<keyof Pass, { azDeg: number; elDeg: number }>;
  maxMag: number | null;
}

interface SummaryNight {
  overMs: number;
  score: number;
  cloudsKnown: boolean;
  dark: Span | null;
}

interface SummaryKp extends KpReading {
  /** Null without a location. */
  chance: AuroraChance | null;
}

export type SummaryLaunch = Pick<
  Launch,
  'id' | 'name' | 'netTime' | 'precision' | 'status'
> & { isFollowed: boolean };

export interface Summary {
  version: typeof SUMMARY_VERSION;
  builtAtMs: number;
  timeZone: string;
  redMode: boolean;
  /** Null without a location. No pass before `untilMs` is missing. */
  sky: {
    passes: SummaryPass[];
    untilMs: number;
    /** That of the ISS's orbit, to judge an empty list by. */
    epoch: string;
    nights: SummaryNight[];
  } | null;
  kp: { isSample: boolean; measured: SummaryKp | null; forecast: SummaryKp[] };
  /** Those that are not over, soonest first. */
  launches: { isSample: boolean; coming: SummaryLaunch[] };
}

export interface SummaryInputs {
  nowMs: number;
  timeZone: string;
  redMode: boolean;
  observer: Observer | null;
  passes: PredictedPass[];
  searchedUntilMs: number;
  byId: ReadonlyMap<number, Satellite>;
  /** Tonight's. Later nights have none. */
  cloudCover: number | null;
  kp: { data: KpReport | null; isSample: boolean };
  launches: { data: Launch[] | null; isSample: boolean };
  followedIds: string[];
}

const toSummaryPass = (
  pass: PredictedPass,
  { name, element }: Satellite,
): SummaryPass => {
  const part = watchedPart(pass);
  const point = (key: keyof Pass) => ({
    azDeg: Math.round(part[key].azDeg),
    elDeg: Math.round(part[key].elDeg),
  });
  return {
    id: pass.id,
    name,
    epoch: element.epoch,
    startMs: toMs(part.rise.time),
    endMs: toMs(part.set.time),
    course: describeCourse(pass),
    points: { rise: point('rise'), peak: point('peak'), set: point('set') },
    maxMag: pass.maxMag,
  };
};

const nightsFrom = (
  observer: Observer,
  { nowMs, cloudCover }: SummaryInputs,
): SummaryNight[] => {
  const nights: SummaryNight[] = [];
  for (let ms = nowMs; ms < nowMs + SUMMARY_DAYS * DAY_MS;) {
    const night = nightAt(observer, ms);
    const clouds = nights.length === 0 ? cloudCover : null;
    nights.push({
      overMs: night.overMs,
      score: scoreNight(night, clouds).score,
      cloudsKnown: clouds !== null,
      dark: night.dark,
    });
    ms = night.overMs + 1;
  }
  return nights;
};

const skyFrom = (observer: Observer, inputs: SummaryInputs): Summary['sky'] => {
  const passes = inputs.passes
    .flatMap((pass) => {
      const satellite = inputs.byId.get(pass.noradId);
      return satellite ? [toSummaryPass(pass, satellite)] : [];
    })
    .filter(({ endMs }) => endMs > inputs.nowMs)
    .sort((a, b) => a.startMs - b.startMs);
  return {
    passes: passes.slice(0, MAX_PASSES),
    untilMs: passes[MAX_PASSES]?.startMs ?? inputs.searchedUntilMs,
    epoch:
      inputs.byId.get(STATION_IDS[0]!)?.element.epoch ?? toIso(inputs.nowMs),
    nights: nightsFrom(observer, inputs),
  };
};

export const buildSummary = (inputs: SummaryInputs): Summary => {
  const { nowMs, observer, kp, launches, followedIds } = inputs;
  const withChance = (reading: KpReading): SummaryKp => ({
    ...reading,
    chance:
      observer &&
      auroraOutlook(reading.kp, geomagneticLatitudeDeg(observer)).chance,
  });
  return {
    version: SUMMARY_VERSION,
    builtAtMs: nowMs,
    timeZone: inputs.timeZone,
    redMode: inputs.redMode,
    sky: observer && skyFrom(observer, inputs),
    kp: {
      isSample: kp.isSample,
      measured: kp.data?.measured ? withChance(kp.data.measured) : null,
      forecast: kp.data?.forecast.map(withChance) ?? [],
    },
    launches: {
      isSample: launches.isSample,
      coming: (launches.data ?? [])
        .filter((launch) => !isLaunchOver(launch, nowMs))
        .map(({ id, name, netTime, precision, status }) => ({
          id,
          name,
          netTime,
          precision,
          status,
          isFollowed: followedIds.includes(id),
        })),
    },
  };
};
