import { msg } from '../language/translate';
import { refuseLargeFile, SheetFault, type Sheet } from './sheet';
import { readText } from './text';
import { loadWorkbookLibrary, readWorkbook, unpacked } from './workbook';

export { loadWorkbookLibrary };

const UNREADABLE = msg('This file cannot be read. Save it as .xlsx or CSV, with no password, and pick it again.');

async function sheetsOfWorkbook(content: () => Uint8Array | string): Promise<Sheet[]> {
  const library = await loadWorkbookLibrary();
  try {
    return readWorkbook(content(), library);
  } catch (error) {
    throw error instanceof SheetFault ? error : new SheetFault(UNREADABLE);
  }
}

async function sheetsIn(bytes: Uint8Array): Promise<Sheet[]> {
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === 'PK\x03\x04') return sheetsOfWorkbook(() => unpacked(bytes));
  if (start === '\xd0\xcf\x11\xe0') return sheetsOfWorkbook(() => bytes);
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  const text = legacyHookDecode(bytes);
  if (start === '%PDF' || text.includes('\0')) throw new SheetFault(UNREADABLE);
  const isMarkup = /^\s*<(?:\?xml|!doctype|html|table)/i.test(text);
  return isMarkup ? sheetsOfWorkbook(() => text.trimStart()) : [readText(text)];
}

/** The sheets of an .xlsx, .xls or CSV file that hold anything. It goes by the content, since names are often wrong. */
export async function readFile(bytes: Uint8Array): Promise<Sheet[]> {
  refuseLargeFile(bytes.length);
  const sheets = (await sheetsIn(bytes)).filter(({ rows }) => rows.some((row) => row.some(Boolean)));
  if (sheets.length === 0) throw new SheetFault(msg('This file is empty.'));
  return sheets;
}
