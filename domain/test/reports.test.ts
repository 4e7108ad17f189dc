import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import {
  addTallies,
  amountFor,
  buildReport,
  reportCsv,
  reportFileName,
  reportHtml,
  addDays,
  showMoney,
  statementFileName,
  statementHtml,
  sumOf,
  tallyEntries,
  toFixed,
} from '../src';
import { storedEntry, storedSupplier, TODAY } from './dairy';

const suppliers = [
  storedSupplier(1, 'लक्ष्मी त्रिपाठी', { village: 'शिरूर' }),
  storedSupplier(2, '<b>Ram & Sons</b>', { archived: true }),
  storedSupplier(10, '=1+1'),
];
const heading = {
  business: { name: 'Gokul Dairy', city: 'Pune' },
  range: { from: '2027-01-01', to: TODAY },
  notes: [],
};
const reportOf = (entries, known = suppliers) => buildReport(tallyEntries(entries), known);
const entries = ['s10', 's2', 's1'].map((supplierId) =>
  storedEntry({ supplierId, litres: 1025, rate: 4210, amount: 43_153 }),
);
const csvRows = (csv: string) => Papa.parse<string[]>(csv.trimEnd(), { delimiter: ',' }).data;
const htmlRows = (html: string) =>
  [...html.matchAll(/<tr[^>]*>(.*?)<\/tr>/g)].map(([, row]) =>
    [...row.matchAll(/<t[hd][^>]*>(.*?)<\//g)].map(([, cell]) => cell).join('|'),
  );

test('the report, its parts, its page and its CSV all add up to the stored amounts', () => {
  const anyEntry = fc
    .record({
      supplierId: fc.constantFrom('s1', 's2', 's10', 'not pulled yet'),
      date: fc.nat(9).map((ago) => addDays(TODAY, -ago)),
      litres: fc.integer({ min: 10, max: 200_000 }),
      fatPct: fc.integer({ min: 20, max: 100 }),
      rate: fc.integer({ min: 1, max: 99_999 }),
    })
    .map((values) => storedEntry({ ...values, amount: amountFor(values.litres, values.rate) }));
  fc.assert(
    fc.property(fc.array(anyEntry, { minLength: 1, maxLength: 60, size: 'max' }), fc.nat(60), (all, cut) => {
      const sum = (of) => all.reduce((total, entry) => total + BigInt(of(entry)), 0n);
      const [litres, amount] = [sum((entry) => entry.litres), Number(sum((entry) => entry.amount))];
      const fatPct = Number((2n * sum((entry) => entry.litres * entry.fatPct) + litres) / (2n * litres));
      const report = reportOf(all);
      expect(report.totals).toMatchObject({ entries: all.length, litres: Number(litres), amount, fatPct });
      expect([sumOf(report.suppliers, 'amount'), sumOf(report.days, 'amount')]).toEqual([amount, amount]);
      const parts = [all.slice(0, cut), all.slice(cut)].map(tallyEntries);
      expect(buildReport(parts.reduce(addTallies), suppliers)).toEqual(report);
      expect(csvRows(reportCsv(report, heading)).at(-1)?.at(-1)).toBe(toFixed(amount, 2));
      expect(htmlRows(reportHtml(report, heading)).at(-1)?.split('|').at(-1)).toBe(showMoney(amount));
    }),
  );
});

describe('the printed pages', () => {
  test('the report lists suppliers by number, archived ones too, with the total once at the end', () => {
    expect(htmlRows(reportHtml(reportOf(entries), heading))).toEqual([
      'No.|Supplier|Village|Entries|Litres|Fat %|SNF %|Avg rate|Amount',
      '1|लक्ष्मी त्रिपाठी|शिरूर|1|10.25|4.5|8.5|₹42.10|₹431.53',
      '2|&lt;b&gt;Ram &amp; Sons&lt;/b&gt;||1|10.25|4.5|8.5|₹42.10|₹431.53',
      '10|=1+1||1|10.25|4.5|8.5|₹42.10|₹431.53',
      '|Total||3|30.75|4.5|8.5|₹42.10|₹1,294.59',
    ]);
  });

  test('a statement lists each entry in order', () => {
    const own = [storedEntry({ shift: 'evening' }), storedEntry(), storedEntry({ date: '2027-01-02' })];
    expect(htmlRows(statementHtml(suppliers[0], own, heading)).slice(1)).toEqual([
      '2 Jan 2027|Morning|Cow|10.00|4.5|8.5|₹42.00|₹420.00',
      '11 Jan 2027|Morning|Cow|10.00|4.5|8.5|₹42.00|₹420.00',
      '11 Jan 2027|Evening|Cow|10.00|4.5|8.5|₹42.00|₹420.00',
      'Total|||30.00|4.5|8.5|₹42.00|₹1,260.00',
    ]);
  });

  test('cow and buffalo are apart, and only readings that were taken are shown', () => {
    const buffalo = storedEntry({ supplierId: 's10', milkType: 'buffalo', fatPct: 70, snfPct: null });
    const report = reportOf([storedEntry({ clr: 280, snfPct: 83 }), buffalo]);
    expect(htmlRows(reportHtml(report, heading)).slice(3)).toEqual([
      '|Total||2|20.00|—|—|—|₹42.00|₹840.00',
      'Milk|Entries|Litres|Fat %|CLR|SNF %|Avg rate|Amount',
      'Cow|1|10.00|4.5|28.0|8.3|₹42.00|₹420.00',
      'Buffalo|1|10.00|7.0|—|—|₹42.00|₹420.00',
      'Total|2|20.00|—|—|—|₹42.00|₹840.00',
    ]);
    expect(reportCsv(report, heading)).toContain(
      ',Cow,,1,10.00,4.5,28.0,8.3,42.00,420.00\r\n,Buffalo,,1,10.00,7.0,,,42',
    );
  });

  test('no text of the user’s becomes markup', () => {
    const text = '</title><script>';
    const supplier = storedSupplier(1, text, { village: text });
    const marked = { ...heading, business: { name: text, city: text }, notes: [text] };
    for (const html of [reportHtml(reportOf(entries, [supplier]), marked), statementHtml(supplier, [], marked)]) {
      expect(html).not.toContain('<script');
      expect(html.split('&lt;/title&gt;&lt;script&gt;')).toHaveLength(6);
    }
  });

  test('an empty range says so', () => {
    expect(reportHtml(reportOf([]), heading)).toContain('There are no entries in this range.');
  });
});

test('every document has the business, the range and the notes above its figures', () => {
  const noted = { ...heading, notes: ['This range is incomplete.', '2 entries are waiting to sync.'] };
  const report = reportOf(entries);
  for (const text of [reportHtml(report, noted), statementHtml(suppliers[0], entries, noted), reportCsv(report, noted)])
    expect(text).toMatch(/Gokul Dairy.*1 Jan 2027 – 11 Jan 2027.*incomplete.*waiting to sync.*Litres/s);
});

describe('the CSV', () => {
  test('has a byte-order mark, plain decimals and rows of one width', () => {
    const csv = reportCsv(reportOf([storedEntry({ litres: 200_000, amount: 8_400_000 })]), heading);
    expect(csv[0]).toBe('\ufeff');
    expect(csv).toContain('\r\n1,लक्ष्मी त्रिपाठी,शिरूर,1,2000.00,4.5,8.5,42.00,84000.00\r\n');
    expect(new Set(csvRows(csv).map((row) => row.length))).toEqual(new Set([9]));
  });

  test.each(['=1+1', '+91', '-2+3', '@SUM(A1)', '=1+1\nRam'])('keeps %j as text', (name) => {
    const named = { ...heading, business: { name, city: '' } };
    const rows = csvRows(reportCsv(reportOf([storedEntry()], [storedSupplier(1, name, { village: name })]), named));
    expect([rows[0][0], ...rows[4].slice(1, 3)]).toEqual(Array(3).fill(`'${name}`));
  });

  test.each(['Ram, "Dada"', 'Ram;=1+1'])('keeps %j in one cell', (name) => {
    const csv = reportCsv(reportOf([storedEntry()], [storedSupplier(1, name)]), heading);
    expect(csv).toContain(`1,"${name.replace(/"/g, '""')}",`);
  });
});

describe('file names', () => {
  test('say what the document is, and match its title', () => {
    expect(reportFileName(heading, 'csv')).toBe('Collection-report-Gokul-Dairy-2027-01-01-to-2027-01-11.csv');
    const oneDay = { ...heading, range: { from: TODAY, to: TODAY } };
    expect(statementFileName(suppliers[0], oneDay)).toBe('Statement-1-लक्ष्मी-त्रिपाठी-2027-01-11.pdf');
    expect(statementHtml(suppliers[0], [], oneDay)).toContain('<title>Statement-1-लक्ष्मी-त्रिपाठी-2027-01-11</title>');
  });

  test('are safe and short enough for any name', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 200, size: 'max' })), (name) => {
        const file = reportFileName({ ...heading, business: { name, city: '' } }, 'pdf');
        expect(file).toMatch(/^[^/\\:*?"<>|#%.\0- ]+\.pdf$/);
        expect(Buffer.byteLength(file)).toBeLessThanOrEqual(255);
      }),
    );
  });
});
