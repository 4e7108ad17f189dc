import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import hindi from '../../mobile/src/language/hi.json';
import {
  addTranslations,
  inLanguage,
  listRows,
  matchColumns,
  planSuppliers,
  readFile,
  readText,
  SUPPLIER_COLUMNS,
  supplierTable,
  tableCsv,
  tableXlsx,
} from '../src';
import { Dairy } from './dairy';

let dairy: Dairy;
beforeEach(() => {
  dairy = new Dairy();
});

/** Saves the list as the phone would, and gives each row's fate or fault. */
async function bring(list, into = dairy) {
  const sheet = typeof list === 'string' ? readText(list) : list;
  const rows = listRows(sheet, SUPPLIER_COLUMNS, matchColumns(sheet, SUPPLIER_COLUMNS));
  const fates = planSuppliers(rows, { suppliers: into.all('suppliers'), milkType: 'cow' });
  for (const { mutation, body } of fates.flatMap(({ writes }) => writes))
    await into.write(mutation, body, { stage: 'first' });
  return fates.map(({ fate, note }) => (fate === 'bad' ? note : fate));
}

const held = (of = dairy) =>
  of
    .all('suppliers')
    .sort((a, b) => a.number - b.number)
    .map(({ number, name, phone, village, milkType, paidWith }) =>
      [number, name, phone, village, milkType, paidWith && `with ${of.row('suppliers', paidWith).number}`]
        .filter(Boolean)
        .join(' '),
    );

test.each([
  'Code,Farmer Name,Mobile,Village,Milk\n007,Ram,9.123456789E+09,Wadgaon,C\n-,-,-,-,-\n42,सीता,,,Buff',
  "Gokul Dairy; members, 2027\n\nSr. No.,VILLAGE,father's name,NAME,Member No,Milk Type,Mobile No.\n1,Wadgaon,Shyam,Ram,7.0,Cow,9123456789.0\n,,,,,,\n2,,,सीता,0042,B,-\n,,,Total,2,,",
  'क्र.सं.;सदस्य संख्या;नाम;गाँव;फ़ोन;दूध का प्रकार\n१;७;Ram;Wadgaon;९१२३४५६७८९;गाय\n२;४२;सीता;;;भैंस\nकुल;२',
  'No.\tCode\tName / नाम\tVillage (गाँव)\tPhone\tType\n1\t7\tRam\tWadgaon\t9,12,34,56,789\t\nNo.\tCode\tName / नाम\tVillage (गाँव)\tPhone\tType\n2\t42\tसीता\t\t\tbuffalo milk\nPrinted on 6 Jan',
])('reads a list as people keep it (%#)', async (list) => {
  expect((await bring(list)).filter((fate) => fate !== 'remark')).toEqual(['saved', 'saved']);
  expect(held()).toEqual(['7 Ram 9123456789 Wadgaon cow', '42 सीता buffalo']);
});

test.each([
  'Code,Name,Village,Milk,,Code,Name,Village,Milk\n1,Ram,Mogri,C,,2,Sita,Mogri,B',
  'Code,Name,Village\nCOW\n1,Ram,Mogri\nList of buffalo members\n2,Sita,-do-',
  'भैंस के सदस्य\nName (father),Name,Regd No,Village,Species\nOm,Ram,1,Mogri,Cow\nOm,Sita,2,"""",',
  'Name,Village,Milk,Phone\nRoute: North\nRam,Mogri,C,0\nSita,Mogri,B,000\nTotal no. of farmers (2)\nकुल किसान संख्या 2',
])('nobody is dropped, invented or given the wrong milk (%#)', async (list) => {
  await bring(list);
  expect(held()).toEqual(['1 Ram Mogri cow', '2 Sita Mogri buffalo']);
});

test('a workbook’s sheet "Buffalo" adds that milk to a farmer of the sheet "Cow"', async () => {
  for (const name of ['Cow', 'Buffalo']) await bring({ ...readText('Code,Name\n1,Ram'), name });
  expect(held()).toEqual(['1 Ram cow', '2 Ram buffalo with 1']);
});

test.each(['0', '9999999999'])('namesakes are not paid as one for having %s as their phone', async (phone) => {
  await bring(`Code,Name,Phone,Milk\n1,Ram,${phone},C\n2,Ram,${phone},B`);
  expect(dairy.all('suppliers').map(({ paidWith }) => paidWith)).toEqual([null, null]);
});

test('a serial number is not the farmer’s, and those without one take the next free', async () => {
  await dairy.supplier({ number: 20 });
  await bring('S.No,Name\n1,Sita\n2,Gita');
  await bring('Code,Name\n,Mira\n23,Hira');
  expect(held().slice(1)).toEqual(['21 Sita cow', '22 Gita cow', '23 Hira cow', '24 Mira cow']);
});

test('one farmer’s cow and buffalo are linked, and namesakes are not', async () => {
  await bring(
    'Code,Name,Village,Milk,Phone\n1,Ram,Wadgaon,C\n1,ram,,B\n2,Sita,,Both\n3,Anil,,C\n4,Anil,,B\n5,Om,,C,91\n6,Om,,B,91',
  );
  expect(held()).toEqual([
    '1 Ram Wadgaon cow',
    '2 Sita cow',
    '3 Anil cow',
    '4 Anil buffalo',
    '5 Om 91 cow',
    '6 Om 91 buffalo with 5',
    '7 ram Wadgaon buffalo with 1',
    '8 Sita buffalo with 2',
  ]);
});

test('a bad row is named with its cause, and holds up no other', async () => {
  await dairy.supplier({ number: 9 });
  const rows = [
    '1,Ram,C',
    '1,Sita,B',
    '1,Ram,C',
    '9,Gita,C',
    'A-2,Om,C',
    '3,,C',
    '4,Om,Goat',
    '5,Om,C,9.12346E+09',
    '6,????,C',
    '4,Mira,M',
  ];
  expect(await bring(`Code,Name,Milk,Phone\n${rows.join('\n')}`)).toEqual([
    'saved',
    'Row 2 has number 1 already, for Ram.',
    expect.stringContaining('Row 2 has this farmer already.'),
    'Number 9 belongs to Ram Patil.',
    '“A-2” is not a number from 1 to 99,999.',
    'Name is needed.',
    '“Goat” is not cow, buffalo or mixed.',
    expect.stringContaining('has rounded “9.12346E+09”'),
    expect.stringContaining('letters were lost'),
    'saved',
  ]);
});

test.each(['en', 'hi'])('the list exported in %s imports again, here and in a new business', async (language) => {
  addTranslations('hi', hindi);
  const first = await dairy.supplier({ number: 8, name: '=1+1', phone: '+91 91234-56789', village: 'A; B' });
  await dairy.supplier({ number: 3, name: 'लक्ष्मी', phone: '0912', milkType: 'buffalo', paidWith: first.id });
  const table = inLanguage(language, () => supplierTable(dairy.all('suppliers')));
  for (const bytes of [Buffer.from(tableCsv(table)), await tableXlsx(table, 'Suppliers')]) {
    const [[sheet], other] = [await readFile(bytes), new Dairy()];
    expect(await bring(sheet)).toEqual(['known', 'known']);
    await bring(sheet, other);
    expect(held(other)).toEqual(held());
  }
});

test('whatever the list, each farmer keeps its number and a second import adds nobody', async () => {
  const pick = (...cells) => fc.constantFrom(...cells);
  const row = fc.tuple(
    pick('', '1', '2', '03', '99999'),
    pick('Ram', 'Sita'),
    pick('', 'X', 'Y'),
    pick('', 'C', 'B', 'both'),
    pick('', '91', '92'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 6 }), async (rows) => {
      const [list, fresh] = [['Code,Name,Village,Milk,Phone', ...rows].join('\n'), new Dairy()];
      const fates = await bring(list, fresh);
      const before = held(fresh);
      for (const [index, [number, name]] of rows.entries())
        if (number && fates[index] === 'saved')
          expect(before).toContainEqual(expect.stringMatching(`^${+number} ${name}`));
      await bring(list, fresh);
      expect(held(fresh)).toEqual(before);
    }),
    { numRuns: 400 },
  );
});
