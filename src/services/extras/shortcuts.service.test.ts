import { existsSync } from 'node:fs';

import { addListener, setItems } from 'expo-quick-actions';

import { offerShortcuts } from './shortcuts.service';

jest.mock('expo-quick-actions', () => ({
  initial: { id: '/tonight' },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));

test('each shortcut opens a route that exists, also the one that started the app', () => {
  const open = jest.fn();
  offerShortcuts(open);
  expect(open.mock.calls).toEqual([['/tonight']]);
  const choose = jest.mocked(addListener).mock.calls[0]![0];
  for (const item of jest.mocked(setItems).mock.calls[0]![0]!) {
    choose(item);
    expect(open).toHaveBeenLastCalledWith(item.id);
    expect(
      ['app', 'app/(tabs)'].some((at) => existsSync(`${at}${item.id}.tsx`)),
    ).toBe(true);
  }
  expect(open).toHaveBeenCalledTimes(5);
});
