import type { Routes } from '@/navigation/routes';
import { PhotoViewerScreen } from './PhotoViewer.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    PhotoViewer: { photoIds: string[]; startId: string; draftKey?: string };
  }
}

export const photoRoutes = {
  PhotoViewer: {
    screen: PhotoViewerScreen,
    path: { path: 'photo/:startId', parse: { photoIds: (ids: string) => ids.split(',') } },
    // A swipe here turns to the next photo.
    options: { animation: 'fade', gestureEnabled: false },
  },
} satisfies Routes;
