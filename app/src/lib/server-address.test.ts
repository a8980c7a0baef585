import { expect, test } from 'vitest';
import { parseServerAddress } from './server-address';

test.each([
  [' Meters.Example.com/ ', 'https://meters.example.com'],
  ['HTTPS://meters.example.com:443/settings', 'https://meters.example.com'],
  ['192.168.1.5:3000', 'http://192.168.1.5:3000'],
  ['10.example.com', 'https://10.example.com'],
  ['nas.local', 'http://nas.local'],
  ['', null],
  ['my server', null],
  ['ann@example.com', null],
  ['ftp://example.com', null],
])('%j is %s', (typed, address) => expect(parseServerAddress(typed)).toBe(address));
