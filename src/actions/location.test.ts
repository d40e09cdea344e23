import * as Location from 'expo-location';

import { useForegroundStore } from '@/stores/foreground.store';
import { useLocationStore } from '@/stores/location.store';
import { storesRestored } from '@/stores/persisted';

import { locateByGps, setManualLocation, watchLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

const ask = Location.requestForegroundPermissionsAsync as jest.Mock;
const position = Location.getCurrentPositionAsync as jest.Mock;
const standAt = (latitude: number) =>
  position.mockResolvedValue({
    coords: { latitude, longitude: -0.1, altitude: null },
  });
const location = () => useLocationStore.getState().location;
const PARIS = { lat: 48.9, lon: 2.3, elevationM: 35 };

beforeEach(async () => {
  await storesRestored();
  jest.useFakeTimers();
  jest.clearAllMocks();
  ask.mockResolvedValue({ status: 'granted' });
  standAt(51.5);
  setManualLocation(PARIS);
});
afterEach(() => jest.useRealTimers());

it('keeps the old location when access is denied, or no fix comes', async () => {
  ask.mockResolvedValueOnce({ status: 'denied' });
  expect(await locateByGps()).toBe('denied');
  position.mockReturnValue(new Promise(() => {}));
  const fix = locateByGps();
  await jest.advanceTimersByTimeAsync(21_000);
  expect(await fix).toBe('unavailable');
  expect(location()).toMatchObject(PARIS);
});

it('does not let a late fix replace a location typed meanwhile', async () => {
  const fix = locateByGps();
  setManualLocation({ ...PARIS, lat: 10 });
  await fix;
  expect(location()).toMatchObject({ lat: 10, source: 'manual' });
});

it('follows a GPS location that has moved, without prompting, and leaves a typed one', async () => {
  const comeBackAt = async (latitude: number) => {
    standAt(latitude);
    await jest.advanceTimersByTimeAsync(600_000);
    useForegroundStore.setState({ isForeground: true });
    await jest.advanceTimersByTimeAsync(1);
    return location()?.lat;
  };
  const stop = watchLocation();
  expect(await comeBackAt(51.5)).toBe(PARIS.lat);
  await locateByGps();
  expect(await comeBackAt(51.5002)).toBe(51.5);
  expect(await comeBackAt(52)).toBe(52);
  expect(ask).toHaveBeenCalledTimes(1);
  stop();
});
