import { Platform } from 'react-native';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));

// Like the system, this holds one pending request an identifier, and remembers the last tap until it is cleared.
jest.mock('expo-notifications', () => {
  const system = { pending: new Map(), tapListeners: new Set(), lastTap: null };
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    system,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: async () => system.channel,
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: async (identifier) => void system.pending.delete(identifier),
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => (system.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      system.tapListeners.add(listener);
      return { remove: () => system.tapListeners.delete(listener) };
    },
  };
});

beforeEach(() => {
  const sms = jest.requireMock('expo-sms');
  sms.isAvailableAsync.mockResolvedValue(true);
  sms.sendSMSAsync.mockReset().mockResolvedValue({ result: Platform.OS === 'ios' ? 'sent' : 'unknown' });

  const mail = jest.requireMock('expo-mail-composer');
  mail.isAvailableAsync.mockResolvedValue(true);
  mail.composeAsync.mockReset().mockResolvedValue({ status: 'sent' });

  const { system, getPermissionsAsync, scheduleNotificationAsync } = jest.requireMock('expo-notifications');
  system.pending.clear();
  system.lastTap = null;
  system.channel = null;
  getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
  scheduleNotificationAsync.mockReset().mockImplementation(async (request) => {
    system.pending.set(request.identifier, request);
    return request.identifier;
  });
});
