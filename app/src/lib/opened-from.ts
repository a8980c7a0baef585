import { Linking } from 'react-native';

/** The address that the app was loaded from. A phone app has none. */
export const PAGE_ORIGIN: string | null = null;

/** The link that launched the app, if one did. */
export const openingUrl = (): Promise<string | null> => Linking.getInitialURL();
