import { expect, test } from 'vitest';
import { CHANGED_FIELDS } from '../src';
import cases from './bill-cases.json';
import { runCase } from './run-case';

const OTHER_KINDS = ['multiplier', 'exportZones', 'counts', 'source'];

test.each(cases.filter(({ meter }) => !OTHER_KINDS.some((field) => field in meter)))('$name', (testCase) => {
  expect(runCase(testCase).entries).toEqual(testCase.expect.entries);
  for (const tariff of testCase.tariffs) expect(CHANGED_FIELDS.tariff.parse(tariff)).toEqual(tariff);
});
