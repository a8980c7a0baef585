// Files live in expo-file-system's own memory mock, which jest-expo loads.
jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').Image }));
jest.mock('expo-image-manipulator', () => jest.requireActual('../image-manipulator'));
jest.mock('react-native-nitro-image', () => jest.requireActual('../image-manipulator'));
jest.mock('@dariyd/react-native-pdf-page-image', () => jest.requireActual('../pdf-page-image'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));
