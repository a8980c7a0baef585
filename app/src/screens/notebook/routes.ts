import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    NoteEditor: { noteId?: string } | undefined;
  }
}

export const notebookRoutes = { NoteEditor: { screen: later('NoteEditorScreen'), path: 'note' } } satisfies Routes;
