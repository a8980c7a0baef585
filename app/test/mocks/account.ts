import { Linking } from 'react-native';
import { createFakeServer } from '../fake-server';

// Only the native half, so that the library's own checks of keys and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    items,
    getValueWithKeyAsync: async (key) => items.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void items.set(key, value),
    deleteValueWithKeyAsync: async (key) => void items.delete(key),
  };
});
jest.mock('expo-secure-store', () => ({
  ...jest.requireActual('expo-secure-store'),
  items: jest.requireMock('expo-secure-store/build/ExpoSecureStore').items,
}));

jest.mock('expo-network', () => {
  const listeners = new Set();
  return {
    listeners,
    addNetworkStateListener: (listener) => listeners.add(listener) && { remove: () => listeners.delete(listener) },
  };
});

// Every address leads to the one fake, which a test finds as `server`.
jest.mock('@/services/api/http-api', () => {
  const network = { server: undefined, httpApi: () => network.server.api };
  return network;
});

beforeEach(() => {
  jest.requireMock('expo-secure-store').items.clear();
  jest.requireMock('@/services/api/http-api').server = createFakeServer();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
});
