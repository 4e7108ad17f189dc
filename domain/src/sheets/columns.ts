import mapValues from 'lodash/mapValues';
import { msg, t } from '../language/translate';
import { folded } from '../search';
import type { Sheet } from './sheet';

export interface ListColumn {
  /** A `msg` text. */
  label: string;
  /** Likeliest first. Each is tried on a heading in lower case, with no spaces, signs or nukta, and ं for ँ. */
  headings: RegExp[];
  needed?: boolean;
  /** Whether a line such as "Buffalo members", or a sheet's name, gives this column for the rows under it. */
  isTitle?(text: string): boolean;
}

export type ListColumns<Key extends string> = Record<Key, ListColumn>;

/** Which of a sheet's columns holds what. Both count from 0, and with no headings `headerRow` is -1. */
export interface ColumnMatch<Key extends string> {
  headerRow: number;
  places: Partial<Record<Key, number>>;
}

/** Each pattern must be the whole heading, so that "Father's name" is not "Name". */
export function headings(...patterns: string[]): RegExp[] {
  return patterns.map((pattern) => new RegExp(`^(?:${pattern})$`));
}

/** The ways of writing "number" after a noun. */
export const NUMBER_WORD = '(?:no|num|number|#|नं|नंबर|नम्बर|संख्या|सं|क्र|क्रमांक)';

/** `who` is a pattern for what the people of a list are called. */
export function nameColumn(who: string): ListColumn {
  const full = `(?:${who})(?:s|का|चे|ाचे)?(?:full)?(?:name|नाम|नाव)|nameof(?:the)?(?:${who})s?`;
  return { label: msg('Name'), needed: true, headings: headings(full, '(?:full|पूरा)?(?:names?|naam|नाम|नाव)', who) };
}

export const PHONE_COLUMN: ListColumn = {
  label: msg('Phone'),
  headings: headings(
    `(?:mobile(?:phone)?|mob|cell(?:phone)?|मोबाइल|मोबाईल|मो)${NUMBER_WORD}?`,
    `(?:phone|ph|telephone|tel|contact|whatsapp|फोन|दूरभाष|संपर्क)${NUMBER_WORD}?`,
  ),
};

/** The whole heading, and its parts: `Name / नाम`, `Mobile (10 digits)`. */
function spellings(heading: string): string[] {
  const text = folded(heading.slice(0, 80));
  const parts = [text, text.replace(/[^ -~]/g, ''), text.replace(/[ -~]/g, ''), text.replace(/\(.*/s, '')];
  return [...new Set(parts.map((part) => part.replace(/[^a-z0-9#\u0900-\u0963]/g, '')))];
}

function placesIn<Key extends string>(row: string[], patterns: Record<Key, RegExp[]>): ColumnMatch<Key>['places'] {
  const spelt = row.map(spellings);
  const places: ColumnMatch<Key>['places'] = {};
  for (const key in patterns) {
    for (const pattern of patterns[key]) {
      // "Name" goes before "Name (father's)".
      const whole = spelt.findIndex(([way = '']) => pattern.test(way));
      const place = whole >= 0 ? whole : spelt.findIndex((ways) => ways.some((way) => pattern.test(way)));
      if (place < 0) continue;
      places[key] = place;
      spelt[place] = [];
      break;
    }
  }
  return places;
}

/** Titles and notes stand above the headings. */
const HEADER_WITHIN = 30;

/** The headings are the row that names most columns. */
export function matchColumns<Key extends string>({ rows }: Sheet, columns: ListColumns<Key>): ColumnMatch<Key> {
  // The app's own exports have their headings in the language in use.
  const patterns = mapValues(columns, (column) => [...column.headings, ...headings(spellings(t(column.label))[0]!)]);
  let best: ColumnMatch<Key> = { headerRow: -1, places: {} };
  for (const [headerRow, row] of rows.slice(0, HEADER_WITHIN).entries()) {
    const places = placesIn<Key>(row, patterns);
    const found = Object.keys(places) as Key[];
    const isHeader = found.length > 1 || found.some((key) => columns[key].needed);
    if (isHeader && found.length > Object.keys(best.places).length) best = { headerRow, places };
  }
  return best;
}
