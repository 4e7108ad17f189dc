import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  chartText,
  oddCells,
  quoteRate,
  rateTermsInput,
  readChart as readSheet,
  readFile,
  readText,
  SheetFault,
  termsBody,
  toFixed,
} from '../src';
import { smallChart as chart } from './dairy';
import { workbook } from './workbook';

const read = (text, answers = {}) => readSheet(readText(text), { milkType: 'cow', ...answers });

/** The chart as a request holds it, or the problem, or the questions. */
function readChart(text, answers = {}): any {
  try {
    const { chart: found, problem, questions } = read(text, answers);
    return found ? { chart: termsBody({ chart: found }).chart } : problem ? { problem } : { questions };
  } catch (fault) {
    if (fault instanceof SheetFault) return { problem: fault.message };
    throw fault;
  }
}

const RATE_ROWS = '6.0,28.84,37.62\n6.5,31.10,';
const CSV = `Fat/SNF,8.0,8.8\n${RATE_ROWS}`;

test.each([
  ['commas', CSV],
  ['tabs', CSV.replace(/,/g, '\t')],
  ['semicolons and decimal commas', 'Fat;8,0;8,8\n6,0;28,84;37,62\n6,5;31,1;'],
  ['quoted decimal commas', ',"8,0","8,8"\n"6,0","28,84","37,62"\n"6,5","31,10",""'],
  ['a byte-order mark and Windows lines', `\ufeff${CSV.replace(/\n/g, '\r\n')}\r\n`],
  ['an empty corner', `,8.0,8.8\n${RATE_ROWS}`],
  ['a zero corner', `0,8.0,8.8\n${RATE_ROWS}`],
  ['no corner', `8.0,8.8\n${RATE_ROWS}`],
  ['no corner, saved by a spreadsheet', `8.0,8.8,\n${RATE_ROWS}`],
  ['a header of two rows', `,SNF %,\nSNF,8.0,8.8\nFat,,\n${RATE_ROWS}`],
  ['titles with numbers and separators', `Gokul Dairy, Pune; ward 4\nChart no,7\n2027\n1,4\nBase,3.5,8.5\n${CSV}`],
  ['a title above no corner', `Rates from,2027\n8.0,8.8\n${RATE_ROWS}`],
  ['notes', `${CSV}\n\n1. Rates are per litre\nBonus,2.00\nValid till 31 March, 2027\nTotal,59.94,37.62\n2027`],
  ['empty rows and columns', ',,,,,\n,Fat,,8.0,,8.8,\n\n,6.0,,28.84,,37.62,\n,,,,,\n,6.5,,31.10,,,'],
  ['signs', 'Fat %\t8.0%\tSNF 8.8 %\n6%\t₹28.84\tRs. 37.62\nFat 6.5\t₹\u00a031.10/-\t ₹ - '],
  ['Devanagari', 'फॅट,८.०,८.८\n६.०,२८.८४,रु ३७.६२\n६.५,३१.१०,–'],
  ['exponents', CSV.replace('28.84', '2.884E+01')],
  ['trailing zeros', ',8.00,8.800\n6.00,28.840,37.6200\n6.50,31.100,0.00'],
  ['fat across', ',6.0,6.5\n8.0,28.84,31.10\n8.8,37.62,'],
  ['a title for both milks', 'Cow and buffalo rates\nFat/SNF 8.0 8.8\n6.0  28.84 37.62\n6.5 31.10 -'],
  ['only spaces', 'Fat/SNF 8.0 8.8\n6.0  28.84 37.62\n6.5 31.10 -'],
  ['labels beside and above', ',,SNF,\n,,8.0,8.8\nFAT,6.0,28.84,37.62\n,6.5,31.10,'],
  ['computed cells', ',7.999999999999999,8.8\n6.0,28.8366,37.615\n6.500000000000001,31.1,'],
  ['a row for each pair', 'Sr,SNF %,Fat %,Rate (₹)\n1,8,6,28.84\n2,8.8,6,37.62\n3,8,6.5,31.10'],
  ['pairs and no headings', '6,8,28.84\n6,8.8,37.62\n6.5,8,31.10'],
  ['another milk among its pairs', 'Type,Fat,SNF,Rate\nCow,6,8,28.84\nBuffalo,6,8,50\nCow,6,8.8,37.62\nCow,6.5,8,31.1'],
  ['falling steps', ',8.8,8\n6.5,-,31.1\n6,37.62,28.84'],
])('reads a chart with %s', (_, text) => {
  expect(readChart(text)).toEqual({ chart });
});

test('reads a chart whose fat falls from above 20', () => {
  expect(readChart(',8.5\n21.0,99\n15.0,80\n9,60', { way: 'down' }).chart).toEqual({
    fat: ['9.0', '15.0', '21.0'],
    snf: ['8.5'],
    rates: [['60.00'], ['80.00'], ['99.00']],
  });
});

test.each([
  ['a word for a rate', CSV.replace('37.62', 'ask'), 'Row 2, column 3: “ask” is not a number.'],
  ['a fault below a title', `Title\n\n${CSV.replace('31.10', '#REF!')}`, 'Row 5, column 2: “#REF!”'],
  ['a mistyped first fat', CSV.replace('6.0', '6.o'), 'Row 2, column 1: “6.o”'],
  ['a mistyped last fat', CSV.replace('6.5', '6.5+'), 'Row 3, column 1: “6.5+”'],
  ['a word for a fat', `${CSV}\nseven,33,39`, 'Row 4, column 1: “seven”'],
  ['a missing fat', CSV.replace('6.5', ''), 'Row 3, column 1: This row has no reading.'],
  ['a mistyped first SNF', CSV.replace('8.0', '8.o'), 'Row 1, column 2: “8.o”'],
  ['a mistyped last SNF', CSV.replace('8.8', '8..8'), 'Row 1, column 3: “8..8”'],
  ['an error for an SNF', CSV.replace('8.0', '#REF!'), 'Row 1, column 2: “#REF!”'],
  ['a pair with no fat', 'Fat,SNF,Rate\n,8,33\n4,8.5,35', 'Row 2, column 1: This row has no reading.'],
  ['a missing SNF', CSV.replace('8.0', ''), 'Row 2, column 2: “28.84” has no reading above it.'],
  ['a repeated fat', CSV.replace('6.5', '6'), 'Row 3, column 1: 6 appears twice.'],
  ['a repeated SNF', CSV.replace('8.8', '8.00'), 'Row 1, column 3: 8 appears twice.'],
  ['a step out of order', `${CSV}\n6.2,30,38`, 'Row 4, column 1: 6.2 does not follow from 6.5.'],
  ['a lost decimal point', CSV.replace('6.5', '65'), 'Row 3, column 1: 65 does not follow'],
  ['too fine a fat', CSV.replace('6.5', '6.55'), /Row 3, column 1: .* at most 1 decimal/],
  ['a negative rate', CSV.replace('28.84', '-28.84'), /Row 2, column 2: .* between 0 and 999.99/],
  ['a rate in thousands', CSV.replace('28.84', '"1,500"'), /Row 2, column 2: .* between 0 and 999.99/],
  ['a short row', CSV.replace('28.84,', ''), 'Row 2, column 3: This row is shorter'],
  ['a long row', `${CSV},40.00`, 'Row 3, column 4: “40.00” has no reading'],
  ['unquoted decimal commas', CSV.replace(/\./g, ','), /Row 1, column 3: .* split at its comma/],
  ['one unquoted decimal comma', CSV.replace('31.10', '31,10'), /Row 3, column 3: .* split at its comma/],
  ['decimal commas that leave a square', 'Fat,8,5\n6,28,84\n7,31,10', /Row 1, column 3: .* split at its comma/],
  ['two rates for a reading', 'Fat,Rate\n4,40\n4.5,42\n4,41', 'Row 4, column 1: Row 2 gives another rate'],
  ['bands that overlap', 'From,To,Rate\n3.2,3.8,31\n3.6,4.1,34', 'Row 3, column 1: This band overlaps'],
  ['a mistyped fat in a list', 'Fat,Rate\n4,40\n4.S,42', 'Row 3, column 1: “4.S”'],
  ['a lost point in a list', 'Fat,Rate\n4,40\n45,42\n5,44', 'Row 3, column 1: 45 does not follow'],
  ['unquoted decimal commas in a list', 'Fat,Rate\n4,5,42\n5,5,46', 'split at its comma'],
  ['two columns of rates', 'Fat,Old rate,New rate\n4,40,42', 'Row 1, column 3: “New rate” is a second column'],
  ['rates for a kilogram of fat', 'Fat,Rate per kg fat,Note\n4,700,x\n5,710,x', 'No chart was found'],
  ['a second chart', `${CSV}\n\nBuffalo\n${CSV}`, 'Row 5, column 1: It is not clear which rates'],
  ['an open quotation mark', CSV.replace('6.5', '"6.5'), 'Row 3: a quotation mark'],
  ['no header', RATE_ROWS, 'No chart was found.'],
  ['no usable SNF', ',3.5,4.0\n3.0,30,31', 'These headings are not SNF'],
  ['no rates', ',8.0\n6.0,-', 'The chart has no rates.'],
])('names the fault in a chart with %s', (_, text, problem) => {
  expect(readChart(text)).toEqual({ problem: expect.any(String) });
  expect(readChart(text).problem).toMatch(problem);
});

const rateAt = (text, fatPct, more = {}, answers = {}) =>
  quoteRate({ chart: read(text, answers).chart }, { fatPct, ...more }).rate;

test.each([
  '5.0,46\n5.5,50\n6.0,54',
  'Cow rates, 2027\nफैट;दर\n5,0;46\n5,5;50\n6;54\nRates are per litre',
  'Fat,5.0,5.5,6.0\nRate,46,50,54',
  'Fat,Buffalo,Cow\n5,60,46\n5.5,65,50\n6,70,54',
  'Fat,Rate,,Fat,Rate\n5,46,,6,54\n5.5,50,,,',
  'Fat %,Rate per kg fat,Rate per litre\n5,920,46\n5.5,909,50\n6,900,54',
])('reads a chart of fat alone (%#)', (text) => {
  expect([49, 53, 60, 61].map((fat) => rateAt(text, fat))).toEqual([undefined, 4600, 5400, undefined]);
});

test.each([
  'From,To,Rate\n3.2,3.6,31\n3.6,4.1,34',
  '3.2,3.6,31\n3.6,4.1,34',
  'Fat,Rate\n3.6 to 4.1,34\n3.2-3.5,31',
  'minFat,maxFat,price\n3.2,3.59,31\n3.6,4.19,34',
  'Fat/SNF,8.0-8.4,8.5-9\n3.2-3.6,1,31\n3.6-4.1,2,34',
])('of two bands that meet the higher holds, and the last includes its end (%#)', (text) => {
  const rates = [31, 35, 36, 41, 42].map((fat) => rateAt(text, fat, { snfPct: 90 }));
  expect(rates).toEqual([undefined, 3100, 3400, 3400, undefined]);
});

test('between two bands there is no rate', () => {
  expect([34, 35, 38].map((fat) => rateAt('From,To,Rate\n3,3.4,31\n3.8,4,34', fat))).toEqual([3100, undefined, 3400]);
});

test('a list of pairs pays from the pair just below', () => {
  expect(rateAt('fat,snf,rate\n4.0,8.0,33\n4.0,8.5,35\n4.5,8.0,36\n4.5,8.5,38', 42, { snfPct: 85 })).toBe(3500);
});

describe('where both ways fit', () => {
  const rates = '\n8.0,58,62\n9.0,60,64';
  test.each([
    `SNF\\Fat,8.0,9.0${rates}`,
    `,FAT,\nSNF,8.0,9.0${rates}`,
    `FAT,8.0,9.0\nSNF,,${rates}`,
    `FAT → / SNF ↓,8.0,9.0${rates}`,
    `,Fat 8.0,Fat 9.0${rates}`,
    ',,8.0,9.0\nSNF,8.0,58,62\n,9.0,60,64',
  ])('the labels decide (%#)', (text) => {
    expect(rateAt(text, 90, { snfPct: 80 })).toBe(6200);
  });

  test.each([`,8.0,9.0${rates}`, `FAT,8.0,9.0${rates}`])('the user is asked (%#)', (text) => {
    expect(readChart(text)).toEqual({ questions: ['way'] });
    expect(['across', 'down'].map((way) => rateAt(text, 90, { snfPct: 80 }, { way }))).toEqual([6200, 6000]);
  });
});

test('lactometer readings are taken by their label, and otherwise offered', () => {
  const [rates, test] = ['26,27,28\n4.0,30,31,32\n4.5,33,34,35', { snfPct: 85, clr: 275 }];
  for (const text of [`Fat/CLR,${rates}`, 'LR\\Fat,4,4.5\n27,31,34\n28,32,35', 'Fat,CLR,Rate\n4,27,31\n4,28,32'])
    expect(rateAt(text, 40, test)).toBe(3100);
  expect(readChart(`Fat/SNF,${rates}`)).toEqual({ questions: ['asClr'] });
  expect(rateAt(`Fat/SNF,${rates}`, 40, test, { asClr: true })).toBe(3100);
});

test('a workbook’s formulas are rounded to the paisa, and counted', async () => {
  const sheet = (rate) => [
    ['Fat/SNF', 7.699999999999999],
    [4, { t: 'n', f: 'B1*5', v: rate }],
  ];
  const sheets = await readFile(workbook({ Cow: sheet(38.6666), Buffalo: sheet(48.664999999999996) }));
  expect(sheets.map((each) => readSheet(each, { milkType: 'cow' }))).toMatchObject([
    { chart: { snf: [77], rates: [[3867]] }, rounded: 2 },
    { chart: { snf: [77], rates: [[4867]] }, rounded: 2 },
  ]);
});

test.each([
  [',8,8.5,9\n4,45,460.0,47\n4.5,46,47,48\n5,47,4.80,49', [46_000, 480]],
  ['Fat,Rate\n4,450\n4.5,46\n5,47\n5.5,84\n6,49', [45_000, 8400]],
  [',8,8.5,9\n3,25,27,29\n4,33,35,37\n6,50,-,54', []],
])('finds the cells that are far from their neighbours (%#)', (text, odd) => {
  expect(oddCells(read(text).chart).map(({ rate }) => rate)).toEqual(odd);
});

test.each([CSV, 'Fat/CLR,26,28\n4,30,-', 'Fat,Rate\n4,30', 'From,To,Rate\n3,3.4,31\n3.8,4,34', 'Fat/SNF,7\n8,50'])(
  'a chart put back in the form reads as the same chart (%#)',
  (text) => {
    expect(read(chartText(read(text).chart)).chart).toEqual(read(text).chart);
    expect(read(text).chart).toBeDefined();
  },
);

describe('size', () => {
  const steps = (count: number, first: number) => Array.from({ length: count }, (_, step) => toFixed(first + step, 1));
  const sized = (rows: number, columns: number) =>
    [`,${steps(columns, 70)}`, ...steps(rows, 20).map((fat) => fat + ',"Rs. 142.50"'.repeat(columns))].join('\n');

  test('200 by 100 is read, and can be saved', () => {
    expect(rateTermsInput.parse(readChart(sized(200, 100))).chart?.rates[199][99]).toBe(14_250);
  });

  test.each([
    [sized(201, 2), 'Row 202, column 1'],
    [sized(2, 101), 'Row 1, column 102'],
  ])('more is refused (%#)', (text, where) => {
    expect(readChart(text).problem).toMatch(new RegExp(`${where}.*at most 200 fat rows and 100 columns`));
  });
});

describe('any chart', () => {
  const steps = (min: number, max: number) => fc.uniqueArray(fc.integer({ min, max }), { minLength: 2, maxLength: 5 });
  const anyChart = fc.tuple(steps(20, 59), steps(70, 100)).chain((axes) => {
    const [fat, snf] = axes.map((axis) => axis.sort((a, b) => a - b).map((step) => toFixed(step, 1)));
    const rate = fc.option(fc.integer({ min: 1, max: 99_999 }).map((paise) => toFixed(paise, 2)));
    return fc
      .tuple(...fat.map(() => fc.tuple(...snf.map(() => rate))))
      .filter((rates) => rates.flat().some(Boolean))
      .map((rates) => ({ fat, snf, rates }));
  });
  const anyStyle = fc.record({
    separator: fc.constantFrom(',', ';', '\t'),
    point: fc.constantFrom('.', ','),
    corner: fc.constantFrom([], [''], ['Fat \\ SNF']),
    title: fc.constantFrom('', 'Rate chart, Jan 2027; cow\n', '2027\n\n'),
    note: fc.constantFrom('', '\n', '\nRates in ₹, per litre'),
    sign: fc.constantFrom('', '₹', 'Rs '),
    empty: fc.constantFrom('', '-', '0'),
    falling: fc.boolean(),
  });

  function written({ fat, snf, rates }, style) {
    const rows = fat.map((step, row) => [step, ...rates[row].map((rate) => (rate ? style.sign + rate : style.empty))]);
    const cell = (text: string) => {
      const spelt = text.replace('.', style.point);
      return spelt.includes(style.separator) ? `"${spelt}"` : spelt;
    };
    const lines = [[...style.corner, ...snf], ...(style.falling ? rows.reverse() : rows)];
    return style.title + lines.map((line) => line.map(cell).join(style.separator)).join('\n') + style.note;
  }

  test('is the same however it is written', () => {
    fc.assert(
      fc.property(anyChart, anyStyle, (expected, style) => {
        expect(readChart(written(expected, style))).toEqual({ chart: expected });
      }),
      { numRuns: 1000 },
    );
  });

  test('with one spoilt figure is refused, never read short', () => {
    fc.assert(
      fc.property(anyChart, anyStyle, fc.nat(), (whole, style, pick) => {
        const spoilt = structuredClone(whole);
        const lists = [spoilt.fat, spoilt.snf, ...spoilt.rates];
        // A row with no rates and no readable fat holds nothing to lose.
        const places = lists.flatMap((list) =>
          list.flatMap((text, index) =>
            text && (list !== spoilt.fat || whole.rates[index].some(Boolean)) ? [{ list, index }] : [],
          ),
        );
        const { list, index } = places[pick % places.length];
        list[index] += 'x';
        expect(readChart(written(spoilt, style)).chart).toBeUndefined();
      }),
      { numRuns: 1000 },
    );
  });

  test('of any text either can be saved or has a message', () => {
    const pieces = fc.constantFrom('6', '8.5', '9', '40', '0', ',', ',', ';', '\t', '\n', '\n', '"', '-', 'Fat', ' ');
    fc.assert(
      fc.property(fc.string({ unit: pieces, maxLength: 25, size: 'max' }), (text) => {
        const { chart: found, problem, questions } = readChart(text);
        return found ? rateTermsInput.safeParse({ chart: found }).success : (problem ?? questions).length > 0;
      }),
      { numRuns: 3000 },
    );
  });
});

test.each([
  'Cow,,,Buffalo,\nFat,Rate,,Fat,Rate\n3.5,30,,5.5,44\n4,32,,6,48',
  'Cow rates, 2027\nFat,Rate\n3.5,30\n4,32\nभैंस\nFat,Rate\n5.5,44\n6,48',
  'Buffalo milk\nFat/SNF,8,8.5\n5.5,43,44\n6,47,48\n\nCow milk\nFat/SNF,8,8.5\n3.5,29,30\n4,31,32',
  'Cow chart,,,Buffalo chart,,\nFat/SNF,8,8.5,Fat/SNF,8.5,9\n3.5,29,30,5.5,44,45\n4,31,32,6,48,49',
  'Type,Fat,Rate\nCow,3.5,30\n,4,32\nBuffalo,5.5,44\n,6,48',
  'Cow fat,Cow rate,Buffalo fat,Buffalo rate\n3.5,30,5.5,44\n4,32,6,48',
])('of cow and buffalo rates on one sheet, each milk gets only its own (%#)', (text) => {
  const ratesFor = (milkType) => [40, 60].map((fat) => rateAt(text, fat, { snfPct: 85 }, { milkType }));
  expect(ratesFor('cow')).toEqual([3200, undefined]);
  expect(ratesFor('buffalo')).toEqual([undefined, 4800]);
  expect(read(text, { milkType: 'mixed' }).problem).toMatch('no rates for the milk type');
});

test.each([
  'Fat,Rate\n3.5,30\n4,32\nBuffalo\n5.5,44\n6,48',
  'SNF,Rate\n8,30\n8.5,32',
  'Fat up to,Rate\n3.5,30\n4,32',
  'Fat,Rate per kg fat\n4,700\n5,710',
  'Fat,Rate/Fat\n5,7.1\n5.5,7.2',
  ',Cow,,Buffalo,\nFat,8,8.5,9,9.5\n4,30,31,40,41\n5,33,34,44,45',
])('figures that are not rates for a litre from a fat upwards are refused (%#)', (text) => {
  expect(readChart(text)).toEqual({ problem: expect.any(String) });
});

test.each([
  ['Buffalo rate chart\nFat,Rate\n5.5,44\n6,48', ['title says “Buffalo”']],
  ['Fat,Rate\n5,6.80\n5.5,6.90', ['not look like rates for a litre']],
  ['4,700\n5,710', ['not look like rates for a litre']],
  ['Cow rate chart\nFat,Rate\n2,12\n4,32\nBuffalo rates are on the next page', []],
])('a chart that may be another is doubted (%#)', (text, doubts) => {
  expect(read(text)).toMatchObject({ chart: {}, doubts: doubts.map((words) => expect.stringContaining(words)) });
});

test('reads "From" and "To" in a second row of headings', () => {
  const text = 'Fat,,Rate\nFrom,To,\n3,3.4,31\n3.8,4,34';
  expect([34, 35, 40].map((fat) => rateAt(text, fat))).toEqual([3100, undefined, 3400]);
});

test.each(['0,1,2,3,4,5,6,7,8,9', '.0,.1,.2,.3,.4,.5,.6,.7,.8,.9'])('reads tenths of fat across the top: %s', (top) => {
  const text = `Fat,${top}\n3,30,31,32,33,34,35,36,37,38,39\n4,40,41,42,43,44,45,46,47,48,49`;
  expect([30, 37, 49].map((fat) => rateAt(text, fat))).toEqual([3000, 3700, 4900]);
});
