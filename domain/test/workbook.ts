import * as XLSX from '@e965/xlsx';

/** A workbook's bytes, from each sheet's rows. */
export function workbook(sheets: Record<string, unknown[][]>, bookType: any = 'xlsx'): Buffer {
  const book = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows), name);
  return XLSX.write(book, { type: 'buffer', bookType, compression: true });
}
