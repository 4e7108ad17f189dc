import escape from 'lodash/escape';
import { MILK_TYPE_NAMES, SHIFT_NAMES, showSupplier, type SupplierLabel } from '../counter';
import { showDay } from '../dates';
import { currentLanguage, t } from '../language/translate';
import { showMoney, showPercent, showQuantity, showTyped } from '../numbers';
import { byShiftSlot, summariseEntries } from '../report';
import type { Collection } from '../tables';

/** The farmer's receipt for one entry. */
export interface Slip {
  business: { name: string };
  supplier: SupplierLabel;
  entry: Collection;
  /** All of this farmer's entries from the pay cycle's first day, if the phone has those days. */
  cycle?: { from: string; entries: readonly Collection[] };
}

type Line = [label: string, value: string];

function partsOf({ business, supplier, entry, cycle }: Slip): { head: string[]; figures: Line[]; soFar?: Line } {
  const figures: (Line | false)[] = [
    [t('{{milk, word}} milk', { milk: MILK_TYPE_NAMES[entry.milkType] }), showQuantity(entry.litres)],
    [t('Fat'), showPercent(entry.fatPct)],
    entry.clr !== null && [t('CLR'), showTyped(entry.clr, 1)],
    entry.snfPct !== null && [t('SNF'), showPercent(entry.snfPct)],
    [t('Rate'), t('{{rate}} a litre', { rate: showMoney(entry.rate) })],
    [t('Amount'), showMoney(entry.amount)],
  ];
  // A slip that is printed again later says what it said then.
  const sums = cycle && summariseEntries(cycle.entries.filter((other) => byShiftSlot(other, entry) <= 0));
  return {
    head: [business.name, showSupplier(supplier), `${showDay(entry.date)}, ${t(SHIFT_NAMES[entry.shift])}`],
    figures: figures.filter((line) => line !== false),
    soFar: sums && [
      t('Total since {{date, day}}', { date: cycle.from }),
      `${showQuantity(sums.litres)} · ${showMoney(sums.amount)}`,
    ],
  };
}

/** For a message. */
export function slipText(slip: Slip): string {
  const { head, figures, soFar } = partsOf(slip);
  return [...head, ...[...figures, ...(soFar ? [soFar] : [])].map((line) => line.join(': '))].join('\n');
}

/** In millimetres. A 58 mm roll prints on its middle 48. */
export const SLIP_PAPER = { width: 58, height: 85, margin: 5 };

// Not translated: styles. They are black only, since a thermal printer has no grey.
const STYLES = `
@page { size: ${SLIP_PAPER.width}mm ${SLIP_PAPER.height}mm; margin: ${SLIP_PAPER.margin}mm; }
body { margin: 0; max-width: 48mm; color: #000; background: #fff; font: 9pt/1.45 Roboto, -apple-system, 'Noto Sans',
  'Noto Sans Devanagari', sans-serif; overflow-wrap: anywhere; }
p { margin: 0; }
header { text-align: center; }
header p:first-child, section p:last-child { font-size: 11pt; font-weight: 700; }
section, footer { margin-top: 4pt; padding-top: 4pt; border-top: 1px dashed #000; }
section p { display: flex; justify-content: space-between; gap: 4pt; }
footer { text-align: center; }`;

// Not translated: markup.
/** For a receipt printer. */
export function slipHtml(slip: Slip): string {
  const { head, figures, soFar } = partsOf(slip);
  const paragraphs = (texts: string[]): string => texts.map((text) => `<p>${escape(text)}</p>`).join('');
  const row = (line: Line): string => `<p>${line.map((text) => `<span>${escape(text)}</span>`).join('')}</p>`;
  return `<!doctype html>
<html lang="${currentLanguage()}">
<head><meta charset="utf-8"><style>${STYLES}</style></head>
<body>
<header>${paragraphs(head)}</header>
<section>${figures.map(row).join('')}</section>
${soFar ? `<footer>${paragraphs(soFar)}</footer>` : ''}
</body>
</html>`;
}
