// The reasons behind a transit's rating.
import type { Grade, Quality } from '@/astro/disc/quality';
import type { Shot } from '@/astro/disc/shot';

import { formatDegrees } from './figures';
import { formatArcseconds } from './shot-text';
import { BODY_NAMES } from './transit-text';

export const GRADE_NAMES: Record<Grade, string> = {
  poor: 'Poor',
  fair: 'Fair',
  good: 'Good',
  excellent: 'Excellent',
};

const SIZE: Record<Grade, string> = {
  poor: 'a speck at best',
  fair: 'a rough shape',
  good: 'its outline will show',
  excellent: 'fine detail can show',
};

const HEIGHT: Record<Grade, string> = {
  poor: 'heavy blur, and trees or roofs may hide it',
  fair: 'the air will blur it',
  good: 'some blur from the air',
  excellent: 'through little air',
};

const percent = (share: number): string => `${Math.round(100 * share)}%`;

const contrastReason = ({ litChordShare, sunlit, daylight }: Shot): string => {
  if (litChordShare === null) return 'A black shape on the bright Sun';
  const backdrop = `${percent(litChordShare)} of the chord is on the lit Moon`;
  if (daylight === 'day') return `Washed out by daylight; ${backdrop}`;
  return sunlit ? 'Sunlit, so you can watch it come' : `In shadow; ${backdrop}`;
};

interface Reason {
  title: string;
  text: string;
  grade: Grade;
}

export const qualityReasons = (shot: Shot): Reason[] => {
  const { factors } = shot.quality;
  const reason = (
    factor: keyof Quality['factors'],
    title: string,
    text: string,
  ): Reason => ({
    title,
    text,
    grade: factors[factor],
  });
  const reasons = [
    reason(
      'size',
      'Size',
      `${shot.span.estimated ? 'About ' : ''}${formatArcseconds(shot.sizeArcsec)}: ${SIZE[factors.size]}`,
    ),
    reason(
      'height',
      'Height',
      `${BODY_NAMES[shot.body]} at ${formatDegrees(shot.elDeg)}: ${shot.elDeg > 0 ? HEIGHT[factors.height] : 'below the horizon'}`,
    ),
    reason(
      'chord',
      'Chord',
      shot.crosses
        ? `${percent(shot.chordShare)} of the disc’s width`
        : 'Misses the disc from this spot',
    ),
  ];
  return shot.crosses
    ? [...reasons, reason('contrast', 'Contrast', contrastReason(shot))]
    : reasons;
};
