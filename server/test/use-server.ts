import { afterAll, beforeAll } from 'vitest';
import { makeDatabase, type DatabaseKind } from './databases';
import { startTestServer, type Env, type TestServer } from './start-server';

/** One server for the tests of the enclosing `describe`. */
export function useServer(kind: DatabaseKind, env: Env | (() => Env) = {}): TestServer {
  const server = {} as TestServer;
  let database: Awaited<ReturnType<typeof makeDatabase>>;
  beforeAll(async () => {
    database = await makeDatabase(kind);
    Object.setPrototypeOf(
      server,
      await startTestServer({ ...database.env, ...(env instanceof Function ? env() : env) }),
    );
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
