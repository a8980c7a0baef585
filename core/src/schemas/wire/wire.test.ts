import { describe, expect, it } from 'vitest';
import { checkPushedChange, emailRequestSchema, LINK_KINDS, parseMailedLink, phoneLinkUrl, webLinkUrl } from '.';

const change = { table: 'note', id: '3f0c1a52-7d1e-4b55-9c0a-0d6f1f1b2a11', updatedAt: '2025-03-01T10:00:00.000Z' };

describe('checkPushedChange', () => {
  it('takes any subset of the fields', () => {
    expect(checkPushedChange({ ...change, fields: { done: true } })).toStrictEqual({
      change: { ...change, fields: { done: true } },
    });
  });

  it('keeps an undo apart from an ordinary edit', () => {
    expect(checkPushedChange({ ...change, fields: {}, deletedAt: null }).change.deletedAt).toBeNull();
    expect(checkPushedChange({ ...change, fields: {} }).change).not.toHaveProperty('deletedAt');
  });

  it("ignores a device's word that a photo is stored", () => {
    const pushed = { ...change, table: 'attachment', fields: { storagePath: 'x', width: 3 } };
    expect(checkPushedChange(pushed).change.fields).toStrictEqual({ width: 3 });
  });

  it.each([
    ['title', { fields: { title: 'x'.repeat(121) } }],
    ['localUri', { fields: { done: true, localUri: 'x' } }],
    ['replacement.by', { table: 'reading', fields: { replacement: { oldFinal: ['1'], newStart: ['0'], by: 'x' } } }],
    ['table', { table: 'user', fields: {} }],
    ['id', { table: 'settings', fields: {} }],
    ['updatedAt', { fields: {}, updatedAt: '2025-03-01T10:00:00Z' }],
    ['updatedAt', { fields: {}, updatedAt: '9999-12-31T23:59:59.999Z' }],
  ])('names a wrong %s', (field, wrong) => {
    const { error } = checkPushedChange({ ...change, ...wrong });
    expect(error).toEqual({ code: 'invalid-change', message: expect.stringMatching(`^${field}: `) });
  });
});

describe('mailed links', () => {
  it.each(LINK_KINDS)('reads both forms of a %s link back', (kind) => {
    const link = { kind, token: 'aB3.x-y_z', server: 'http://192.168.1.20:3000' };
    expect(parseMailedLink(` ${webLinkUrl(link)}\n`)).toEqual(link);
    expect(parseMailedLink(phoneLinkUrl(link))).toEqual(link);
  });

  it.each([
    'https://example.com/',
    'https://example.com/link/other#token=a',
    'householdmeters://link/reset#token=a&server=javascript:x',
    'householdmeters://link/reset#token=a&server=https://example.com@example.org',
  ])('finds no link in %s', (url) => expect(parseMailedLink(url)).toBeNull());
});

it('reads an address as a phone keyboard types it', () => {
  expect(emailRequestSchema.parse({ email: 'Home@Example.com ' })).toEqual({ email: 'home@example.com' });
});
