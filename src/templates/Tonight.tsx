import { Screen } from '@/components/Screen';

export const Tonight = () => (
  <Screen isTab title="Tonight">
    {null}
  </Screen>
);
