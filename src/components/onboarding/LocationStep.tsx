import { useState } from 'react';

import { useLocationStore } from '@/stores/location.store';

import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { LocationCard } from '../location/LocationCard';
import { LocationChooser } from '../location/LocationChooser';
import { OnboardingStep } from './OnboardingStep';

interface LocationStepProps {
  onDone(): void;
}

export const LocationStep = ({ onDone }: LocationStepProps) => {
  const location = useLocationStore((state) => state.location);
  const [isByHand, setIsByHand] = useState(false);
  return (
    <OnboardingStep
      step={1}
      icon="satellite-variant"
      title="Where do you watch from?"
      text="Your location decides what you can see. It stays on this device and is never sent anywhere."
    >
      {!isByHand &&
        (location ? (
          <LocationCard location={location} />
        ) : (
          <>
            <ListRow
              icon="space-station"
              title="Visible passes"
              subtitle="When to go out, and where to look"
            />
            <ListRow
              icon="weather-night"
              title="Tonight’s sky"
              subtitle="Darkness, the Moon and aurora"
            />
            <ListRow
              icon="camera-outline"
              title="Sun and Moon transits"
              subtitle="Where to stand for the shot"
            />
          </>
        ))}
      <LocationChooser
        isByHand={isByHand}
        onByHandChange={setIsByHand}
        submitLabel="Continue"
        onSubmitted={onDone}
      />
      {!isByHand && (
        <Button
          kind={location ? 'primary' : 'secondary'}
          label={location ? 'Continue' : 'Skip for now'}
          onPress={onDone}
        />
      )}
    </OnboardingStep>
  );
};
