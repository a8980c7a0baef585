import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { constants, deflateRawSync } from 'node:zlib';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterEach, describe, expect, it, vi } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { runImport } from '../../../test/run-import';
import { MAX_FILE_BYTES } from '../../csv';

/** Both were saved by LibreOffice 7.4. */
const saved = (type) => readFileSync(new URL(`../../../test/workbooks/home.${type}`, import.meta.url));
const run = (bytes, answers?) => runImport({ fileName: 'readings', bytes, answers });
const written = async (rows, answers?) => run(await writeExcelFile(rows).toBuffer(), answers);
const date = (day, format) => ({ value: new Date(day), type: Date, format });

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['xlsx', 'Pacific/Auckland'],
  ['ods', 'Pacific/Auckland'],
  ['ods', 'America/Los_Angeles'],
])('reads all sheets of an %s by their stored values, in %s', async (type, zone) => {
  vi.stubEnv('TZ', zone);
  expect(await run(saved(type))).toEqual({
    series: [
      ['2024-01-02 100.125', '2024-02-02 210.375', '2024-03-02 305.625'],
      ['2024-01-02 50.5', '2024-02-02 98', '2024-03-02 150.25'],
      ['2023-11-30 700', '2023-12-31 745', '2024-01-31 790'],
      ['2020-01-01 5'],
    ],
  });
});

it('reads text among stored dates and numbers', async () => {
  const rows = [
    ['Date', 'Gas'],
    [date('2024-01-15', 'dd/mm/yy'), 998.125],
    ['15.02.2024', '1.012,5'],
  ];
  expect(await written(rows)).toEqual({ series: [['2024-01-15 998.125', '2024-02-15 1012.5']] });
});

it('takes dates that are shown as months on their stored day, unless the user says otherwise', async () => {
  const rows = [
    ['Month', 'Gas'],
    [date('2024-01-01', 'mmm-yy'), 10],
    [date('2024-02-01', 'mmm-yy'), 25],
  ];
  expect((await written(rows)).series).toEqual([['2024-01-01 10', '2024-02-01 25']]);
  expect((await written(rows, { dayOfMonth: 'last' })).series).toEqual([['2024-01-31 10', '2024-02-29 25']]);
});

it.each([
  ['damaged', saved('xlsx').subarray(0, 3000)],
  ['damaged', zipSync({ 'readings.csv': strToU8('Date,Gas') })],
  ['too-large', new Uint8Array(MAX_FILE_BYTES + 1)],
  ['not-text', Buffer.from('Date,Gas', 'utf16le')],
  ['no-readings', Buffer.from('Month,Gas\nJan,1\nFeb,5')],
])('refuses a file as %s', async (cause, bytes) => {
  expect(await run(bytes)).toEqual({ series: [], refusal: { cause } });
});

describe('a workbook that unpacks past the limit', () => {
  /** A zip of 3 MB whose one entry unpacks to 3 GB, and says that it unpacks to `statedSize`. */
  function hugeZip(statedSize) {
    const megabyte = deflateRawSync(Buffer.alloc(2 ** 20, ' '), { finishFlush: constants.Z_FULL_FLUSH });
    const packed = Buffer.concat([...Array(3000).fill(megabyte), deflateRawSync('')]);
    const zip = Buffer.from(zipSync({ 'xl/workbook.xml': packed }, { level: 0 }));
    for (const header of [8, zip.lastIndexOf('PK\x01\x02') + 10]) {
      zip.writeUInt16LE(8, header);
      zip.writeUInt32LE(statedSize, header + 14);
    }
    return zip;
  }

  function repeatedCells() {
    const entries = unzipSync(saved('ods'));
    const cell = '<table:table-cell table:number-columns-repeated="1000" office:value-type="float" office:value="1"/>';
    const row = `<table:table-row table:number-rows-repeated="1000000">${cell}</table:table-row></table:table>`;
    return zipSync({
      ...entries,
      'content.xml': strToU8(strFromU8(entries['content.xml']).replace('</table:table>', row)),
    });
  }

  it.each([
    ['says so', () => hugeZip(3000 * 2 ** 20)],
    ['states a false size', () => hugeZip(1000)],
    ['repeats a cell a billion times', repeatedCells],
  ])('is refused in little memory and time if it %s', { timeout: 60_000 }, (_, make) => {
    const script = `require(process.argv[1]).runImport({ bytes: require('fs').readFileSync(0) })
      .then(({ refusal }) => console.log(refusal.cause, process.resourceUsage().maxRSS < 500_000))`;
    const runner = fileURLToPath(new URL('../../../test/run-import.ts', import.meta.url));
    const flags = ['--max-old-space-size=128', '--import=tsx', '--eval', script, runner];
    expect(execFileSync(process.execPath, flags, { input: make(), timeout: 30_000, encoding: 'utf8' })).toBe(
      'unpacks-too-large true\n',
    );
  });
});
