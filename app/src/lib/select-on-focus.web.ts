import type { TextInputProps } from 'react-native';

/** React Native for Web selects on a timer. On a busy page that comes after the first digit, which the second replaces. */
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus: ({ target }) => target instanceof HTMLInputElement && target.select(),
};
