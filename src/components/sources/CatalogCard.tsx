import { formatCount } from '@/helpers/figures';
import { useOrbitStatus } from '@/hooks/useOrbitStatus';
import { useCatalogStore } from '@/stores/catalog.store';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Txt } from '../Txt';

/** How many orbits the app has, and whether they are good enough. */
export const CatalogCard = () => {
  const count = useCatalogStore((catalog) => catalog.satellites.length);
  const isBundled = useCatalogStore((catalog) => !catalog.updatedAt);
  const { staleness, updated } = useOrbitStatus();
  return (
    <Card
      testID="catalog-status"
      title={formatCount(count, 'satellite')}
      aside={
        <Badge
          label={isBundled ? 'bundled' : updated}
          dot={staleness ? 'warning' : 'accent'}
        />
      }
    >
      {staleness ? (
        <Txt variant="label" tone="ink">
          <Txt variant="label" tone="warning" className="font-medium">
            {staleness.warning}.
          </Txt>{' '}
          {staleness.detail} Give an address or import a file to renew them.
        </Txt>
      ) : (
        <Txt variant="label">
          The orbits are fresh enough for true pass times.
        </Txt>
      )}
    </Card>
  );
};
