import { satellitesWith } from '@test/catalog';

import { useCatalogStore } from '@/stores/catalog.store';
import { useLocationStore } from '@/stores/location.store';
import { storesRestored } from '@/stores/restore';

import { findTonightsPasses, tonightsScore } from './tonight';

const NOW = '2026-08-18T01:00:00.000Z';
jest.mock('@/services/clock.service', () => ({
  now: () => Date.parse('2026-08-18T01:00:00.000Z'),
}));

test('the score and the passes still to come need no screen', async () => {
  await storesRestored();
  expect(tonightsScore()).toBeNull();
  expect(await findTonightsPasses()).toEqual([]);

  useCatalogStore.setState({ satellites: satellitesWith() });
  useLocationStore.setState({
    location: {
      lat: 51.5,
      lon: -0.1,
      elevationM: 20,
      source: 'gps',
      updatedAt: NOW,
    },
  });
  // 4 h 52 min of darkness in a night of 9 h 32 min, and a thin Moon that sets early.
  expect(tonightsScore()).toMatchObject({ score: 50, cloudCover: null });
  const parts = (await findTonightsPasses()).map(
    ({ pass }) => pass.visiblePart!,
  );
  const starts = parts.map(({ start }) => start.time);
  expect(parts.length).toBeGreaterThan(10);
  expect(starts).toEqual([...starts].sort());
  expect(parts.filter(({ end }) => end.time < NOW)).toEqual([]);
});
