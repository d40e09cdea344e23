import { useState } from 'react';

import { useIsWide } from '@/hooks/useIsWide';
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
  const isWide = useIsWide();
  return (
    <OnboardingStep
      step={1}
      icon="satellite-variant"
      title="Where do you watch from?"
      text="Your location decides what you can see. It stays on this device and is never sent anywhere."
      footer={
        !isByHand &&
        location && <Button kind="primary" label="Continue" onPress={onDone} />
      }
    >
      {!isByHand && location && <LocationCard location={location} />}
      {/* A phone on its side has room for the reasons or the buttons, not both. */}
      {!isByHand && !location && !isWide && (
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
      )}
      <LocationChooser
        isByHand={isByHand}
        onByHandChange={setIsByHand}
        submitLabel="Continue"
        onSubmitted={onDone}
      />
      {!isByHand && !location && (
        <Button label="Skip for now" onPress={onDone} />
      )}
    </OnboardingStep>
  );
};
