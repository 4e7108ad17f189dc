import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHART_CHARACTERS, rateTermsInput, readChart, toFixed } from '../src';
import { smallChart as chart } from './dairy';

const BODY = '6.0,28.84,37.62\n6.5,31.10,';
const CSV = `Fat/SNF,8.0,8.8\n${BODY}`;

test.each([
  ['commas', CSV],
  ['tabs', CSV.replace(/,/g, '\t')],
  ['semicolons and decimal commas', 'Fat;8,0;8,8\n6,0;28,84;37,62\n6,5;31,1;'],
  ['quoted decimal commas', ',"8,0","8,8"\n"6,0","28,84","37,62"\n"6,5","31,10",""'],
  ['a byte-order mark and Windows lines', `\ufeff${CSV.replace(/\n/g, '\r\n')}\r\n`],
  ['an empty corner', `,8.0,8.8\n${BODY}`],
  ['a zero corner', `0,8.0,8.8\n${BODY}`],
  ['no corner', `8.0,8.8\n${BODY}`],
  ['no corner, saved by a spreadsheet', `8.0,8.8,\n${BODY}`],
  ['a header of two rows', `,SNF %,\nSNF,8.0,8.8\nFat,,\n${BODY}`],
  ['titles with numbers and separators', `Gokul Dairy, Pune; ward 4\nChart no,7\n2027\n1,4\nBase,3.5,8.5\n${CSV}`],
  ['a title above no corner', `Rates from,2027\n8.0,8.8\n${BODY}`],
  ['notes', `${CSV}\n\n1. Rates are per litre\nBonus,2.00\nValid till 31 March, 2027\nTotal,59.94,37.62\n2027`],
  ['empty rows and columns', ',,,,,\n,Fat,,8.0,,8.8,\n\n,6.0,,28.84,,37.62,\n,,,,,\n,6.5,,31.10,,,'],
  ['signs', 'Fat %\t8.0%\tSNF 8.8 %\n6%\t₹28.84\tRs. 37.62\nFat 6.5\t₹\u00a031.10/-\t ₹ - '],
  ['Devanagari', 'फॅट,८.०,८.८\n६.०,२८.८४,रु ३७.६२\n६.५,३१.१०,–'],
  ['trailing zeros', ',8.00,8.800\n6.00,28.840,37.6200\n6.50,31.100,0.00'],
  ['falling steps', ',8.8,8\n6.5,-,31.1\n6,37.62,28.84'],
])('reads a chart with %s', (_, text) => {
  expect(readChart(text)).toEqual({ chart });
});

test('reads a chart whose fat falls from above 20', () => {
  expect(readChart(',8.5\n21.0,99\n15.0,80').chart).toEqual({
    fat: ['15.0', '21.0'],
    snf: ['8.5'],
    rates: [['80.00'], ['99.00']],
  });
});

test.each([
  ['a word for a rate', CSV.replace('37.62', 'ask'), 'Row 2, column 3: “ask” is not a number.'],
  ['a fault below a title', `Title\n\n${CSV.replace('31.10', '#REF!')}`, 'Row 5, column 2: “#REF!”'],
  ['a mistyped first fat', CSV.replace('6.0', '6.o'), 'Row 2, column 1: “6.o”'],
  ['a mistyped last fat', CSV.replace('6.5', '6.5+'), 'Row 3, column 1: “6.5+”'],
  ['a word for a fat', `${CSV}\nseven,33,39`, 'Row 4, column 1: “seven”'],
  ['a missing fat', CSV.replace('6.5', ''), 'Row 3, column 1: this row has no fat.'],
  ['a mistyped first SNF', CSV.replace('8.0', '8.o'), 'Row 1, column 2: “8.o”'],
  ['a mistyped last SNF', CSV.replace('8.8', '8..8'), 'Row 1, column 3: “8..8”'],
  ['a missing SNF', CSV.replace('8.0', ''), 'Row 2, column 2: “28.84” has no SNF above it in row 1.'],
  ['a repeated fat', CSV.replace('6.5', '6'), 'Row 3, column 1: Fat 6 appears twice.'],
  ['a repeated SNF', CSV.replace('8.8', '8.00'), 'Row 1, column 3: SNF 8 appears twice.'],
  ['a step out of order', `${CSV}\n6.2,30,38`, 'Row 4, column 1: Fat 6.2 does not follow from 6.5.'],
  ['a lost decimal point', CSV.replace('6.5', '65'), 'Row 3, column 1: Fat 65 does not follow'],
  ['too fine a rate', CSV.replace('28.84', '28.845'), /Row 2, column 2: .* at most 2 decimals/],
  ['too fine a fat', CSV.replace('6.5', '6.55'), /Row 3, column 1: .* at most 1 decimal/],
  ['a negative rate', CSV.replace('28.84', '-28.84'), /Row 2, column 2: .* between 0 and 999.99/],
  ['a rate in thousands', CSV.replace('28.84', '"1,500"'), /Row 2, column 2: .* between 0 and 999.99/],
  ['a short row', CSV.replace('28.84,', ''), 'Row 2, column 3: this row is shorter'],
  ['a long row', `${CSV},40.00`, 'Row 3, column 4: “40.00” has no SNF'],
  ['unquoted decimal commas', CSV.replace(/\./g, ','), /Row 1, column 3: .* split at its comma/],
  ['one unquoted decimal comma', CSV.replace('31.10', '31,10'), /Row 3, column 3: .* split at its comma/],
  ['decimal commas that leave a square', 'Fat,8,5\n6,28,84\n7,31,10', /Row 1, column 3: .* split at its comma/],
  ['fat across', ',6.0,6.5\n8.0,28.84,31.10\n8.8,37.62,', 'Row 1, column 2: fat seems to run across'],
  ['fat across, by its label', 'SNF\\Fat,7,8\n8.5,50,55\n9,52,57', 'fat seems to run across'],
  ['a second chart', `${CSV}\n\nBuffalo\n${CSV}`, 'Row 6, column 1'],
  ['an open quotation mark', CSV.replace('6.5', '"6.5'), 'Row 3: a quotation mark'],
  ['no header', BODY, 'No chart was found.'],
  ['no usable SNF', ',3.5,4.0\n3.0,30,31', 'Row 1, column 2: no SNF in this row reaches 7%'],
  ['no rates', ',8.0\n6.0,-', 'The chart has no rates.'],
  ['spaces for separators', CSV.replace(/,/g, ' '), 'tabs, commas or semicolons'],
  ['nothing', ' \n', 'Paste a chart'],
])('names the fault in a chart with %s', (_, text, problem) => {
  expect(readChart(text)).toEqual({ problem: expect.any(String) });
  expect(readChart(text).problem).toMatch(problem);
});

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
    ['1,'.repeat(CHART_CHARACTERS), 'too long'],
  ])('more is refused (%#)', (text, where) => {
    expect(readChart(text).problem).toMatch(new RegExp(`${where}.*at most 200 fat rows and 100 columns`));
  });
});

describe('any chart', () => {
  const steps = (min: number, max: number) => fc.uniqueArray(fc.integer({ min, max }), { minLength: 1, maxLength: 5 });
  const anyChart = fc.tuple(steps(20, 59), steps(70, 110)).chain((axes) => {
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
        const { chart: read, problem } = readChart(text);
        return read ? rateTermsInput.safeParse({ chart: read }).success : problem.length > 0;
      }),
      { numRuns: 3000 },
    );
  });
});
