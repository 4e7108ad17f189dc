import * as XLSX from '@e965/xlsx';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { figure, readFile, readText, tableCsv, tableXlsx } from '../src';
import { workbook } from './workbook';

const ROWS = [
  ['Name', 'Rate'],
  ['लक्ष्मी, Wadgaon', '40,5'],
  ['Ram', '41'],
];
const written = (separator, end = '\n') => ROWS.map((row) => row.map((cell) => `"${cell}"`).join(separator)).join(end);
const rowsIn = async (bytes) => (await readFile(bytes))[0].rows.filter((row) => row.some(Boolean));

test.each([
  ['commas', Buffer.from(written(','))],
  ['semicolons, unquoted', Buffer.from(written(';', '\r\n').replaceAll('"', ''))],
  ['bars and old Mac lines', Buffer.from(written('|', '\r'))],
  ['UTF-8 with a mark', Buffer.from(`\ufeff${written(',')}`)],
  ['UTF-16', Buffer.from(`\ufeff${written('\t')}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${written('\t')}`, 'utf16le').swap16()],
  ['.xlsx', workbook({ Farmers: ROWS })],
  ['.xls', workbook({ Farmers: ROWS }, 'biff8')],
  ['a web page named .xls', workbook({ Farmers: ROWS }, 'html')],
])('reads a file in %s', async (_, bytes) => {
  expect(await rowsIn(bytes)).toEqual(ROWS);
});

test.each(['xlsx', 'biff8'])('a cell of %s is its full figure, or what the user sees', async (type) => {
  const cells = [
    [{ t: 'n', v: 38.6666, z: '0.0' }, '38.6666'],
    [{ t: 'n', v: 0.045, z: '0.0%' }, '4.5%'],
    [{ t: 'n', v: 42, z: '0000' }, '0042'],
    [{ t: 'n', v: 919123456789 }, '919123456789'],
    [{ t: 'n', v: 1234567890123450 }, '1.23457E+15'],
    [{ t: 'n', v: 46146, z: 'd-mmm' }, '4-May'],
    [{ t: 'e', v: 0x17 }, '#REF!'],
  ];
  expect(await rowsIn(workbook({ One: [cells.map(([cell]) => cell)] }, type))).toEqual([cells.map(([, text]) => text)]);
});

test('empty sheets are not offered', async () => {
  const sheets = await readFile(workbook({ Cow: ROWS, Sheet2: [], Buffalo: ROWS }));
  expect(sheets.map(({ name }) => name)).toEqual(['Cow', 'Buffalo']);
});

describe('refuses', () => {
  const bomb = () =>
    Buffer.from(
      zipSync(
        {
          'xl/sharedStrings.xml': new Uint8Array(21_000_000),
          ...unzipSync(workbook({ A: ROWS }), { filter: ({ name }) => name !== 'xl/sharedStrings.xml' }),
        },
        { level: 1 },
      ),
    );
  const lyingBomb = () => {
    const bytes = bomb();
    bytes.writeUInt32LE(100, 22);
    return bytes;
  };
  test.each([
    ['a large file', () => new Uint8Array(5_000_001), 'The limit is 5 MB'],
    ['a small file that unpacks to much', bomb, 'unpacks to more than 20 MB'],
    ['one that lies about its size', lyingBomb, 'unpacks to more than 20 MB'],
    ['too many rows', () => strToU8('a,b\n'.repeat(25_001)), 'at most 25,000 rows'],
    ['too many columns', () => workbook({ A: [Array(201).fill('x')] }), '200 columns'],
    ['a workbook cut short', () => workbook({ A: ROWS }).subarray(0, 900), 'cannot be read'],
    ['another kind of zip', () => zipSync({ 'word/document.xml': strToU8('<a/>') }), 'cannot be read'],
    ['a PDF', () => strToU8('%PDF-1.4'), 'cannot be read'],
    ['an empty file', () => strToU8(',,\n'), 'empty'],
    ['an open quotation mark', () => strToU8('a,b\n"c,d'), 'Row 2: a quotation mark'],
  ])('%s', async (_, bytes, cause) => {
    await expect(readFile(bytes())).rejects.toThrow(cause);
  });
});

test('a written table keeps text as text, and figures as figures', async () => {
  const rows = [['=1+1', '007', '<b>Ram & Sons</b>', figure(-11_800), 12]];
  expect(tableCsv(rows)).toBe("\ufeff'=1+1,007,<b>Ram & Sons</b>,-118.00,12\r\n");
  const { A1, B1, C1, D1 } = XLSX.read(await tableXlsx(rows, 'Pay')).Sheets.Pay;
  expect([A1, B1, C1, D1].map(({ t, v, f }) => [t, v, f])).toEqual([
    ['s', '=1+1', undefined],
    ['s', '007', undefined],
    ['s', '<b>Ram & Sons</b>', undefined],
    ['n', -118, undefined],
  ]);
});

test('any text comes back from CSV as it went', () => {
  const cell = fc
    .string({ unit: fc.constantFrom(...'aक0=+,;|\t\n" '), minLength: 1 })
    .map((text) => text.trim() || 'x');
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell), { minLength: 1 }), (rows) => {
      expect(readText(tableCsv(rows)).rows.slice(0, -1)).toEqual(rows);
    }),
    { seed: 1 },
  );
});
