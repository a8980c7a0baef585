import { expect, test } from 'vitest';
import cases from './ledger-cases.json';
import { runCase } from './run-case';

test.each(cases)('$name', (testCase) => {
  expect(runCase(testCase)).toEqual(testCase.expect);
});
