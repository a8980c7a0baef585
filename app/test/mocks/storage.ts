// The library's own memory store forgets on each open. A phone keeps one file per id.
jest.mock('react-native-mmkv', () => {
  const { createMockMMKV } = jest.requireActual('react-native-mmkv/src/createMMKV/createMockMMKV');
  const files = new Map();
  return {
    files,
    createMMKV: (config) => files.get(config.id) ?? files.set(config.id, createMockMMKV(config)).get(config.id),
  };
});

beforeEach(() => jest.requireMock('react-native-mmkv').files.clear());
