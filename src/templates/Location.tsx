import { useState } from 'react';

import { LocationCard } from '@/components/location/LocationCard';
import { LocationChooser } from '@/components/location/LocationChooser';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { Txt } from '@/components/Txt';
import { showNotice } from '@/services/toast.service';
import { useLocationStore } from '@/stores/location.store';

export const Location = () => {
  const location = useLocationStore((state) => state.location);
  const [isByHand, setIsByHand] = useState(location?.source !== 'gps');
  return (
    <Screen title="Location">
      {location && <LocationCard location={location} />}
      <LocationChooser
        isByHand={isByHand}
        onByHandChange={setIsByHand}
        submitLabel="Save location"
        onSubmitted={() => {
          showNotice('Location saved');
          goBack();
        }}
      />
      <Txt variant="label">
        Your location stays on this device. One from the GPS is checked again
        when you open the app; a typed one stays put, with times in its own
        zone.
      </Txt>
    </Screen>
  );
};
