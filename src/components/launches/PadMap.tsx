import { useMemo } from 'react';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { OfflineMap } from '@/components/map/OfflineMap';
import type { Launch } from '@/formats/launches';

interface PadMapProps {
  launch: Launch;
}

const SPAN_KM = 400;

export const PadMap = ({
  launch: { padLat, padLon, padName },
}: PadMapProps) => {
  const view = useMemo(() => {
    if (padLat === undefined || padLon === undefined) return null;
    const at = { lat: padLat, lon: padLon };
    return {
      focus: { center: at, spanKm: SPAN_KM },
      markers: [{ at, kind: 'pin' as const, label: padName }],
    };
  }, [padLat, padLon, padName]);
  return view ? (
    <OfflineMap label="Map of the launch pad" height={240} {...view} />
  ) : (
    <Card>
      <EmptyState
        icon="map-marker-off-outline"
        title="No map"
        text="The source gives no place on Earth for this pad."
      />
    </Card>
  );
};
