import type { ReactNode } from 'react';

import type { Night } from '@/astro/night-window';
import type { Observer } from '@/astro/types';
import { useTonightsPasses } from '@/hooks/useTonightsPasses';

import { TwoColumns } from '../TwoColumns';
import { BestPass } from './BestPass';
import { TonightsPasses } from './TonightsPasses';

interface NightPlanProps {
  observer: Observer;
  night: Night;
  /** The cards on the night itself. As children, they are not drawn again while the search reports. */
  children: ReactNode;
}

export const NightPlan = ({ observer, night, children }: NightPlanProps) => {
  const passes = useTonightsPasses(observer, night);
  return (
    <TwoColumns
      first={
        <>
          <BestPass passes={passes} />
          {children}
        </>
      }
      second={<TonightsPasses passes={passes} night={night} />}
    />
  );
};
