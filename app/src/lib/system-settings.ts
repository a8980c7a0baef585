import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

type OpenPage = () => Promise<unknown>;

/** Opens this app's page in the system settings. None where there is no such page. */
export const openAppSettings: OpenPage | null = () => openSettings();

const ANDROID_12 = 31;

/** Opens the switch without which Android 12 and later may deliver a reminder late. */
export const openExactAlarmSettings: OpenPage | null =
  Platform.OS === 'android' && Platform.Version >= ANDROID_12
    ? () =>
        startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
          data: `package:${Constants.expoConfig?.android?.package}`,
        })
    : null;
