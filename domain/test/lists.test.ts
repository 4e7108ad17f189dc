import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { accountInputs, parseInput, pushInput, resendInput, settleInput, writeRoutes } from '../src';
import { upToFirstFault } from '../src/firstFault';

const inputs = {
  ...Object.fromEntries(Object.entries(writeRoutes).map(([name, { rule }]) => [name, rule.input])),
  ...accountInputs,
  push: pushInput,
  resend: resendInput,
  settle: settleInput,
};

/** Every part of a JSON schema, with the way to it. */
function partsOf(part, path = []) {
  return [
    { part, path },
    ...[part.anyOf, part.oneOf, part.allOf].flatMap((options = []) => options.flatMap((it) => partsOf(it, path))),
    ...Object.entries(part.properties ?? {}).flatMap(([name, field]) => partsOf(field, [...path, name])),
    ...(part.items ? partsOf(part.items, [...path, 0]) : []),
  ];
}

const parts = Object.entries(inputs).flatMap(([name, schema]) =>
  partsOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })).map(({ part, path }) => ({
    name: [name, ...path].join('.'),
    schema,
    part,
    path,
  })),
);
const lists = parts.filter(({ part }) => part.type === 'array');

const placed = (path, value) => path.reduceRight((inner, step) => (step === 0 ? [inner] : { [step]: inner }), value);

it('finds the lists of writes and pushes, nested ones too', () => {
  expect(lists.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['addStandingOrders.orders.0.lines', 'addRateCard.chart.rates.0', 'push.writes.0.after']),
  );
});

it('has no input that takes any number of named values', () => {
  expect(parts.filter(({ part }) => part.propertyNames).map(({ name }) => name)).toEqual([]);
});

describe.each(lists)('the list $name', ({ schema, part, path }) => {
  it('has a longest length', () => {
    expect(part.maxItems).toBeLessThanOrEqual(100_000);
  });

  it('is read no further than its first bad item', () => {
    const isBad = (item) =>
      schema.safeParse(placed(path, [item])).error.issues.some((it) => it.path[path.length] === 0);
    const body = placed(path, Array(part.maxItems).fill([{}, true].find(isBad)));
    expect(schema.safeParse(upToFirstFault(schema, body)).error.issues.length).toBeLessThan(30);
  });
});

it('reads none of a list that is too long, and nothing after a bad item', () => {
  const read = new Set();
  const schema = z.object({
    figures: z.array(z.number().refine((it) => read.add(it) && it > 0, 'Too low.')).max(4, 'Too many.'),
  });
  expect(() => parseInput(schema, { figures: [5, 6, 7, 8, 9] })).toThrow('Too many.');
  expect(() => parseInput(schema, { figures: [1, -2, -3, 4] })).toThrow('Too low.');
  expect([...read]).toEqual([1, -2]);
});

it('gives what a full reading gives: the same value, or the same first fault', () => {
  const rows = z.array(z.array(z.int().min(1).nullable()).min(1).max(3)).max(3);
  const schema = z.object({ id: z.int(), rows: rows.default([]), more: z.object({ rows }).optional() });
  const someRows = fc.array(fc.array(fc.constantFrom(1, 2, 3, 4, null, 0, 'x'), { maxLength: 4 }), { maxLength: 4 });
  const bodies = fc.record(
    { id: fc.constantFrom(1, 2, 'x'), rows: someRows, more: fc.oneof(fc.record({ rows: someRows }), someRows) },
    { requiredKeys: ['id'] },
  );
  fc.assert(
    fc.property(bodies, (body) => {
      const [full, cut] = [schema.safeParse(body), schema.safeParse(upToFirstFault(schema, body))];
      expect([cut.data, cut.error?.issues[0]]).toEqual([full.data, full.error?.issues[0]]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
