import type { PressableProps } from 'react-native';

/** heroui's chips and list rows are always pressables. These props keep one that only shows text out of the focus order. */
export const NOT_PRESSABLE = { accessible: false, focusable: false, tabIndex: -1 } satisfies PressableProps;
