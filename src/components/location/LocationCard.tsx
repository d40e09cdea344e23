import { MINUTE_MS } from '@/astro/constants';
import { formatLatitude, formatLongitude } from '@/helpers/figures';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { ObserverLocation } from '@/stores/location.store';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Figure } from '../Figure';

interface LocationCardProps {
  location: ObserverLocation;
}

export const LocationCard = ({ location }: LocationCardProps) => {
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  return (
    <Card
      title="Your location"
      aside={
        <Badge
          label={location.source === 'gps' ? 'GPS' : 'Typed'}
          dot="accent"
        />
      }
    >
      <Figure
        label="Position"
        value={`${formatLatitude(location.lat, 4)}\n${formatLongitude(location.lon, 4)}`}
      />
      <Figure label="Elevation" value={format.height(location.elevationM)} />
      <Figure label="Times in" value={format.zone(nowMs)} />
    </Card>
  );
};
