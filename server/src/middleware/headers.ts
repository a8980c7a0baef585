import { FORMAT_HEADER } from '@meters/core';
import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';

const addCorsHeaders = cors({
  allowHeaders: ['Authorization', 'Content-Type', FORMAT_HEADER],
  allowMethods: ['GET', 'POST', 'DELETE'],
  exposeHeaders: ['Retry-After'],
  maxAge: 86_400,
});

/** Any page may call the API: it uses no cookies, so a page can do only what its own token allows. */
export const allowAnyOrigin: MiddlewareHandler = async (c, next) => {
  // Headers that are set before the reply exists make Hono copy that reply through a stream.
  if (c.req.method !== 'OPTIONS') await next();
  return addCorsHeaders(c, async () => undefined);
};

export const protectPages: MiddlewareHandler = secureHeaders({
  // The server itself speaks plain HTTP, so this header is left to the proxy that holds the certificate.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // The PDF reader decodes scanned pages in WebAssembly. This allows no `eval` of script.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // The HEIC decoder starts its worker from a blob.
    workerSrc: ["'self'", 'blob:'],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'data:'],
    // The app can be pointed at any server.
    connectSrc: ["'self'", 'https:', 'http:', 'blob:', 'data:'],
    frameAncestors: ["'self'"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
  },
});

/** For replies with one account's data. The app keeps its own copies, and erases them with the account. */
export const neverCache: MiddlewareHandler = (c, next) => {
  c.header('Cache-Control', 'no-store');
  return next();
};
