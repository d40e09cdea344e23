import { DEG_PER_RAD } from '../constants';

const ARCSEC_PER_RAD = 3600 * DEG_PER_RAD;

export interface Camera {
  focalLengthMm: number;
  pixelUm: number;
  framesPerS: number;
}

interface Subject {
  /** Null when the satellite's size is unknown. */
  sizeArcsec: number | null;
  speedArcminS: number;
  discRadiusArcmin: number;
  durationS: number;
}

export interface CameraFigures {
  arcsecPerPixel: number;
  satellitePixels: number | null;
  discPixels: number;
  /** Whole frames that are sure to fall between entry and exit. */
  frames: number;
  /** The exposure in which the satellite moves by one pixel. */
  longestExposureS: number;
}

export const apparentSizeArcsec = (spanM: number, rangeKm: number): number =>
  (spanM / 1000 / rangeKm) * ARCSEC_PER_RAD;

export const cameraFigures = (
  { focalLengthMm, pixelUm, framesPerS }: Camera,
  { sizeArcsec, speedArcminS, discRadiusArcmin, durationS }: Subject,
): CameraFigures => {
  const arcsecPerPixel = (pixelUm / 1000 / focalLengthMm) * ARCSEC_PER_RAD;
  return {
    arcsecPerPixel,
    satellitePixels: sizeArcsec === null ? null : sizeArcsec / arcsecPerPixel,
    discPixels: (120 * discRadiusArcmin) / arcsecPerPixel,
    frames: Math.floor(durationS * framesPerS),
    longestExposureS: arcsecPerPixel / (60 * speedArcminS),
  };
};
