import { OpenAPIHono } from '@hono/zod-openapi';
import { describeIssue, type ApiErrorBody } from '@meters/core';
import manifest from '../package.json' with { type: 'json' };
import { answerErrors } from './middleware/errors';
import { allowAnyOrigin, neverCache, protectPages } from './middleware/headers';
import { keepLanguage } from './middleware/language';
import { requestLog } from './middleware/request-log';
import { addAccountRoutes } from './routes/account.route';
import { addAttachmentRoutes } from './routes/attachment.route';
import { addAuthRoutes } from './routes/auth.route';
import type { App } from './routes/describe';
import { addHealthRoute } from './routes/health.route';
import { addSyncRoutes } from './routes/sync.route';
import { addWebRoutes } from './routes/web.route';
import type { Services } from './services';
import { ApiError } from './services/api-error';
import { APP_NAME } from './services/mail.service';

export function createApp(services: Services): App {
  const app: App = new OpenAPIHono({
    defaultHook(result) {
      if (!result.success) throw new ApiError('invalid-request', describeIssue(result.error));
    },
  });
  app.onError(answerErrors(services.log));
  app.notFound((c) => c.json({ code: 'not-found', message: 'There is nothing here.' } satisfies ApiErrorBody, 404));
  app.use(requestLog(services.log), protectPages, allowAnyOrigin, neverCache);
  app.use('/auth/*', keepLanguage);

  addSyncRoutes(app, services);
  addAttachmentRoutes(app, services);
  addAuthRoutes(app, services);
  addAccountRoutes(app, services);
  addHealthRoute(app, services);
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: APP_NAME, version: manifest.version } });
  if (services.settings.WEB_DIR) addWebRoutes(app, services.settings.WEB_DIR);
  return app;
}
