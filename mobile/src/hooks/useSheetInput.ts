import { loadWorkbookLibrary, readFile, readText, SheetFault, t, type Sheet } from '@dairy/domain';
import { useState } from 'react';
import { pickFile } from '@/src/platform/files';

interface Brought {
  /** What was pasted. */
  text: string;
  /** The name of what was picked. */
  file?: string;
  sheets: Sheet[];
  /** Of several, none until the user chooses. */
  sheet?: Sheet;
  problem?: string;
}

export interface SheetInput extends Brought {
  paste(text: string): void;
  pick(): Promise<void>;
  choose(index: number): void;
}

function failed(text: string, error: unknown): Brought {
  const problem = error instanceof SheetFault ? error.message : t('The file could not be opened. Try again.');
  return { text, sheets: [], problem };
}

function pasted(text: string): Brought {
  try {
    const sheets = text.trim() ? [readText(text)] : [];
    return { text, sheets, sheet: sheets[0] };
  } catch (error) {
    return failed(text, error);
  }
}

/** The cells that the user brings, pasted or in a file. */
export function useSheetInput(firstText = ''): SheetInput {
  const [brought, setBrought] = useState(() => pasted(firstText));
  return {
    ...brought,
    paste: (text) => setBrought(pasted(text)),
    choose: (index) => setBrought((before) => ({ ...before, sheet: before.sheets[index] })),
    async pick() {
      try {
        // It loads while the user looks for the file. If that fails, reading a workbook tries again and says so.
        loadWorkbookLibrary().catch(() => {});
        const file = await pickFile();
        if (!file) return;
        const sheets = await readFile(file.bytes);
        setBrought({ text: '', file: file.name, sheets, sheet: sheets.length === 1 ? sheets[0] : undefined });
      } catch (error) {
        setBrought(failed('', error));
      }
    },
  };
}
