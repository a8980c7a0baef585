import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `readingId` stands in for its meter's latest reading. */
    Send: { meterIds?: string[]; readingId?: string } | undefined;
  }
}

export const sendRoutes = {
  Send: {
    screen: later('SendScreen'),
    path: {
      path: 'send',
      parse: { meterIds: (text: string) => text.split(',') },
      stringify: { meterIds: (ids: string[]) => ids.join(',') },
    },
  },
} satisfies Routes;
