import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

// SLOT
export const useSyncRefreshControl = (): ReactElement<RefreshControlProps> | undefined => undefined;
