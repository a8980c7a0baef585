import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Size = Pick<Element, 'clientWidth' | 'clientHeight'>;

/** Stands for a row that has never been in sight. */
const GUESSED_HEIGHT = 100;

/**
 * Behind another screen a browser measures every row as 0 high. FlashList averages that into its estimate, which
 * rounding then takes below 0, and from there it draws no new row. So a hidden row gives its last real height.
 */
function Cell({ ref, ...props }: ViewProps & { ref: Ref<Size> }): ReactElement {
  const view = useRef<View & Size>(null);
  const height = useRef(GUESSED_HEIGHT);
  useImperativeHandle(
    ref,
    () => ({
      get clientWidth() {
        return view.current?.clientWidth ?? 0;
      },
      get clientHeight() {
        return (height.current = view.current?.clientHeight || height.current);
      },
    }),
    [],
  );
  return <View ref={view} {...props} />;
}

// A browser takes any scroll for a drag, also that of a list which a search has shortened, and would end the typing.
export const LongList = <T,>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement => (
  <FlashList CellRendererComponent={Cell} {...props} keyboardDismissMode="none" />
);
