import { kpReply, LIVE_DAY } from '@test/live-replies';
import { recorder, resetRecorder } from '@test/notification-recorder';

import { HOUR_MS } from '@/astro/constants';
import { toIso } from '@/astro/time';
import { useNotificationPermissionStore } from '@/stores/reminders.store';
import { storesRestored } from '@/stores/restore';
import { useSettingsStore } from '@/stores/settings.store';
import { useSourcesStore } from '@/stores/sources.store';
import { useAuroraAlertStore } from '@/stores/space-weather.store';

import { refreshAurora, watchAurora } from './aurora';
import { kpFeed } from './space-weather';

jest.mock('@/services/notification.service', () =>
  jest.requireActual('@test/notification-recorder'),
);
jest.mock('./feed', () => ({
  ...jest.requireActual('./feed'),
  refreshFeed: async () => {},
}));

const setHour = (hours: number) =>
  jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.parse(LIVE_DAY) + hours * HOUR_MS);

const alertsAfter = async (reply: unknown): Promise<number> => {
  kpFeed.store(JSON.stringify(reply));
  await refreshAurora();
  return recorder.history.length;
};

beforeEach(async () => {
  await storesRestored();
  setHour(0);
  resetRecorder();
  useAuroraAlertStore.setState({ alertedAtMs: null });
  useSettingsStore.setState({ kpThreshold: 5 });
  useSourcesStore.setState({ addresses: { kp: 'http://127.0.0.1/kp' } });
});

test('a storm alerts once in 12 hours, however many checks run at once', async () => {
  kpFeed.store(JSON.stringify(kpReply(5)));
  await Promise.all([refreshAurora(), refreshAurora()]);
  expect(recorder.history).toMatchObject([
    { title: 'Aurora alert: Kp 5', route: '/space-weather' },
  ]);
  setHour(11.9);
  expect(await alertsAfter({ kpNow: 7 })).toBe(1);
  setHour(12);
  expect(await alertsAfter({ kpNow: 7 })).toBe(2);
});

test('Kp 4.67, past storms and forecast storms do not alert', async () => {
  expect(await alertsAfter(kpReply(4.67))).toBe(0);
});

test('an old reading does not alert', async () => {
  expect(
    await alertsAfter({ kpNow: 8, fetchedAt: toIso(Date.now() - 8 * HOUR_MS) }),
  ).toBe(0);
});

test('sample data does not alert, at any threshold', async () => {
  useSourcesStore.setState({ addresses: {} });
  useSettingsStore.setState({ kpThreshold: 1 });
  expect(await alertsAfter(kpReply(9))).toBe(0);
});

test('an alert that was not allowed comes as soon as it is', async () => {
  recorder.permission = 'denied';
  expect(await alertsAfter(kpReply(6))).toBe(0);
  const stop = watchAurora();
  await refreshAurora();
  recorder.permission = 'granted';
  useNotificationPermissionStore.setState({ permission: 'granted' });
  await new Promise((resolve) => setTimeout(resolve));
  stop();
  expect(recorder.history).toHaveLength(1);
});
