import { MILK_TYPE_NAMES } from '../counter';
import { LIMITS } from '../fields';
import { msg, phrase, t } from '../language/translate';
import { readTyped } from '../numbers';
import { folded } from '../search';
import type { MilkType, Supplier } from '../tables';
import { headings, nameColumn, NUMBER_WORD, PHONE_COLUMN, type ListColumns } from './columns';
import { excerpt, SheetFault } from './sheet';
import type { TableRows } from './write';

const FARMER =
  'farmer|member|supplier|producer|pourer|party|किसान|कृषक|सदस्य|सभासद|(?:दूध|दुग्ध)?उत्पादक|पशुपालक|सप्लायर|आपूर्तिकर्ता';

export type SupplierKey = 'number' | 'name' | 'phone' | 'village' | 'milkType' | 'paidWith';

export const SUPPLIER_COLUMNS: ListColumns<SupplierKey> = {
  // "Sr. No." and "क्रम संख्या" only count the rows, and match none of these.
  number: {
    label: msg('Number'),
    headings: headings(
      `(?:${FARMER}|membership|mem|can|regd?|registration)s?(?:code|id|कोड|${NUMBER_WORD})${NUMBER_WORD}?`,
      `(?:code|कोड)${NUMBER_WORD}?`,
      'number|नंबर|नम्बर|id',
      'no|num|नं|संख्या',
    ),
  },
  name: nameColumn(FARMER),
  phone: PHONE_COLUMN,
  village: {
    label: msg('Village'),
    headings: headings(
      '(?:village|vill|gaon|gram|गांव|गाव|ग्राम)(?:name|कानाम)?|nameofvillage',
      'town|place|address|पता',
    ),
  },
  milkType: {
    label: msg('Milk type'),
    headings: headings(
      '(?:milk|animal|cattle)(?:type|kind|category)|species|typeofmilk|cowbuff(?:alo)?|cb|cbm|(?:दूध|पशु)(?:का)?प्रकार|गायभैंस',
      'animal|cattle|type|पशु|प्रकार',
      'milk|दूध',
    ),
    isTitle: isMilkTitle,
  },
  paidWith: { label: msg('Paid with'), headings: headings('paidwith|साथपेमेंट') },
};

export function numberCell(cell: string): number | undefined {
  if (!cell) return undefined;
  const digits = /^(\d+)(?:\.0+)?$/.exec(readTyped(cell.replace(/^#/, '')))?.[1];
  const number = Number(digits);
  if (number >= 1 && number <= LIMITS.supplierNumber) return number;
  throw new SheetFault(phrase('“{{cell}}” is not a number from 1 to 99,999.', { cell: excerpt(cell) }));
}

const MILK_WORDS: [RegExp, MilkType[]][] = [
  [/^(?:c|cm|cows?|gai|gaay|गाय|गाई|गौ)$/, ['cow']],
  [/^(?:b|bm|buf|buff|buff?all?o(?:e?s)?|bhains|भैंस|भैस|म्हैस)$/, ['buffalo']],
  [/^(?:m|mix|mixed|मिक्स|मिश्र|मिश्रित)$/, ['mixed']],
  [/^(?:both|दोनों|दोनो)$/, ['cow', 'buffalo']],
];

const wordsIn = (text: string): string[] => folded(text).split(/[^a-z\u0900-\u0963]+/);

/** The kinds of milk that a cell or a sheet's name speaks of. Other words are passed over. */
export function milkTypesIn(text: string): MilkType[] {
  return [...new Set(wordsIn(text).flatMap((word) => MILK_WORDS.find(([pattern]) => pattern.test(word))?.[1] ?? []))];
}

const LIST_WORD = new RegExp(`^(?:(?:${FARMER})(?:s|ों)?|list|of|milk|सूची|दूध|का|के|की|)$`);

/** "Buffalo" or "List of cow milk members", but not the name of the Holy Cow Dairy. */
function isMilkTitle(text: string): boolean {
  const [word = '', ...others] = wordsIn(text).filter((each) => !LIST_WORD.test(each));
  return others.length === 0 && word.length > 2 && milkTypesIn(word).length === 1;
}

export function milkCell(cell: string): MilkType[] {
  const types = milkTypesIn(cell);
  if (types.length === 0 && !/^[-–—]*$/.test(cell))
    throw new SheetFault(phrase('“{{cell}}” is not cow, buffalo or mixed.', { cell: excerpt(cell) }));
  return types;
}

/** The list in a form that imports again. Archived suppliers are left out. */
export function supplierTable(suppliers: readonly Supplier[]): TableRows {
  const listed = suppliers.filter(({ archived }) => !archived).sort((a, b) => a.number - b.number);
  const numbers = new Map(listed.map(({ id, number }) => [id, number]));
  return [
    Object.values(SUPPLIER_COLUMNS).map(({ label }) => t(label)),
    ...listed.map(({ number, name, phone, village, milkType, paidWith }) => [
      number,
      name,
      phone,
      village,
      t(MILK_TYPE_NAMES[milkType]),
      numbers.get(paidWith ?? '') ?? null,
    ]),
  ];
}
