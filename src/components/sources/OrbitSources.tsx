import { ORB_SOURCE } from '@/actions/orbit-feed';

import { CatalogCard } from './CatalogCard';
import { ImportCard } from './ImportCard';
import { OrbitGroups } from './OrbitGroups';
import { SourceCard } from './SourceCard';

/** The state of the orbits, and the two ways to renew them. */
export const OrbitSources = () => (
  <>
    <CatalogCard />
    <SourceCard source={ORB_SOURCE}>
      <OrbitGroups />
    </SourceCard>
    <ImportCard />
  </>
);
