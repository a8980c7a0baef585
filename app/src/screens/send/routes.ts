import type { Routes } from '@/navigation/routes';
import { SendScreen } from './Send.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `readingId` stands in for its meter's latest reading. */
    Send: { meterIds?: string[]; readingId?: string } | undefined;
  }
}

export const sendRoutes = {
  Send: {
    screen: SendScreen,
    path: {
      path: 'send',
      parse: { meterIds: (text: string) => text.split(',') },
      stringify: { meterIds: (ids: string[]) => ids.join(',') },
    },
  },
} satisfies Routes;
