import { beforeEach, expect, test } from 'vitest';
import { logError, useErrorLog } from './error-log';
import { asStorageError } from './storage-error';

const lines = () => useErrorLog.getState().lines;
beforeEach(() => useErrorLog.setState({ lines: [] }));

test("a line has an error's kind and place, and nothing that a user typed", () => {
  logError('save', new TypeError('Cannot read "Rent for 12 Elm Road"\n    at door.code.js:12:34'));
  logError('save', 'Elm Road');
  logError('save', asStorageError(new DOMException('Elm Road', 'QuotaExceededError')));
  expect(lines()[0]).toMatch(/^\S+Z save: TypeError error-log\.test\.ts:\d+:\d+/);
  expect(lines()[2]).toContain('StorageError full QuotaExceededError');
  expect(lines().join()).not.toMatch(/Elm|door/);
});

test('the log stays small, and a failure that repeats pushes no other out', () => {
  const offline = new Error();
  logError('print', offline);
  for (let round = 0; round < 50; round++) logError('sync', offline);
  expect(lines()).toHaveLength(2);
  for (let round = 0; round < 50; round++) logError(`task ${round}`, offline);
  expect(lines()).toHaveLength(20);
});
