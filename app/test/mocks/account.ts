import { Linking } from 'react-native';
import { createFakeServer } from '../fake-server';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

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
