import { randomUUID } from 'node:crypto';
import { pullResponseSchema, type Change, type SignIn, type StampedRow, type TableName } from '@meters/core';
import sharp from 'sharp';

export const PASSWORD = 'kitchen drawer 42';

export const newEmail = () => `${randomUUID()}@example.com`;

/** A device's time, in seconds after a fixed moment. */
export const at = (seconds: number) => new Date(Date.UTC(2025, 0, 1) + seconds * 1000).toISOString();

export const change = (table: TableName, fields: Change['fields'], rest: Partial<Change> = {}): Change => ({
  table,
  id: randomUUID(),
  fields,
  updatedAt: at(0),
  ...rest,
});

export const note = (title = 'Call the plumber') => change('note', { title });

export const picture = (width = 800, height = 600, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export function formOf(fields: Record<string, string | Buffer>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, typeof value === 'string' ? value : new Blob([new Uint8Array(value)]));
  }
  return form;
}

/** Plain HTTP, so that these tests owe nothing to the app's client. */
export class Client {
  signIn?: SignIn;

  constructor(
    readonly server: { url: string },
    readonly headers: Record<string, string> = {},
  ) {}

  async call(method: string, path: string, body?: unknown) {
    const isForm = body instanceof FormData;
    const response = await fetch(this.server.url + path, {
      method,
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        ...(body && !isForm ? { 'Content-Type': 'application/json' } : {}),
        ...(this.signIn && { Authorization: `Bearer ${this.signIn.accessToken}` }),
        ...this.headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get('Content-Type')?.includes('json') ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, bytes, json, code: json?.code };
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body: unknown) => this.call('POST', path, body);

  async enter(path: string, email: string, password = PASSWORD) {
    this.signIn = ok(await this.post(path, { email, password }));
    return this;
  }

  get user() {
    return this.signIn!.user;
  }

  /** Resolves with the refusals. */
  push = async (...changes: unknown[]) => ok(await this.post('/sync/push', { changes })).refused;

  pull = async (since?: string) =>
    pullResponseSchema.parse(ok(await this.get(`/sync/pull${since ? `?since=${since}` : ''}`)));

  async pullAll(since?: string): Promise<StampedRow[]> {
    const { rows, more, lastSyncAt } = await this.pull(since);
    return more ? rows.concat(await this.pullAll(lastSyncAt)) : rows;
  }

  /** Pushes a photo's row and its owner. */
  async addPhotoRow(owner = note()) {
    const row = change('attachment', { ownerType: owner.table, ownerId: owner.id, width: 800, height: 600 });
    await this.push(owner, row);
    return row;
  }

  upload({ id, fields }: Change, file: Buffer) {
    return this.post(
      '/attachments',
      formOf({ id, ownerType: `${fields.ownerType}`, ownerId: `${fields.ownerId}`, file }),
    );
  }

  async addPhoto(file: Buffer, owner = note()) {
    const row = await this.addPhotoRow(owner);
    ok(await this.upload(row, file));
    return row;
  }
}

export class RefusedError extends Error {}

function ok({ status, json }: Awaited<ReturnType<Client['call']>>) {
  if (status !== 200) throw new RefusedError(`${status} ${JSON.stringify(json)}`);
  return json;
}

export const register = (server: { url: string }, email = newEmail()) =>
  new Client(server).enter('/auth/register', email);

export const login = (server: { url: string }, email: string, password?: string) =>
  new Client(server).enter('/auth/login', email, password);
