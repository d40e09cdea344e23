import { View } from 'react-native';

import { courseBetween } from '@/astro/geodesy';
import {
  BORTLE_CLASSES,
  bortleClass,
  limitingMagnitude,
} from '@/astro/sky-quality';
import type { LatLon } from '@/astro/types';
import type { SkyAtlas } from '@/formats/sky-atlas';
import { ATLAS_NORTH, ATLAS_SOUTH } from '@/formats/sky-atlas';
import {
  compassPoint,
  formatCoordinates,
  formatLatitude,
  formatMagnitude,
  formatNumber,
} from '@/helpers/figures';
import { useFormat } from '@/hooks/useFormat';

import { Figure } from '../Figure';
import { Txt } from '../Txt';
import { BortleLegend } from './BortleLegend';

interface SkyReadingProps {
  atlas: SkyAtlas;
  place?: LatLon;
  home?: LatLon;
}

const AT_HOME_KM = 0.1;
const COVERAGE = `${formatLatitude(ATLAS_SOUTH, 0)} to ${formatLatitude(ATLAS_NORTH, 0)}`;

export const SkyReading = ({ atlas, place, home }: SkyReadingProps) => {
  const format = useFormat();
  if (!place) {
    return (
      <>
        <Txt variant="heading">Tap a place to see how dark its sky is</Txt>
        <BortleLegend />
      </>
    );
  }

  const sqm = atlas.sqmAt(place);
  const bortle = sqm === null ? undefined : bortleClass(sqm);
  const where = [formatCoordinates(place)];
  if (home) {
    const { distanceKm, bearingDeg } = courseBetween(home, place);
    const distance = format.distance(distanceKm, distanceKm < 10 ? 1 : 0);
    where.unshift(
      distanceKm < AT_HOME_KM
        ? 'Your location'
        : `${distance} ${compassPoint(bearingDeg)} of you`,
    );
  }

  return (
    <>
      <View aria-live="polite">
        <Txt variant="heading">
          {bortle ? BORTLE_CLASSES[bortle - 1]!.name : 'No data'}
        </Txt>
        <Txt variant="caption">{where.join(' · ')}</Txt>
      </View>
      {sqm === null ? (
        <Txt variant="label" className="min-h-11">
          The atlas covers {COVERAGE}. Beyond that the map is grey.
        </Txt>
      ) : (
        <View className="flex-row justify-between gap-3">
          <Figure
            stacked
            className="shrink"
            label="Bortle"
            value={`Class ${bortle}`}
          />
          <Figure
            stacked
            className="shrink"
            label="SQM"
            value={formatNumber(sqm, 1)}
          />
          <Figure
            stacked
            className="shrink"
            label="Limiting magnitude"
            value={formatMagnitude(limitingMagnitude(sqm))}
          />
        </View>
      )}
      <BortleLegend bortle={bortle} />
    </>
  );
};
