import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';
import { ReadingEditorScreen } from './ReadingEditor.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** With `readingId`, that reading's sheet is open. */
    MeterHistory: { meterId: string; readingId?: string };
    /** `meterIds` are the meters to walk through, and `draft` is what was typed in the list of all meters. */
    ReadingEditor:
      { meterId?: string; readingId?: string; takenOn?: string; meterIds?: string[]; draft?: string } | undefined;
  }
}

export const readingRoutes = {
  MeterHistory: { screen: later('MeterHistoryScreen'), path: 'history' },
  ReadingEditor: {
    screen: ReadingEditorScreen,
    path: {
      path: 'reading',
      parse: { meterIds: (ids: string) => ids.split(',') },
      stringify: { meterIds: (ids: string[]) => ids.join() },
    },
  },
} satisfies Routes;
