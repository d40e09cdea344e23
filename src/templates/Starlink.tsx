import { useState } from 'react';

import type { Observer } from '@/astro/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StarlinkPasses } from '@/components/catalog/StarlinkPasses';
import { ListRow } from '@/components/ListRow';
import { CoordinatesForm } from '@/components/location/CoordinatesForm';
import { NeedsLocation } from '@/components/NeedsLocation';
import { StaleOrbitsNotice } from '@/components/orbits/StaleOrbitsNotice';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { formatCoordinates } from '@/helpers/figures';
import { useLocationStore } from '@/stores/location.store';

export const Starlink = () => {
  const location = useLocationStore((state) => state.location);
  const [override, setOverride] = useState<Observer | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const observer = override ?? location;
  const choose = (site: Observer | null): void => {
    setOverride(site);
    setIsEditing(false);
  };

  return (
    <Screen title="Starlink passes">
      <StaleOrbitsNotice />
      <Card>
        <ListRow
          icon="map-marker-outline"
          title={override ? formatCoordinates(override) : 'My location'}
          subtitle="Use other coordinates"
          onPress={() => setIsEditing(true)}
        />
      </Card>
      {observer ? (
        <StarlinkPasses observer={observer} isElsewhere={override !== null} />
      ) : (
        <NeedsLocation what="Passes" />
      )}
      {isEditing && (
        <Sheet title="Other coordinates" onClose={() => setIsEditing(false)}>
          <CoordinatesForm
            initial={override}
            submitLabel="Show passes"
            onSubmit={choose}
          />
          {override && (
            <Button label="Use my location" onPress={() => choose(null)} />
          )}
        </Sheet>
      )}
    </Screen>
  );
};
