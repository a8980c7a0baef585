import { expect, test } from 'vitest';
import { CHANGED_FIELDS } from '../src';
import cases from './bill-cases.json';
import { runCase } from './run-case';

test.each(cases)('$name', (testCase) => {
  expect(runCase(testCase).entries).toEqual(testCase.expect.entries);
  expect(CHANGED_FIELDS.meter.parse(testCase.meter)).toEqual(testCase.meter);
  for (const reading of testCase.readings) expect(CHANGED_FIELDS.reading.parse(reading)).toEqual(reading);
  for (const tariff of testCase.tariffs) expect(CHANGED_FIELDS.tariff.parse(tariff)).toEqual(tariff);
});
