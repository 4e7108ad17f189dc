import { setImmediate as nextTurn } from 'node:timers/promises';
import { addTallies, addDays, type Day, type DayRange, type Tallies, type Tally } from '@dairy/domain';
import { sql } from 'kysely';
import { liveRows, type RecordQuery, type Scope } from '../storage/records';

/** SQLite blocks the event loop, so a long range is added up in steps of about this many entries. */
const ENTRIES_A_STEP = 3000;

function entriesIn(scope: Scope, { from, to }: DayRange): RecordQuery {
  return liveRows(scope, 'collections').where('date', '>=', from).where('date', '<=', to);
}

async function sumBy(scope: Scope, range: DayRange, column: 'supplierId' | 'date'): Promise<Record<string, Tally>> {
  // The concatenation stops SQLite from walking all of history in the order of its supplier index.
  const group = column === 'date' ? sql<string>`date` : sql<string>`"supplierId" || ''`;
  const sums = await entriesIn(scope, range)
    .select([
      group.as('key'),
      sql<number>`count(*)`.as('entries'),
      sql<number>`sum(litres)`.as('litres'),
      sql<number>`sum(amount)`.as('amount'),
      sql<number>`sum(litres * "fatPct")`.as('fatLitres'),
      sql<number>`sum(litres * "snfPct")`.as('snfLitres'),
    ])
    .groupBy(group)
    .execute();
  return Object.fromEntries(sums.map((tally) => [tally.key, tally]));
}

/** Run it in a scan, so that every step sees the same entries while writes go on in between. */
export async function tallyRange(scope: Scope, { from, to }: DayRange): Promise<Tallies> {
  const tallies: Tallies = { bySupplier: {}, byDay: {} };
  for (;;) {
    const edge = await entriesIn(scope, { from, to })
      .select('date')
      .orderBy('date')
      .limit(1)
      .offset(ENTRIES_A_STEP)
      .executeTakeFirst();
    const step = { from, to: (edge?.date as Day | undefined) ?? to };
    const part = { bySupplier: await sumBy(scope, step, 'supplierId'), byDay: await sumBy(scope, step, 'date') };
    addTallies(tallies, part);
    if (step.to === to) return tallies;
    from = addDays(step.to, 1);
    await nextTurn();
  }
}
