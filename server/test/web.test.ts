import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { Client } from './client';
import { makeTempFolder } from './environment';
import { useServer } from './use-server';

const PAGE = '<!doctype html><title>Meters</title>';
const SCRIPT = 'console.log("meters");'.repeat(200);

const folder = await makeTempFolder();
const WEB_DIR = join(folder, 'web');
await mkdir(join(WEB_DIR, '_expo/static'), { recursive: true });
await writeFile(join(WEB_DIR, 'index.html'), PAGE);
await writeFile(join(WEB_DIR, '_expo/static/app-1a2b.js'), SCRIPT);
await writeFile(join(folder, 'outside.txt'), 'private');
afterAll(() => rm(folder, { recursive: true }));

describe('the web app', () => {
  const server = useServer('SQLite', { WEB_DIR });
  const browser = new Client(server, { Accept: 'text/html,*/*' });

  it.each(['/', '/link/sign-in', '/account', '/support', '/notes/a%20b'])('opens at %s, never stale', async (path) => {
    const { status, bytes, headers } = await browser.get(path);
    expect([status, `${bytes}`, headers.get('Cache-Control')]).toEqual([200, PAGE, 'no-cache']);
    expect(headers.get('Content-Security-Policy')).toContain("default-src 'self';");
    expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  });

  it('serves its scripts compressed, to be cached for good', async () => {
    const { bytes, headers } = await browser.get('/_expo/static/app-1a2b.js');
    expect([`${bytes}`, headers.get('Content-Encoding')]).toEqual([SCRIPT, 'gzip']);
    expect(headers.get('Cache-Control')).toContain('immutable');
  });

  it.each(['/_expo/static/old.js', '/sync/other', '/..%2Foutside.txt'])('has nothing at %s', async (path) => {
    const { status, code, headers } = await new Client(server).get(path);
    expect([status, code, headers.get('Cache-Control')]).toEqual([404, 'not-found', 'no-cache']);
  });

  it('lets a web app on another address call the API and read its refusals, with no cookies', async () => {
    const elsewhere = new Client(server, {
      Origin: 'https://app.example.com',
      'Access-Control-Request-Method': 'POST',
    });
    const preflight = await elsewhere.call('OPTIONS', '/sync/push');
    expect(preflight.headers.get('Access-Control-Allow-Headers')).toContain('Authorization');
    const { status, headers } = await elsewhere.get('/sync/pull');
    expect([status, headers.get('Access-Control-Allow-Origin')]).toEqual([401, '*']);
    expect(headers.has('Access-Control-Allow-Credentials')).toBe(false);
  });
});
