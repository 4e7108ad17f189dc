import { withoutPdfEnding, type HtmlDocument } from './documents';

// Not translated: CSS.
/** Laying out hundreds of statements for a frame that nobody sees would take many seconds. They are all printed. */
const FIRST_SHEET_ONLY = '<style>@media screen { article + article { display: none } }</style>';

let lastFrame: HTMLIFrameElement | undefined;

/** On the web expo-print ignores its HTML and prints the app, so the document gets a hidden frame. */
export async function printHtml({ html, fileName }: HtmlDocument): Promise<void> {
  // A frame stays until the next one, because phone browsers return from print() before they have read it.
  lastFrame?.remove();
  const frame = document.createElement('iframe');
  lastFrame = frame;
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html.replace('</head>', `${FIRST_SHEET_ONLY}</head>`);
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });

  const page = frame.contentWindow!;
  const paper = page.document.createElement('style');
  // Not translated: CSS.
  paper.textContent = '@page { size: A4 }';
  page.document.head.prepend(paper);
  // "Save as PDF" names its file after a title: the frame's in some browsers, the tab's in others.
  const appTitle = document.title;
  document.title = page.document.title = withoutPdfEnding(fileName);
  page.print();
  document.title = appTitle;
}

/** The browser's print dialog is where a PDF is saved. */
export const sharePdf = printHtml;
