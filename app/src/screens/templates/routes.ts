import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Templates: undefined;
    TemplateEditor: { templateId?: string } | undefined;
  }
}

export const templateRoutes = {
  Templates: { screen: later('TemplatesScreen'), path: 'templates' },
  TemplateEditor: { screen: later('TemplateEditorScreen'), path: 'template' },
} satisfies Routes;
