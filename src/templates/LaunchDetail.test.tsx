import { launchReply, LIVE_DAY } from '@test/live-replies';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { launchFeed } from '@/actions/launches';
import { storesRestored } from '@/stores/restore';
import { useSourcesStore } from '@/stores/sources.store';

import { LaunchDetail } from './LaunchDetail';

const mockCalendar = { granted: true, createEvent: jest.fn() };

jest.mock('expo-calendar', () => ({
  requestCalendarPermissions: async () => mockCalendar,
  getDefaultCalendarSync: () => mockCalendar,
}));
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ id: 'survey' }),
  useIsFocused: () => false,
}));
jest.mock('@/components/launches/LockScreenToggle', () => ({
  LockScreenToggle: () => null,
}));
jest.mock('@/components/launches/PadMap', () => ({ PadMap: () => null }));

const tapAddToCalendar = async (granted: boolean) => {
  await storesRestored();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(LIVE_DAY));
  const toast = jest.spyOn(Toast, 'show').mockClear();
  Object.assign(mockCalendar, { granted, createEvent: jest.fn() });
  useSourcesStore.setState({
    addresses: { launches: 'http://127.0.0.1/launches' },
  });
  launchFeed.store(JSON.stringify(launchReply()));
  await render(<LaunchDetail />);
  await fireEvent.press(screen.getByLabelText('Add to Calendar'));
  await waitFor(() => expect(toast).toHaveBeenCalled());
  return toast.mock.calls[0]?.[0];
};

test('acceptance 8: Add to Calendar creates an event at the launch time', async () => {
  expect(await tapAddToCalendar(true)).toMatchObject({ type: 'success' });
  expect(mockCalendar.createEvent.mock.calls).toMatchObject([
    [
      {
        title: 'Launch: Test Rocket | Ocean Survey',
        startDate: new Date('2026-08-19T14:30:00Z'),
      },
    ],
  ]);
});

test('acceptance 8: with calendar permission denied, an error is shown', async () => {
  expect(await tapAddToCalendar(false)).toMatchObject({
    type: 'error',
    text1: expect.stringContaining('permission was denied'),
  });
  expect(mockCalendar.createEvent).not.toHaveBeenCalled();
});
