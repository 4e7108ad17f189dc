// A `rev` alone can name two versions of a record: after a restore, newer work counts up to the number that a lost
// version had. So a phone adds `ifSame` to a write that names a `rev`: a digest of each such record as it saw it.
import { v5 as uuidFromName } from 'uuid';
import { changedFirst } from './refusal';
import type { Row, Table } from './tables';
import { toApi } from './wire';
import type { Change } from './write';

/** These change with no new `rev`, or the server may decide them otherwise than the phone did. */
const LEFT_OUT = new Set([
  ...['onHand', 'alertArmed', 'unitFixed', 'balance', 'paid', 'received', 'payMethod', 'status', 'assignmentId'],
  ...['formerIds', 'number', 'createdAt', 'syncedLate', 'receivedOn'],
]);

function digestOf<T extends Table>(table: T, row: Row<T>): string {
  const fields = Object.entries(toApi(table, row)).filter(([name, value]) => value && !LEFT_OUT.has(name));
  return uuidFromName(JSON.stringify(fields), uuidFromName.URL).slice(0, 8);
}

interface Naming {
  ifRev?: number;
  otherId?: string;
  seen?: { id: string }[];
  ifSame?: Record<string, string>;
}

/** The request, with `ifSame` for the records whose `rev` it names. A form may show an older record than the phone holds. */
export function pinVersions<Body extends object>(
  body: Body,
  targetId: string,
  changes: readonly Change[],
  shown?: { id: string },
): Body {
  const { ifSame: _, ...asked }: Naming = body;
  const named = asked.ifRev === undefined ? asked.seen?.map(({ id }) => id) : [targetId, asked.otherId];
  const found = changes.filter(({ row, before }) => before && named?.includes(row.id));
  if (found.length === 0) return asked as Body;
  const digests = found.map(({ table, row, before }) => [
    row.id,
    digestOf(table, shown?.id === row.id ? (shown as Row) : before!),
  ]);
  return { ...asked, ifSame: Object.fromEntries(digests) } as Body;
}

export function refuseOtherVersion<T extends Table>(body: unknown, table: T, row: Row<T>): void {
  const seen = (body as Naming | undefined)?.ifSame?.[row.id];
  if (seen && seen !== digestOf(table, row)) throw changedFirst(table, row);
}
