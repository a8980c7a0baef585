import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mailtoLink, smsLink } from './message-links';

test('a mailto link escapes its fields and breaks lines as mail does', () => {
  expect(mailtoLink({ recipient: 'a+b&c@example.org', subject: '#1 & 2', body: '1+1\nя' })).toBe(
    'mailto:a%2Bb%26c@example.org?subject=%231%20%26%202&body=1%2B1%0D%0A%D1%8F',
  );
});

test('any text comes out of an sms link as it went in', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (body) => {
      const { pathname, search, hash } = new URL(smsLink({ recipient: '+12345', body }));
      expect([pathname, decodeURIComponent(search), hash]).toEqual(['+12345', `?body=${body}`, '']);
    }),
  );
});
