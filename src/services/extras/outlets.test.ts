import type { Outlets } from './types';

const mockNative = {
  isPresent: false,
  catalog: jest.fn(),
  context: jest.fn(),
};

jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));
jest.mock('react-native', () => ({
  TurboModuleRegistry: { get: () => mockNative.isPresent },
}));
jest.mock('expo-app-intents', () => ({
  isAvailable: () => mockNative.isPresent,
  setEntityCatalogAsync: mockNative.catalog,
}));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: mockNative.context,
}));

const load = (os: string, isPresent: boolean): Outlets => {
  jest.resetModules();
  mockNative.isPresent = isPresent;
  return jest.requireActual(`./outlets.service.${os}`).outlets;
};

test.each(['ios', 'android'])(
  'on %s, a build without the native modules has no outlets, and does not fail',
  (os) => expect(load(os, false)).toEqual({}),
);

test('Siri and the watch get their timelines in the form that the Swift reads', async () => {
  const { setAnswers, showOnWatch } = load('ios', true);
  await setAnswers!('tonight', [{ fromMs: 5, value: 'Good.' }]);
  expect(mockNative.catalog).toHaveBeenCalledWith('tonight', [
    { id: '5', title: 'Good.' },
  ]);
  const value = { redMode: false, note: '', warning: '', passes: [] };
  showOnWatch!(1, [{ fromMs: 5, value }]);
  expect(mockNative.context).toHaveBeenCalledWith({
    version: 1,
    timeline: JSON.stringify([{ fromMs: 5, value }]),
  });
});
