import type { ReactNode } from 'react';

export interface DialogFrameProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}
