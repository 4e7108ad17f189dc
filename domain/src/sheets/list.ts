// A list becomes ordinary writes, a few for each row, so it is queued, synced and refused as if it had been typed.
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { msg, phrase } from '../language/translate';
import { readDigits } from '../numbers';
import { parseInput } from '../refusal';
import { writeRoutes, type BodyOf, type Mutation } from '../routes';
import { derivedId, type Rule } from '../write';
import type { ColumnMatch, ListColumns } from './columns';
import { excerpt, faultText, SheetFault, type Sheet } from './sheet';

export interface ListRow<Key extends string> {
  /** As the user's sheet counts it. */
  row: number;
  /** Blank where the sheet has no such column. */
  cells: Record<Key, string>;
  /** A total or a note. */
  isRemark: boolean;
  /** The whole row, for showing. */
  text: string;
}

export interface PlannedWrite {
  mutation: Mutation;
  body: BodyOf<Mutation>;
  targetId?: string;
}

/** What a row comes to. With no writes, the business has it all already. */
export interface RowPlan {
  title: string;
  detail?: string;
  /** Anything that the user might not expect. */
  note?: string;
  writes: PlannedWrite[];
}

/** More would fill the storage of a phone that is offline. */
export const MOST_LIST_ROWS = 5000;

export type RowFate = RowPlan & { row: number; fate: 'saved' | 'known' | 'remark' | 'bad' };

const TOTAL =
  /^(?:(?:grand|sub) ?)?(?:totals?|count|कुल(?: योग)?|योग|एकूण)(?: (?:farmers|members|suppliers|customers|किसान|सदस्य|ग्राहक))?[\s:=\-\d]*$/i;
const TOTAL_IN_WORDS = /^(?:(?:grand|sub) ?)?(?:totals?\b|कुल\s|एकूण\s).*[\d०-९]/i;
const NOTE = /^(?:[*#]|(?:notes?|source|generated|printed|prepared|exported|page|end of)\b|नोट|[^:]+:)/i;
const DITTO = /^(?:["”〃]|''|,,|-+ ?(?:do|"|''|,,) ?-+|ditto)$/i;

/** A long list may be folded into several side by side, each under the same headings. This is the width of one. */
function foldWidth(header: readonly string[]): number {
  const start = header.findIndex(Boolean);
  const width = header.indexOf(header[start]!, start + 2) - start;
  return width > 0 && header.slice(width).every((text, at) => !text || text === header[at]) ? width : Infinity;
}

/** The rows under the headings, less empty ones and the headings again at the top of a page. */
export function listRows<Key extends string>(
  { name, rows }: Sheet,
  columns: ListColumns<Key>,
  { headerRow, places }: ColumnMatch<Key>,
): ListRow<Key>[] {
  const heads = rows[headerRow] ?? [];
  const fold = foldWidth(heads);
  const width = Object.values<number | undefined>(places).some((place = 0) => place >= fold) ? Infinity : fold;
  const header = heads.slice(0, width).filter(Boolean).join(' · ');
  const keys = Object.keys(columns) as Key[];
  const starts = width < heads.length ? range(0, heads.length, width) : [0];

  return starts.flatMap((start) => {
    const titles: Partial<Record<Key, string>> = {};
    // In its own column, the word is one row's value.
    const takeTitle = (text: string, row: string[] = []): boolean =>
      keys.some((key) => !row[places[key] ?? -1] && columns[key].isTitle?.(text) && (titles[key] = text));
    if (name) takeTitle(name);
    let above: Record<Key, string> | undefined;
    return rows.flatMap((whole, index) => {
      const row = whole.slice(start, start + width);
      const filled = row.filter(Boolean);
      const text = filled.join(' · ');
      const isTitle = filled.length === 1 && takeTitle(text, row);
      if (index <= headerRow || /^[-–—=_`·\s]*$/.test(text) || text === header) return [];
      const cells = mapValues(columns, (_, key) => {
        const cell = row[places[key as Key] ?? -1];
        return (cell && DITTO.test(cell) ? above?.[key as Key] : cell) || (titles[key as Key] ?? '');
      });
      const isTotal = filled.some((cell) => TOTAL.test(cell)) || TOTAL_IN_WORDS.test(filled[0]!);
      const isRemark = isTitle || isTotal || (filled.length === 1 && NOTE.test(text));
      if (!isRemark) above = cells;
      return { row: index + 1, cells, isRemark, text };
    });
  });
}

/** A row's id is the same on every phone, so that two which import one list with no signal add each person once. */
export function listedId(taken: ReadonlySet<string>, ...parts: (string | number)[]): string {
  let id = derivedId(...parts);
  // Its holder has been renamed or renumbered since.
  while (taken.has(id)) id = derivedId(id);
  return id;
}

/** Checks a write against its schema. A bad value makes the row a bad one. */
export function planned<M extends Mutation>(mutation: M, body: BodyOf<M>, targetId?: string): PlannedWrite {
  parseInput((writeRoutes[mutation].rule as Rule).input, body);
  return { mutation, body, targetId };
}

/** A phone or account number, which a spreadsheet may have taken for a figure. */
export function digitsCell(cell: string): string {
  const [, first, rest = '', power] = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(cell) ?? [];
  if (first && rest.length === Number(power)) return first + rest;
  if (first)
    throw new SheetFault(
      phrase('The spreadsheet has rounded “{{cell}}”. Format its column as text and type it again.', {
        cell: excerpt(cell),
      }),
    );
  if (/^(?:[-–—]+|0+|n\/?a|nil|null|none)$/i.test(cell)) return '';
  const digits = readDigits(cell).replace(/^(\d+)[.,]0{1,2}$/, '$1');
  return /^\d{1,3}(?:[.,\u00a0]\d{2,3}){2,}$/.test(digits) ? digits.replace(/\D/g, '') : digits;
}

/** The last ten digits, which are the same however a number is written. */
export function phoneKey(phone: string | null | undefined): string {
  return (phone ?? '').replace(/\D/g, '').slice(-10);
}

/** Plain "CSV" from Excel puts ? for each Hindi letter, and saves accents in a form that is not UTF-8. */
const LOST_LETTERS = /\ufffd|\?\?/;

/** `plan` throws a `SheetFault` for a bad row, which holds up no other. */
export function planRows<Key extends string>(
  rows: readonly ListRow<Key>[],
  plan: (cells: Record<Key, string>, row: number) => RowPlan,
): RowFate[] {
  return rows.map(({ row, cells, isRemark, text }): RowFate => {
    if (isRemark) return { row, fate: 'remark', title: text, writes: [] };
    try {
      if (Object.values<string>(cells).some((cell) => LOST_LETTERS.test(cell)))
        throw new SheetFault(msg('Some letters were lost when the file was saved. Save it as .xlsx or “CSV UTF-8”.'));
      const made = plan(cells, row);
      return { row, fate: made.writes.length > 0 ? 'saved' : 'known', ...made };
    } catch (error) {
      return { row, fate: 'bad', title: text, note: faultText(error), writes: [] };
    }
  });
}
