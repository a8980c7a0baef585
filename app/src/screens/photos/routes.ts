import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    PhotoViewer: { photoIds: string[]; startId: string; draftKey?: string };
  }
}

export const photoRoutes = {
  PhotoViewer: {
    screen: later('PhotoViewerScreen'),
    path: { path: 'photo/:startId', parse: { photoIds: (ids: string) => ids.split(',') } },
    // A swipe here turns to the next photo.
    options: { animation: 'fade', gestureEnabled: false },
  },
} satisfies Routes;
