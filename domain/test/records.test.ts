import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  amountFor,
  fromApi,
  hiddenColumns,
  mayRead,
  packRows,
  rowSchemas,
  TABLE_NAMES,
  tables,
  toApi,
  unpackRows,
  writeRoutes,
} from '../src';
import { instant } from '../src/columns';
import { Dairy, storedEntry } from './dairy';

/** Any value in memory, from a column's own codec. */
function anyValue(schema: any): fc.Arbitrary<unknown> {
  if (schema === instant.api) return fc.nat(4e9).map((seconds) => seconds * 1000 + 7);
  const { def } = schema;
  const byType = {
    string: () => fc.oneof(fc.constantFrom('a', 'all', ''), fc.string({ unit: 'grapheme', maxLength: 4 })),
    number: () => fc.nat(),
    pipe: () => fc.integer(),
    boolean: () => fc.boolean(),
    enum: () => fc.constantFrom(...schema.options),
    nullable: () => fc.option(anyValue(def.innerType)),
    optional: () => anyValue(def.innerType),
    default: () => anyValue(def.innerType),
    array: () => fc.array(anyValue(def.element), { maxLength: 3 }),
    object: () => anyObject(def.shape),
  };
  return byType[def.type]();
}

function anyObject(shape: object): fc.Arbitrary<any> {
  const fields = Object.entries(shape).map(([name, field]) => [name, anyValue(field.api ?? field)]);
  return fc.record(Object.fromEntries(fields));
}

const asSent = (value: unknown) => JSON.parse(JSON.stringify(value));

describe.each(TABLE_NAMES)('%s', (table) => {
  const anyRow = anyObject(tables[table]);

  test('survive packing', () => {
    fc.assert(
      fc.property(fc.array(anyRow), (rows) => {
        expect(unpackRows(table, asSent(packRows(table, rows)))).toEqual(rows);
      }),
      { numRuns: 30, examples: [[[]]] },
    );
  });

  test('survive the API', () => {
    fc.assert(
      fc.property(anyRow, (values) => {
        const row = { ...values, deleted: false };
        expect(fromApi(table, asSent(toApi(table, row)))).toEqual(row);
        expect(toApi(table, row)).toEqual(rowSchemas[table].encode(row));
      }),
      { numRuns: 30 },
    );
  });
});

test('the API has fixed places, and shows nothing of a deleted record', () => {
  const entry = storedEntry();
  expect(toApi('collections', entry)).toMatchObject({ litres: '10.00', fatPct: '4.5', amount: '420.00' });
  expect(toApi('collections', { ...entry, deleted: true })).toEqual({ id: entry.id, deleted: true });
});

describe('packed entries', () => {
  const anyEntry = fc
    .record({
      id: fc.uuid(),
      supplierId: fc.constantFrom(...fc.sample(fc.uuid(), { seed: 1, numRuns: 3 })),
      litres: fc.integer({ min: 10, max: 200_000 }),
      rate: fc.integer({ min: 1, max: 99_999 }),
      createdAt: fc.integer({ min: 0, max: 4e12 }),
    })
    .map((values) => ({ ...storedEntry(), ...values, amount: amountFor(values.litres, values.rate) }));
  const someEntries = fc.array(anyEntry, { minLength: 2 });

  test('come back to the paisa, without the dashes of their ids', () => {
    fc.assert(
      fc.property(someEntries, (entries) => {
        const packed = asSent(packRows('collections', entries));
        expect(packed.columns).toMatchObject({ id: { uuids: expect.any(String) } });
        expect(unpackRows('collections', packed)).toEqual(entries);
      }),
    );
  });

  test.each([
    ['an id in capitals', () => ({ id: 'ABCDEF00-0000-4000-8000-000000000000' })],
    ['an id with more after it', ({ id }) => ({ id: `${id}\n` })],
  ])('keep %s as it is', (_, oddity) => {
    fc.assert(
      fc.property(someEntries, ([first, ...rest]) => {
        const entries = [...rest, { ...first, ...oddity(first) }];
        expect(unpackRows('collections', asSent(packRows('collections', entries)))).toEqual(entries);
      }),
      { numRuns: 20 },
    );
  });
});

test('a page with a short column is not read', () => {
  const packed = packRows('collections', [storedEntry(), storedEntry()]);
  expect(() => unpackRows('collections', { ...packed, count: 3 })).toThrow('wrong length');
});

describe('roles', () => {
  test('a hidden column does not leave the server', async () => {
    const dairy = new Dairy();
    await dairy.customer({ standingOrder: [{ productId: await dairy.product(), qty: '1' }] });
    const packed = packRows('customers', dairy.all('customers'), hiddenColumns('delivery', 'customers'));
    expect(unpackRows('customers', packed)).toMatchObject([{ address: 'Station Road', standingOrder: null }]);
  });

  test.each([
    ['operator', ['suppliers', 'rateCards', 'collections', 'measuring']],
    ['delivery', ['customers', 'products', 'orders', 'assignments']],
  ] as const)('%s reads only what the job needs', (role, readable) => {
    expect(TABLE_NAMES.filter((table) => mayRead(role, table))).toEqual(readable);
  });

  test.each([
    [
      'operator',
      [
        'addSupplier',
        'editSupplier',
        'deleteSupplier',
        'addCollection',
        'editCollection',
        'deleteCollection',
        'swapCollections',
        'disputeEntry',
      ],
    ],
    ['delivery', ['closeStop', 'correctStop', 'disputeDelivery']],
  ] as const)('%s is refused every other write', async (role, allowed) => {
    const dairy = new Dairy();
    const open = [];
    for (const name of Object.keys(writeRoutes) as any[])
      if ((await dairy.attempt(name, {}, dairy.member(role))).status !== 403) open.push(name);
    expect(open).toEqual(allowed);
  });
});
