import { Content, Overlay, Portal, Root, Title } from '@radix-ui/react-dialog';
import type { ReactElement } from 'react';
import type { DialogFrameProps } from './DialogFrame.types';
import { useBrowserBack } from './useBrowserBack';

/** Radix, like the sheets on the web: it holds the focus, closes on Escape, and stacks over them. */
export function DialogFrame({ label, onDismiss, children }: DialogFrameProps): ReactElement {
  useBrowserBack(true, onDismiss);
  return (
    <Root open onOpenChange={onDismiss}>
      <Portal>
        <Overlay className="fixed inset-0 z-10000 flex items-center justify-center bg-backdrop p-5">
          <Content
            role="alertdialog"
            aria-describedby={undefined}
            onPointerDownOutside={(event) => event.preventDefault()}
            // A second Enter from the form must not choose the first answer.
            onOpenAutoFocus={(event) => {
              event.preventDefault();
              (event.target as HTMLElement).focus();
            }}
            className="w-full max-w-md rounded-3xl bg-overlay p-5 outline-none!"
          >
            <Title hidden>{label}</Title>
            {children}
          </Content>
        </Overlay>
      </Portal>
    </Root>
  );
}
