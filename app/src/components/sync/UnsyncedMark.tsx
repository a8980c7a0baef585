import type { TableName } from '@meters/core';
import type { ReactElement } from 'react';

// SLOT
export const UnsyncedMark: (props: { table: TableName; id: string }) => ReactElement | null = () => null;
