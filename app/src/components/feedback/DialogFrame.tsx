import { Dialog } from 'heroui-native/dialog';
import type { ReactElement } from 'react';
import { useAlert } from './announce';
import type { DialogFrameProps } from './DialogFrame.types';

export function DialogFrame({ label, onDismiss, children }: DialogFrameProps): ReactElement {
  useAlert(label);
  return (
    <Dialog isOpen onOpenChange={onDismiss}>
      {/* The sheet library lifts the dialog out of iOS's overlay, which would hold VoiceOver in an empty view. */}
      <Dialog.Portal disableFullWindowOverlay>
        {/* The second tap of a double tap lands here, and must not dismiss the question unseen. */}
        <Dialog.Overlay variant="default" isCloseOnPress={false} />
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
