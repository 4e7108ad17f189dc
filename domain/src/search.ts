import memoize from 'lodash/memoize';
import { readDigits } from './numbers';

/** What a record is found by. */
export interface SearchTexts {
  number?: number | string;
  name: string;
  /** A village, an address, a phone number. */
  more?: string | null;
}

// Keyboards differ on the nukta, on joiners, and on chandrabindu for anusvara.
const foldScript = memoize((text: string): string =>
  readDigits(text.normalize('NFD'))
    .replace(/[\u0300-\u036f]|\u093c|\u200c|\u200d/g, '')
    .replace(/\u0901/g, '\u0902'),
);

/** Text in a form that is equal for the ways of typing one word. */
export function folded(text: string): string {
  const lower = text.toLowerCase();
  return /^[ -~]*$/.test(lower) ? lower : foldScript(lower);
}

/** `#007` is number 7. */
const asNumber = (word: string): string => word.replace(/^#?0*(?=\d+$)/, '');

function matchRank(texts: SearchTexts, words: string[], phrase: string): number | undefined {
  const [number, name] = [String(texts.number ?? ''), folded(texts.name)];
  const all = `${name} ${folded(texts.more ?? '')}`;
  if (number === phrase) return 0;
  if (!words.every((word) => all.includes(word) || number.startsWith(word))) return undefined;
  if (number.startsWith(phrase) || name.startsWith(phrase)) return 1;
  if (name.includes(` ${phrase}`)) return 2;
  return name.includes(phrase) ? 3 : 4;
}

/**
 * The exact number, then numbers and names that start with the query, then other names, then the rest. Equal matches
 * keep their order, and an empty query gives all.
 */
export function search<Item>(items: readonly Item[], query: string, textsOf: (item: Item) => SearchTexts): Item[] {
  const words = folded(query)
    .split(/[\s·]+/)
    .map(asNumber)
    .filter(Boolean);
  if (words.length === 0) return [...items];
  const phrase = words.join(' ');
  const byRank: Item[][] = [[], [], [], [], []];
  for (const item of items) {
    const rank = matchRank(textsOf(item), words, phrase);
    if (rank !== undefined) byRank[rank]!.push(item);
  }
  return byRank.flat();
}
