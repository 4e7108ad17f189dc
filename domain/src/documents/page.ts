import escape from 'lodash/escape';
import { showRange } from '../dates';
import { currentLanguage, t } from '../language/translate';
import type { DocumentHeading } from './heading';

interface PrintedColumn {
  label: string;
  /** `words` wrap, and `label` and `figure` do not. `signature` leaves room to write in. */
  holds: 'words' | 'label' | 'figure' | 'signature';
}

export interface PrintedTable {
  columns: PrintedColumn[];
  rows: string[][];
  totals: string[];
}

/** Everything here is plain text. This file alone writes markup, and escapes all that it is given. */
export interface PrintedPage extends PrintedTable {
  kind: string;
  /** Whom the document is about. */
  subject?: string;
  tiles: { label: string; value: string }[];
  /** Tables under the first. One with no rows is left out. */
  further?: PrintedTable[];
  /** Small, close rows, so that a month fits one sheet. A page with `further` tables always has them. */
  dense?: boolean;
  footnote: string;
}

// Not translated: styles.
// The totals are the body's last row, since a tfoot would be printed on every page as if it were that page's sum.
const PRINT_STYLES = `
@page { size: A4; margin: 14mm 13mm 16mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #0a0a0a; background: #fff; font: 9.5pt/1.4 Roboto, -apple-system, 'Segoe UI', 'Noto Sans',
  'Noto Sans Devanagari', 'Kohinoor Devanagari', 'Nirmala UI', sans-serif; font-variant-numeric: tabular-nums; }
h1, h2, p { margin: 0; overflow-wrap: anywhere; }
h1 { font-size: 18pt; line-height: 1.3; }
h2 { font-size: 13pt; margin-top: 12pt; }
header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 9pt;
  border-bottom: 1.5pt solid #0a0a0a; }
.about { flex: none; margin-left: 18pt; text-align: right; }
.about b { font-size: 12pt; }
.quiet, th { color: #525252; }
.note { margin-top: 9pt; padding: 7pt 10pt; border: 1.5pt solid #0a0a0a; border-left-width: 7pt; font-weight: 700; }
.tiles { display: flex; margin: 12pt -3pt 8pt; }
.tiles p { flex: auto; margin: 0 3pt; padding: 7pt 10pt; border-radius: 6pt; background: #f5f5f5; }
.tiles b { display: block; font-size: 13pt; color: #0a0a0a; white-space: nowrap; }
table { width: 100%; border-collapse: separate; border-spacing: 0; }
thead { display: table-header-group; break-inside: avoid; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 3.5pt 0 3.5pt 10pt; text-align: left; vertical-align: baseline; white-space: nowrap; }
th:first-child, td:first-child { padding-left: 0; }
th { font-size: 8.5pt; border-bottom: 0.75pt solid #0a0a0a; }
td { border-bottom: 0.5pt solid #e5e5e5; }
td.words { white-space: normal; overflow-wrap: anywhere; min-width: 28mm; }
.figure { text-align: right; }
.dense { font-size: 8.5pt; line-height: 1.2; }
.dense th, .dense td { padding-top: 1.5pt; padding-bottom: 1.5pt; }
.dense td.words { min-width: 36mm; }
.signature { min-width: 30mm; }
td.signature { height: 10mm; }
.signed td { padding-left: 6pt; vertical-align: middle; border-bottom-color: #8f8f8f; }
table + table { margin-top: 10pt; }
article + article { break-before: page; page-break-before: always; }
.total { break-before: avoid; }
.total td { padding-top: 6pt; font-weight: 700; border-top: 1.5pt solid #0a0a0a; border-bottom: 0; }
.footnote { margin-top: 8pt; font-size: 8pt; break-before: avoid; }`;

// Not translated: markup.
function tableHtml({ columns, rows, totals }: PrintedTable): string {
  const cells = (tag: 'th' | 'td', texts: string[]): string =>
    texts.map((text, index) => `<${tag} class="${columns[index]?.holds}">${escape(text)}</${tag}>`).join('');
  const labels = columns.map(({ label }) => label);
  return `<table>
<thead><tr>${cells('th', labels)}</tr></thead>
<tbody>
${rows.map((row) => `<tr>${cells('td', row)}</tr>`).join('\n')}
<tr class="total">${cells('td', totals)}</tr>
</tbody>
</table>`;
}

// Not translated: markup.
function articleHtml({ business, range, notes }: DocumentHeading, page: PrintedPage): string {
  const tiles = page.tiles.map(({ label, value }) => `<p class="quiet">${escape(label)}<b>${escape(value)}</b></p>`);
  const tables = [page, ...(page.further ?? [])].filter(({ rows }) => rows.length > 0);
  const isSigned = page.columns.some(({ holds }) => holds === 'signature');
  return `<article class="${isSigned ? 'dense signed' : page.dense || page.further ? 'dense' : ''}">
<header>
<div><h1>${escape(business.name)}</h1><p class="quiet">${escape(business.city)}</p></div>
<div class="about"><p><b>${escape(page.kind)}</b></p><p>${escape(showRange(range))}</p></div>
</header>
${page.subject ? `<h2>${escape(page.subject)}</h2>` : ''}
${notes.map((note) => `<p class="note">${escape(note)}</p>`).join('\n')}
<div class="tiles">${tiles.join('')}</div>
${(tables.length > 0 ? tables : [page]).map(tableHtml).join('\n')}
<p class="quiet footnote">${escape(tables.length > 0 ? page.footnote : t('There are no entries in this range.'))}</p>
</article>`;
}

// Not translated: markup.
/** One document, in which each of `pages` starts a new sheet. */
export function pagesHtml(heading: DocumentHeading, title: string, pages: readonly PrintedPage[]): string {
  const pageNumber = t('Page {{page}} of {{pages}}', { page: '" counter(page) "', pages: '" counter(pages) "' });
  // Sheets that go to different people are not numbered.
  const numbering = `@page { @bottom-right { content: "${pageNumber}"; font: 8pt sans-serif; color: #525252; } }`;
  return `<!doctype html>
<html lang="${currentLanguage()}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>${PRINT_STYLES}${pages.length === 1 ? numbering : ''}</style>
</head>
<body>
${pages.map((page) => articleHtml(heading, page)).join('\n')}
</body>
</html>`;
}

export function pageHtml(heading: DocumentHeading, page: PrintedPage & { title: string }): string {
  return pagesHtml(heading, page.title, [page]);
}

export function columnsOf(holds: PrintedColumn['holds'], ...labels: string[]): PrintedColumn[] {
  return labels.map((label) => ({ label, holds }));
}
