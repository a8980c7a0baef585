import type { Routes } from '@/navigation/routes';
import { RecentlyDeletedScreen } from './RecentlyDeleted.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    RecentlyDeleted: undefined;
  }
}

export const deletedRoutes = {
  RecentlyDeleted: { screen: RecentlyDeletedScreen, path: 'deleted' },
} satisfies Routes;
