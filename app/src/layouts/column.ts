import type { ViewStyle } from 'react-native';

/** The centred, padded column of every page. A list that scrolls itself takes it as `contentContainerStyle`. */
export const COLUMN: ViewStyle = { width: '100%', maxWidth: 672, alignSelf: 'center', padding: 16 };

export const STACKED_COLUMN: ViewStyle = { ...COLUMN, gap: 16 };
