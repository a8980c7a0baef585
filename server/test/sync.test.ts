import { randomUUID } from 'node:crypto';
import { applyChange, FORMAT, FORMAT_HEADER, SETTINGS_ID, WIRE_LIMITS } from '@meters/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { at, change, login, note, register } from './client';
import { DATABASES } from './databases';
import { useServer } from './use-server';

const notes = (count: number, body = '') =>
  Array.from({ length: count }, (_, n) => change('note', { title: `${n}`, body }));

describe.each(DATABASES)('sync on %s', (kind) => {
  const server = useServer(kind);

  it('starts empty', async () => {
    expect(await (await register(server)).pull()).toMatchObject({ rows: [], more: false });
  });

  it.each([
    [FORMAT - 1, 'app-outdated'],
    [FORMAT + 1, 'server-outdated'],
  ])('exchanges nothing with an app of format %i', async (format, code) => {
    const phone = await register(server);
    expect((await phone.get('/health')).json.format).toBe(FORMAT);
    phone.headers[FORMAT_HEADER] = String(format);
    expect(await phone.post('/sync/push', { changes: [note()] })).toMatchObject({ status: 426, code });
    expect(await phone.get('/sync/pull')).toMatchObject({ status: 426, code });
    phone.headers[FORMAT_HEADER] = String(FORMAT);
    expect(await phone.pullAll()).toEqual([]);
  });

  it("gives one device's rows to another, once", async () => {
    const phone = await register(server);
    const tablet = await login(server, phone.user.email);
    const pushed = note();
    expect(await phone.push(pushed)).toEqual([]);

    const { rows, lastSyncAt } = await tablet.pull();
    expect(rows).toEqual([{ ...pushed, deletedAt: null, stamps: {} }]);
    expect(await tablet.pull(lastSyncAt)).toMatchObject({ rows: [], lastSyncAt, more: false });
  });

  it('keeps edits of different fields, and delivers a late push of an old edit', async () => {
    const phone = await register(server);
    const { id } = note();
    await phone.push(change('note', { done: true }, { id, updatedAt: at(9) }));
    const { lastSyncAt } = await phone.pull();
    await phone.push(change('note', { title: 'Boiler', done: false }, { id, updatedAt: at(1) }));

    expect(await phone.pullAll(lastSyncAt)).toMatchObject([
      { fields: { title: 'Boiler', done: true }, updatedAt: at(9), stamps: { title: at(1) } },
    ]);
  });

  it('ends with the merge of all changes, however they are batched', async () => {
    const phone = await register(server);
    const edit = fc.record(
      {
        fields: fc.record({ title: fc.string(), done: fc.boolean() }, { requiredKeys: [] }),
        updatedAt: fc.nat(4).map(at),
        deletedAt: fc.option(fc.nat(4).map(at)),
      },
      { requiredKeys: ['fields', 'updatedAt'] },
    );
    const batches = fc.array(fc.array(edit, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(batches, async (pushes) => {
      const key = { table: 'note', id: randomUUID() };
      for (const edits of pushes) await phone.push(...edits.map((one) => ({ ...key, ...one })));
      const merged = pushes.flat().reduceRight((state, one) => applyChange('note', state, one), null);
      expect((await phone.pullAll()).find(({ id }) => id === key.id)).toEqual({ ...key, ...merged });
    });
    await fc.assert(property, { numRuns: 30 });
  });

  it('gives a repeated push no new stamp', async () => {
    const phone = await register(server);
    const created = note();
    const changes = [created, change('note', {}, { id: created.id, updatedAt: at(1), deletedAt: at(1) })];
    await phone.push(...changes);
    const { lastSyncAt } = await phone.pull();
    await phone.push(...changes);
    expect(await phone.pullAll(lastSyncAt)).toEqual([]);
  });

  it('stores the good changes beside refused ones', async () => {
    const phone = await register(server);
    const good = note();
    expect(await phone.push(null, good, change('reading', { values: ['-1'] }))).toEqual([
      { index: 0, code: 'invalid-change', message: expect.any(String) },
      { index: 2, code: 'invalid-change', message: expect.stringContaining('values.0') },
    ]);
    expect(await phone.pullAll()).toMatchObject([{ id: good.id }]);
    expect(await phone.push()).toEqual([]);
  });

  it('returns any text as it was sent', async () => {
    const phone = await register(server);
    const body = 'NUL \0, half an emoji \ud83d, \'); drop table "user"; -- $1 ? \\u0000 м³ 🔥 \u2028';
    await phone.push(change('note', { body }));
    expect(await phone.pullAll()).toMatchObject([{ fields: { body } }]);
  });

  it('pages by rows, and repeats a row that changes between pages', async () => {
    const phone = await register(server);
    const all = notes(WIRE_LIMITS.rowsPerPull + 500);
    for (let start = 0; start < all.length; start += 1000) await phone.push(...all.slice(start, start + 1000));

    const first = await phone.pull();
    expect([first.rows.length, first.more]).toEqual([WIRE_LIMITS.rowsPerPull, true]);
    await phone.push({ ...all[0], fields: { done: true }, updatedAt: at(1) });
    const second = await phone.pull(first.lastSyncAt);
    expect([second.rows.length, second.more]).toEqual([501, false]);
    expect(new Set([...first.rows, ...second.rows].map(({ id }) => id)).size).toBe(all.length);
  });

  it('pages by size, compressed', async () => {
    const phone = await register(server);
    await phone.push(...notes(150, 'я'.repeat(10_000)));
    const { bytes, headers, json } = await phone.get('/sync/pull');
    expect([json.more, headers.get('Content-Encoding')]).toEqual([true, 'gzip']);
    expect(bytes.length).toBeLessThan(WIRE_LIMITS.pullBytes + 25_000);
    expect(await phone.pullAll()).toHaveLength(150);
  });

  it("keeps accounts apart, even when they use each other's ids", async () => {
    const [first, second] = [await register(server), await register(server)];
    const mine = [note('Mine'), change('settings', { currency: 'EUR' }, { id: SETTINGS_ID })];
    await first.push(...mine);
    const before = await first.pull();
    expect(await second.pullAll()).toEqual([]);

    await second.push(
      ...mine.map((row) => ({ ...row, fields: {}, userId: first.user.id, updatedAt: at(5), deletedAt: at(5) })),
    );
    expect(await first.pull()).toEqual(before);
    expect((await second.pullAll()).map(({ fields }) => fields)).toEqual([{}, {}]);
  });
});
