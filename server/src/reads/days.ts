import { addDays, FIRST_DAY, type DatedTable, type Day } from '@dairy/domain';
import { sql } from 'kysely';
import { liveRows, type Scope } from '../storage/records';
import { runCached } from '../storage/statements';

/** About 240 kB, which a slow link carries in a third of the app's time-out. */
const ROWS_OF_OLDER_DAYS = 8000;
/** A pay cycle. A new phone has these days before it waits for any older one. */
const FIRST_DAYS = 10;

/** The date of each of the `count` newest rows before a day, newest first. */
async function datesBefore(scope: Scope, tables: DatedTable[], day: Day, count: number): Promise<Day[]> {
  const dates: Day[] = [];
  for (const table of tables) {
    const found = await runCached(scope.tx, `${table} dates before ${count}`, [scope.businessId, day], () =>
      liveRows(scope, table).select('date').where('date', '<', day).orderBy('date', 'desc').limit(sql.lit(count)),
    );
    for (const { date } of found) dates.push(date as Day);
  }
  return dates.sort().reverse().slice(0, count);
}

/** The oldest of the whole days below `floor` that the next page brings. */
export async function nextFloor(scope: Scope, tables: DatedTable[], floor: Day, keep: Day, today: Day): Promise<Day> {
  const edge = (await datesBefore(scope, tables, floor, ROWS_OF_OLDER_DAYS))[ROWS_OF_OLDER_DAYS - 1];
  if (!edge || edge <= keep) return keep;
  const cycleStart = addDays(today, 1 - FIRST_DAYS);
  return edge < cycleStart && cycleStart < floor ? cycleStart : edge;
}

/** Lowers a floor through days that have no rows, which saves the phone from asking for them. */
export async function settleFloor(
  scope: Scope,
  tables: DatedTable[],
  floor: Day,
  keep: Day,
): Promise<{ floor: Day; more: boolean }> {
  const [older] = floor === FIRST_DAY ? [] : await datesBefore(scope, tables, floor, 1);
  if (!older) return { floor: FIRST_DAY, more: false };
  return older >= keep ? { floor, more: true } : { floor: floor < keep ? floor : keep, more: false };
}
