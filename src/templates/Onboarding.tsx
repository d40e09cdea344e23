import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { LocationStep } from '@/components/onboarding/LocationStep';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { OrbitSources } from '@/components/sources/OrbitSources';
import { useSettingsStore } from '@/stores/settings.store';

const finish = (): void => {
  useSettingsStore.setState({ onboarded: true });
  router.dismissTo('/');
};

export const Onboarding = () => {
  const [step, setStep] = useState<'location' | 'orbits'>('location');
  if (step === 'location')
    return <LocationStep onDone={() => setStep('orbits')} />;
  return (
    <OnboardingStep
      step={2}
      icon="orbit"
      title="Get fresh orbits"
      text="Orbits drift within days. Give an address and the app keeps them fresh, or import a file. You can also do this later, in Settings."
      footer={<Button kind="primary" label="Continue" onPress={finish} />}
      onBack={() => setStep('location')}
    >
      <OrbitSources />
    </OnboardingStep>
  );
};
