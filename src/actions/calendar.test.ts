import { requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { showError } from '@/services/toast.service';

import { addToCalendar } from './calendar';

const mockCreated = jest.fn();
jest.mock('@/services/toast.service');
jest.mock('expo-calendar', () => {
  const calendar = (name: string, more = {}) => ({
    createEvent: async (event: object) => mockCreated(name, event),
    allowsModifications: true,
    ...more,
  });
  return {
    EntityTypes: { EVENT: 'event' },
    requestCalendarPermissions: jest.fn(),
    getDefaultCalendarSync: () => calendar('default'),
    getCalendars: async () => [
      calendar('holidays', { allowsModifications: false, isPrimary: true }),
      calendar('shared'),
      calendar('primary', { isPrimary: true }),
    ],
  };
});

const entry = {
  title: 'ISS pass',
  start: '2026-08-18T02:30:00Z',
  end: '2026-08-18T02:40:00Z',
  notes: 'SW to E',
};

const answer = (granted: boolean) =>
  (requestCalendarPermissions as jest.Mock).mockResolvedValue({ granted });

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 'default'],
  ['android', 'primary'],
] as const)('on %s the event goes into the %s calendar', async (os, name) => {
  jest.replaceProperty(Platform, 'OS', os);
  answer(true);
  expect(await addToCalendar(entry)).toBe(true);
  expect(mockCreated).toHaveBeenCalledWith(name, {
    title: 'ISS pass',
    notes: 'SW to E',
    startDate: new Date(entry.start),
    endDate: new Date(entry.end),
  });
});

test('a denied permission is shown as an error', async () => {
  answer(false);
  expect(await addToCalendar(entry)).toBe(false);
  expect(mockCreated).not.toHaveBeenCalled();
  expect(showError).toHaveBeenCalledWith(expect.stringMatching(/denied/));
});
