import type { ReactNode } from 'react';

import { auroraOutlook, geomagneticLatitudeDeg } from '@/astro/aurora';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { NeedsLocation } from '@/components/NeedsLocation';
import { formatDegrees, formatLatitude, formatNumber } from '@/helpers/figures';
import { CHANCE_NAMES } from '@/helpers/kp';
import { useLocationStore } from '@/stores/location.store';

interface AuroraCardProps {
  /** Null when no measured value is current. */
  kp: number | null;
  aside: ReactNode;
}

const describeNeed = (kp: number): string =>
  kp > 9
    ? 'Beyond Kp 9'
    : kp === 0
      ? 'Any Kp'
      : `Kp ${formatNumber(Math.ceil(kp * 10) / 10, 1)}`;

export const AuroraCard = ({ kp, aside }: AuroraCardProps) => {
  const location = useLocationStore((state) => state.location);
  const outlook =
    location && auroraOutlook(kp ?? 0, geomagneticLatitudeDeg(location));
  return (
    <Card title="Aurora" aside={aside}>
      {outlook ? (
        <>
          <Figure
            label="Chance where you are"
            value={
              kp === null ? 'Needs a current Kp' : CHANCE_NAMES[outlook.chance]
            }
            tone={kp !== null && outlook.chance !== 'low' ? 'accent' : 'ink'}
          />
          <Figure
            label="Your geomagnetic latitude"
            value={formatLatitude(outlook.geomagneticLatDeg, 1)}
          />
          {kp !== null && (
            <Figure
              label="Edge of the oval"
              value={formatDegrees(outlook.ovalEdgeDeg, 1)}
            />
          )}
          <Figure
            label="High chance from"
            value={describeNeed(outlook.kpForHighChance)}
          />
        </>
      ) : (
        <NeedsLocation what="Aurora chances" />
      )}
    </Card>
  );
};
