import type { ViewStyle } from 'react-native';

/** The centred, padded column of every page. A list that scrolls itself takes it as `contentContainerStyle`. */
export const COLUMN: ViewStyle = { width: '100%', maxWidth: 672, alignSelf: 'center', padding: 16 };

export const STACKED_COLUMN: ViewStyle = { ...COLUMN, gap: 16 };

/** For a page whose cards sit in two columns where there is room. */
export const WIDE_COLUMN: ViewStyle = { ...COLUMN, maxWidth: 1024 };
