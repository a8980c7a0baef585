import type { Routes } from '@/navigation/routes';
import { TemplateEditorScreen } from './TemplateEditor.screen';
import { TemplatesScreen } from './Templates.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Templates: undefined;
    TemplateEditor: { templateId?: string } | undefined;
  }
}

export const templateRoutes = {
  Templates: { screen: TemplatesScreen, path: 'templates' },
  TemplateEditor: { screen: TemplateEditorScreen, path: 'template' },
} satisfies Routes;
