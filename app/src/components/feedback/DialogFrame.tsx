import { Dialog } from 'heroui-native/dialog';
import type { ReactElement } from 'react';
import type { DialogFrameProps } from './DialogFrame.types';

export function DialogFrame({ label, onDismiss, children }: DialogFrameProps): ReactElement {
  return (
    <Dialog isOpen onOpenChange={onDismiss}>
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
        <Dialog.Overlay variant="default" />
        <Dialog.Content
          aria-label={label}
          isSwipeable={false}
          onAccessibilityEscape={onDismiss}
          className="w-full max-w-md self-center"
        >
          {children}
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
