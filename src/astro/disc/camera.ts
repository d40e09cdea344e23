import { DEG_PER_RAD } from '../constants';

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

export interface CameraFigures {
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
