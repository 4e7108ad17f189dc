import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import mapValues from 'lodash/mapValues';
import { withoutPdfEnding, type HtmlDocument } from './documents';

/** In points. Without it expo-print uses US Letter. */
const a4 = {
  width: 595,
  height: 842,
  // iOS takes its margins from here, and has none otherwise. Android takes them from the page's own styles.
  margins: { top: 40, right: 37, bottom: 45, left: 37 },
};

export async function sharePdf({ html, fileName }: HtmlDocument): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html, ...a4 });
  // expo-print gives its file a random name, which is what the recipient would see.
  const named = new File(Paths.cache, `${withoutPdfEnding(fileName)}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

/** In millimetres. */
export type Paper = Record<'width' | 'height' | 'margin', number>;

function inPoints(paper: Paper): typeof a4 {
  const { width, height, margin } = mapValues(paper, (millimetres) => Math.round((millimetres * 72) / 25.4));
  return { width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

/** A browser takes the paper from the page's own styles. */
export async function printHtml({ html }: HtmlDocument, paper?: Paper): Promise<void> {
  try {
    await Print.printAsync({ html, ...(paper ? inPoints(paper) : a4) });
  } catch (error) {
    // iOS reports closing the print sheet as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
