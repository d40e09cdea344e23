import { cloudPicture } from '@test/cloud-picture';

import { HOUR_MS } from '@/astro/constants';
import { useCloudsStore } from '@/stores/clouds.store';
import { storesRestored } from '@/stores/restore';
import { useSourcesStore } from '@/stores/sources.store';

import { cloudFeed, getCloudCover, setCloudsByHand } from './clouds';

const START_MS = Date.parse('2026-08-17T18:00:00Z');
let mockNowMs = 0;
jest.mock('@/services/clock.service', () => ({ now: () => mockNowMs }));

const OHIO = { lat: 40, lon: -85 };

const accept = (body: Uint8Array, lastModified?: string) =>
  cloudFeed.accept({ status: 200, body, header: () => lastModified });

beforeEach(async () => {
  await storesRestored();
  mockNowMs = START_MS;
  useCloudsStore.setState({ picture: null, byHand: null });
  useSourcesStore.setState({ addresses: { clouds: 'http://127.0.0.1/c.png' } });
});

test('the picture is sampled at the place, across the date line too', async () => {
  expect(getCloudCover(OHIO)).toBeNull();
  accept(await cloudPicture());
  expect(getCloudCover(OHIO)).toBeCloseTo(1, 1);
  expect(getCloudCover({ lat: 40, lon: 85 })).toBeCloseTo(0, 1);
  expect(getCloudCover({ lat: -40, lon: -85 })).toBeCloseTo(0, 1);
  expect(getCloudCover({ lat: 40, lon: 180 })).toBeCloseTo(2 / 3, 1);
  expect(getCloudCover({ lat: 68, lon: -85 })).toBeNull();
});

test('the picture expires six hours after it was made, and with its source', async () => {
  accept(await cloudPicture(), 'Mon, 17 Aug 2026 15:00:00 GMT');
  mockNowMs += 3.1 * HOUR_MS;
  expect(getCloudCover(OHIO)).toBeNull();
  mockNowMs -= 0.2 * HOUR_MS;
  expect(getCloudCover(OHIO)).not.toBeNull();
  useSourcesStore.setState({ addresses: { clouds: '' } });
  expect(getCloudCover(OHIO)).toBeNull();
});

test('a page or a picture of the wrong shape leaves the last one in place', async () => {
  accept(await cloudPicture());
  expect(() => accept(Buffer.from('<html>Not found</html>'))).toThrow(
    /not a JPEG/,
  );
  const square = await cloudPicture(64, 64);
  expect(() => accept(square)).toThrow(/64×64/);
  expect(getCloudCover(OHIO)).toBeCloseTo(1, 1);
});

test('a figure set by hand comes first, zero included, until the night ends', async () => {
  accept(await cloudPicture());
  setCloudsByHand(0, START_MS + HOUR_MS);
  expect(getCloudCover(OHIO)).toBe(0);
  mockNowMs += HOUR_MS;
  expect(getCloudCover(OHIO)).toBeCloseTo(1, 1);
});
