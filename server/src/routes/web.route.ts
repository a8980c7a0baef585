import { serveStatic } from '@hono/node-server/serve-static';
import { compress } from 'hono/compress';
import type { App } from './describe';

/** The files in these folders are named by their content or their version. */
const HASHED = /^\/(_expo\/static|assets|pdfjs)\//;

export function addWebRoutes(app: App, root: string): void {
  const appPage = serveStatic({ root, path: 'index.html' });
  app.get(
    '*',
    compress(),
    async (c, next) => {
      await next();
      c.header(
        'Cache-Control',
        c.res.ok && HASHED.test(c.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
    serveStatic({ root, precompressed: true }),
    // Any other page is one of the app's own screens. A missing script or image stays a 404.
    (c, next) =>
      c.req.header('Accept')?.includes('text/html') && !HASHED.test(c.req.path) ? appPage(c, next) : next(),
  );
}
