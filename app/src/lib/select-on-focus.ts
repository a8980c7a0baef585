import type { TextInputProps } from 'react-native';

export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };
