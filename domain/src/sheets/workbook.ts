import type { CellObject, WorkSheet } from '@e965/xlsx';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { phrase } from '../language/translate';
import { MEGABYTE, refuseFarCell, SHEET_LIMITS, SheetFault, type Sheet } from './sheet';

type Library = typeof import('@e965/xlsx');

/** It is half a megabyte, so it is loaded only when a file is wanted. */
export const loadWorkbookLibrary = (): Promise<Library> => import('@e965/xlsx');

/** A piece unpacks to a thousand times its size at most. */
const PIECE = 8192;
const NEEDED_PARTS =
  /^(?:\[Content_Types\]\.xml|_rels\/\.rels|xl\/(?!media|drawings|printerSettings|theme).*\.(?:xml|rels))$/i;

/** The workbook with nothing left to unpack. Bytes are counted as they come, since a zip can lie about its sizes. */
export function unpacked(zip: Uint8Array): Uint8Array {
  const limit = SHEET_LIMITS.unpackedMegabytes;
  const parts: Record<string, Uint8Array> = {};
  let total = 0;
  const reader = new Unzip((part) => {
    if (!NEEDED_PARTS.test(part.name)) return;
    const pieces: Uint8Array[] = [];
    const start = total;
    part.ondata = (error, piece, isLast) => {
      if (error) throw error;
      total += piece.length;
      if (total > limit * MEGABYTE)
        throw new SheetFault(
          phrase('This workbook unpacks to more than {{limit}} MB. Copy the cells into a new one.', { limit }),
        );
      pieces.push(piece);
      if (!isLast) return;
      const whole = (parts[part.name] = new Uint8Array(total - start));
      pieces.reduce((at, each) => (whole.set(each, at), at + each.length), 0);
    };
    part.start();
  });
  reader.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += PIECE) reader.push(zip.subarray(at, at + PIECE), at + PIECE >= zip.length);
  return zipSync(parts, { level: 0 });
}

/** A spreadsheet keeps 15 digits of a figure. */
const EXACT_BELOW = 1e15;

/** A figure in full, whatever its column shows; but per cents, dates and padded numbers as the user sees them. */
function cellText(cell: CellObject, { SSF, utils }: Library): string {
  const { t: type, v: value, f: formula } = cell;
  if (value === undefined) return formula ? `=${formula}` : '';
  if (type === 'e') return utils.format_cell(cell);
  if (typeof value !== 'number') return String(value).trim();
  const format = String(cell.z ?? '');
  if (format.endsWith('%')) return `${Number((value * 100).toPrecision(15))}%`;
  if (Math.abs(value) >= EXACT_BELOW) return value.toExponential(5).toUpperCase();
  const isPadded = /^0{2,}$/.test(format) && Number.isInteger(value);
  return isPadded || (/[dmyhs]/i.test(format) && SSF.is_date(format)) ? utils.format_cell(cell) : String(value);
}

function rowsOf(sheet: WorkSheet, library: Library): string[][] {
  const rows: string[][] = [];
  // By key, since a cell may claim to be a billion rows down.
  const data: Record<string, Record<string, CellObject>> = (sheet['!data'] as never) ?? {};
  for (const row in data) {
    for (const column in data[row]) {
      const text = cellText(data[row][column]!, library);
      if (!text) continue;
      refuseFarCell(Number(row), Number(column));
      (rows[Number(row)] ??= [])[Number(column)] = text;
    }
  }
  const width = rows.reduce((most, row) => Math.max(most, row.length), 0);
  return Array.from(rows, (row) => (row ? Array.from({ length: width }, (_, column) => row[column] ?? '') : []));
}

/** The sheets that are not hidden. Text is a table in HTML or XML, which some programs save as `.xls`. */
export function readWorkbook(content: Uint8Array | string, library: Library): Sheet[] {
  const type = typeof content === 'string' ? 'string' : 'array';
  const book = library.read(content, { type, dense: true, raw: true, cellNF: true, cellText: false, cellHTML: false });
  const limit = SHEET_LIMITS.sheets;
  if (book.SheetNames.length > limit)
    throw new SheetFault(phrase('A workbook can have at most {{limit}} sheets.', { limit }));
  return book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
    name,
    rows: rowsOf(book.Sheets[name] ?? {}, library),
  }));
}
