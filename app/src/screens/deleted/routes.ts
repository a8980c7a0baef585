import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    RecentlyDeleted: undefined;
  }
}

export const deletedRoutes = {
  RecentlyDeleted: { screen: later('RecentlyDeletedScreen'), path: 'deleted' },
} satisfies Routes;
