import type { Attachment } from '@meters/core';
import type { ReactElement } from 'react';

// SLOT
export const UploadState: (props: { attachment: Attachment; detailed?: boolean }) => ReactElement | null = () => null;
