import type { Routes } from '@/navigation/routes';
import { NoteEditorScreen } from './NoteEditor.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    NoteEditor: { noteId?: string } | undefined;
  }
}

export const notebookRoutes = { NoteEditor: { screen: NoteEditorScreen, path: 'note' } } satisfies Routes;
