import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from '../../server/test/start-server';
import { httpApi } from '../src/services/api/http-api';
import { syncRows } from '../src/services/sync/sync-rows';
import { openRowStore } from '../src/stores/rows/row-store';
import { memoryDisk } from './memory-disk';

/** One real server for a file's tests. Gives how to make an account on it, with two devices that both hold `edits`. */
export function accountsOnRealServer() {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());

  return async (edits = []) => {
    const signIn = await httpApi(server.url).register({
      email: `${randomUUID()}@example.com`,
      password: 'correct horse',
    });
    const api = httpApi(server.url).account(signIn);
    const clockOfA = { skewMs: 0 };
    const a = await openRowStore(memoryDisk(), () => Date.now() + clockOfA.skewMs);
    const b = await openRowStore(memoryDisk());
    async function sync(...stores) {
      let heldBack;
      for (const store of stores) heldBack = await syncRows(store, api);
      return heldBack;
    }
    await a.edit(edits);
    await sync(a, b);
    return { server, api, a, b, clockOfA, sync };
  };
}
