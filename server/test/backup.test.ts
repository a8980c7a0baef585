import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { backup, restore } from '../src/backup';
import { flush } from '../src/config/data-folder';
import { startServer } from '../src/server';
import { note, picture, register } from './client';
import { readFolder } from './disk';
import { useServer } from './use-server';

vi.mock('../src/config/data-folder', { spy: true });

const receipt = await picture().jpeg().toBuffer();

describe('backup and restore', () => {
  const server = useServer('SQLite');

  it('brings back rows, photos and sign-ins under a new epoch, and keeps what it replaced', async () => {
    const phone = await register(server);
    const early = await phone.addPhoto(receipt);
    const before = await phone.pull();
    const saved = await server.backup();
    const late = await phone.addPhoto(receipt);
    const backedUp = readFolder(saved);

    await server.restore(saved);
    const after = await phone.pull();
    expect(after).toEqual({ ...before, epoch: expect.not.stringContaining(before.epoch) });
    expect((await phone.get(`/attachments/${early.id}`)).bytes).toEqual(receipt);
    expect((await phone.get(`/attachments/${late.id}`)).code).toBe('not-found');
    expect(Object.keys(readFolder(server.dataDir))).toContainEqual(expect.stringMatching(`^replaced-.*${late.id}`));
    expect(readFolder(saved)).toEqual(backedUp);

    await server.restore(saved);
    expect([before.epoch, after.epoch]).not.toContain((await phone.pull()).epoch);
  });

  it("restores even if SQLite's side files vanish half-way, as when libsql gets round to closing", async () => {
    const phone = await register(server);
    const { id } = await phone.addPhoto(receipt);
    const saved = await server.backup();
    vi.mocked(flush).mockImplementationOnce(async () => {
      const names = await readdir(server.dataDir, { recursive: true });
      const sideFiles = names.filter((name) => /^restoring-.*-(wal|shm)$/.test(name));
      for (const name of sideFiles) await rm(join(server.dataDir, name), { force: true });
    });

    await server.restore(saved);
    expect((await phone.get(`/attachments/${id}`)).bytes).toEqual(receipt);
  });

  it('holds every photo that it names when taken under writes', async () => {
    const phone = await register(server);
    const uploads = Array.from({ length: 20 }, () => phone.addPhoto(receipt));
    await Promise.race(uploads);
    const [saved] = await Promise.all([server.backup(), ...uploads]);
    await server.restore(saved);

    const stored = (await phone.pullAll()).filter(({ fields }) => fields.storagePath);
    expect(stored.length).toBeGreaterThan(0);
    for (const { id } of stored) expect((await phone.get(`/attachments/${id}`)).bytes).toEqual(receipt);
  });

  it('restores over a ruined database, and into a lost folder', async () => {
    const phone = await register(server);
    await phone.push(note());
    const saved = await server.backup();
    const mishaps = [
      () => writeFile(join(server.dataDir, 'meters.db'), 'ruined'),
      () => rm(server.dataDir, { recursive: true }),
    ];
    for (const mishap of mishaps) {
      await server.restart(() => mishap().then(() => restore(server.services.settings, saved)));
      phone.signIn = (await phone.post('/auth/refresh', phone.signIn)).json;
      expect(await phone.pullAll()).toHaveLength(1);
    }
  });

  it('lets neither a restore nor a second server into a folder in use', async () => {
    const { settings } = server.services;
    await expect(restore(settings, await server.backup())).rejects.toThrow('A server is running');
    await expect(startServer(settings)).rejects.toThrow('A server is running');
  });

  it('starts no server on a restore that was cut short, until it is run again', async () => {
    const [{ settings }, saved] = [server.services, await server.backup()];
    await server.restart(async () => {
      await mkdir(join(server.dataDir, 'restoring'));
      await expect(startServer(settings)).rejects.toThrow('Run it again');
      await restore(settings, saved);
    });
  });

  it('backs up over nothing, from nothing, and never the wrong database', async () => {
    const { settings } = server.services;
    const target = join(server.dataDir, '../unused');
    await expect(backup(settings, await server.backup())).rejects.toThrow('exists');
    await expect(backup({ ...settings, DATA_DIR: `${target}-data` }, target)).rejects.toThrow('holds no database');
    await expect(backup({ ...settings, DATABASE_URL: 'postgres://db/meters' }, target)).rejects.toThrow('pg_dump');
    expect(existsSync(target)).toBe(false);
  });
});

// A folder of its own: in one that was restored into, libsql's late close of the old database removes a side file.
describe('a damaged backup', () => {
  const server = useServer('SQLite');

  it.each([
    ['missing', (file: string) => rm(file)],
    ['empty', (file: string) => truncate(file)],
    ['cut short', async (file: string) => truncate(file, (await stat(file)).size - 4096)],
    ['no database', (file: string) => writeFile(file, 'text '.repeat(1000))],
  ])('refuses a backup whose database is %s, and changes nothing', async (_, damage) => {
    const phone = await register(server);
    const saved = await server.backup();
    await damage(join(saved, 'meters.db'));
    await phone.push(note());
    const [before, names] = [await phone.pull(), await readdir(server.dataDir)];
    await expect(server.restore(saved)).rejects.toThrow(saved);
    expect([await phone.pull(), await readdir(server.dataDir)]).toEqual([before, names]);
  });
});
