import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { phrase } from '../language/translate';
import { refuseFarCell, refuseLargeFile, SHEET_LIMITS, SheetFault, type Sheet } from './sheet';

/** Those that are rarest inside a cell come first. Beside any of them, a comma is a decimal point or part of a name. */
const SEPARATORS = ['\t', ';', '|', ','];

/** The one that most lines use. The library's own guess is thrown by a title, or by decimal commas. */
function separatorOf(text: string): string {
  const lines = text.replace(/"[^"]*"/g, '').split('\n', 200);
  const used = lines.map((line) => SEPARATORS.find((separator) => line.includes(separator)));
  return maxBy(SEPARATORS, (separator) => used.filter((each) => each === separator).length)!;
}

/** `'=1+1` and `="007"` are how a CSV file keeps text from being worked out. */
const unguarded = (cell: string): string => cell.replace(/^'(?=\s*[=+\-@＝＋－＠\d])|^="(.*)"$/, '$1');

/** Cells pasted from a spreadsheet, or the text of a CSV file. */
export function readText(text: string): Sheet {
  refuseLargeFile(text.length);
  const plain = text.replace(/\r\n?/g, '\n');
  const separator = separatorOf(plain);
  const rows: string[][] = [];
  let count = 0;
  Papa.parse<string[]>(plain, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      const row = count++;
      if (errors.length > 0)
        throw new SheetFault(phrase('Row {{row}}: a quotation mark is out of place. Remove it.', { row: row + 1 }));
      const cells = data.map((cell) => unguarded(cell.trim()));
      cells.forEach((cell, column) => cell && refuseFarCell(row, column));
      if (row < SHEET_LIMITS.rows) rows.push(cells.slice(0, SHEET_LIMITS.columns));
    },
  });
  return { name: '', rows, separator };
}
