import { Screen } from '@/components/Screen';

export const Events = () => (
  <Screen isTab title="Events">
    {null}
  </Screen>
);
