import { DEG_PER_RAD, SECOND_MS } from '../constants';
import type { Span } from '../time';
import { toMs } from '../time';
import type { Transit } from '../transit/types';

const ARCSEC_PER_RAD = 3600 * DEG_PER_RAD;

export interface Camera {
  focalLengthMm: number;
  pixelUm: number;
  framesPerS: number;
}

interface Subject {
  sizeArcsec: number;
  speedArcminS: number;
  discRadiusArcmin: number;
  durationS: number;
}

interface CameraFigures {
  arcsecPerPixel: number;
  satellitePixels: number;
  discPixels: number;
  /** Whole frames that are sure to fall between entry and exit. */
  frames: number;
  /** The exposure in which the satellite moves by one pixel. */
  longestExposureS: number;
}

export const cameraFigures = (
  { focalLengthMm, pixelUm, framesPerS }: Camera,
  { sizeArcsec, speedArcminS, discRadiusArcmin, durationS }: Subject,
): CameraFigures => {
  const arcsecPerPixel = (pixelUm / 1000 / focalLengthMm) * ARCSEC_PER_RAD;
  return {
    arcsecPerPixel,
    satellitePixels: sizeArcsec / arcsecPerPixel,
    discPixels: (120 * discRadiusArcmin) / arcsecPerPixel,
    frames: Math.floor(durationS * framesPerS),
    longestExposureS: arcsecPerPixel / (60 * speedArcminS),
  };
};

const LEAST_MARGIN_S = 10;
/** The errors of an orbit have a long tail, so the 80% band alone is too tight. */
const MARGIN_PER_BAND = 3;

/** When to record so as not to miss the passage, in whole seconds of the clock. */
export const recordingSpan = ({
  time,
  durationS,
  uncertainty,
}: Pick<Transit, 'time' | 'durationS' | 'uncertainty'>): Span => {
  const middleS = toMs(time) / SECOND_MS;
  const halfS =
    durationS / 2 +
    Math.max(LEAST_MARGIN_S, MARGIN_PER_BAND * uncertainty.timeS);
  return {
    startMs: Math.floor(middleS - halfS) * SECOND_MS,
    endMs: Math.ceil(middleS + halfS) * SECOND_MS,
  };
};
