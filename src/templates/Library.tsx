import { Screen } from '@/components/Screen';

export const Library = () => (
  <Screen isTab title="Library">
    {null}
  </Screen>
);
