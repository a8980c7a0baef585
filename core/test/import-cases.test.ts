import { expect, it } from 'vitest';
import cases from './import-cases.json';
import { runImport } from './run-import';

it.each(cases)('$name', async ({ text, answers, expect: expected }) => {
  expect(await runImport({ fileName: 'readings.csv', bytes: Buffer.from(text), answers })).toEqual(expected);
});
