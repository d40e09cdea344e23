import { Screen } from '@/components/Screen';

export const Globe = () => (
  <Screen isTab title="Globe">
    {null}
  </Screen>
);
