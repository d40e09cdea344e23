import { Screen } from '@/components/Screen';

export const Launches = () => (
  <Screen isTab title="Launches">
    {null}
  </Screen>
);
