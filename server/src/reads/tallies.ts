import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays, addToGroup, noTallies, type Day, type DayRange, type Tallies, type Tally } from '@dairy/domain';
import { sql } from 'kysely';
import { liveRows, type RecordQuery, type Scope } from '../storage/records';

/** SQLite blocks the event loop, so a long range is added up in steps of about this many entries. */
const ENTRIES_A_STEP = 3000;

export function entriesIn(scope: Scope, { from, to }: DayRange): RecordQuery {
  return liveRows(scope, 'collections').where('date', '>=', from).where('date', '<=', to);
}

type Sums = Tally & { key: string; milkType: string };

function sumBy(scope: Scope, range: DayRange, column: 'supplierId' | 'date'): Promise<Sums[]> {
  // The concatenation stops SQLite from walking all of history in the order of its supplier index.
  const group = column === 'date' ? sql<string>`date` : sql<string>`"supplierId" || ''`;
  return entriesIn(scope, range)
    .select([
      group.as('key'),
      sql<string>`"milkType"`.as('milkType'),
      sql<number>`count(*)`.as('entries'),
      sql<number>`sum(litres)`.as('litres'),
      sql<number>`sum(amount)`.as('amount'),
      sql<number>`sum(litres * "fatPct")`.as('fatLitres'),
      sql<number>`coalesce(sum(litres * "snfPct"), 0)`.as('snfLitres'),
      sql<number>`sum(case when "snfPct" is null then 0 else litres end)`.as('litresWithSnf'),
      sql<number>`coalesce(sum(litres * clr), 0)`.as('clrLitres'),
      sql<number>`sum(case when clr is null then 0 else litres end)`.as('litresWithClr'),
    ])
    .groupBy([group, 'milkType'])
    .execute();
}

/** A range in pieces, with a pause between them. Use it in a scan, so that every step sees the same entries. */
export async function* stepsThrough(scope: Scope, { from, to }: DayRange): AsyncGenerator<DayRange> {
  for (;;) {
    const edge = await entriesIn(scope, { from, to })
      .select('date')
      .orderBy('date')
      .limit(1)
      .offset(ENTRIES_A_STEP)
      .executeTakeFirst();
    const step = { from, to: (edge?.date as Day | undefined) ?? to };
    yield step;
    if (step.to === to) return;
    from = addDays(step.to, 1);
    await nextTurn();
  }
}

export async function tallyRange(scope: Scope, range: DayRange): Promise<Tallies> {
  const tallies = noTallies();
  for await (const step of stepsThrough(scope, range)) {
    for (const sums of await sumBy(scope, step, 'supplierId')) addToGroup(tallies.bySupplier, sums.key, sums);
    for (const sums of await sumBy(scope, step, 'date')) {
      addToGroup(tallies.byDay, sums.key, sums);
      addToGroup(tallies.byMilkType, sums.milkType, sums);
    }
  }
  return tallies;
}
