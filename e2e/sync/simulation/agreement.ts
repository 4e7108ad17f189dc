import { isPulled, isShownTo, isUnsettled, TABLE_NAMES, type Row } from '@dairy/domain';
import sortBy from 'lodash/sortBy';
import assert from 'node:assert/strict';
import type { Phone } from '../support/phone';
import type { Dairy } from '../support/server';

const inOrder = (rows: Row[]) => sortBy(rows, 'id').map((row) => ({ ...row, userId: undefined }));

/** A phone that has synced shows just what the database holds, for its role and from its oldest whole day on. */
export async function checkAgreement(dairy: Dairy, phone: Phone, name: string) {
  const { role, memberId } = phone.local.actor;
  const { floor, writes, putOff } = phone.state;
  const isStuck = (id: string): boolean =>
    putOff.get(id)?.error.code === 'not_back_yet' ||
    writes.some((it) => it.id === id && (it.refusal || it.after.some(isStuck)));
  assert(
    writes.every(({ id }) => isStuck(id)),
    `${name} has a write that neither left nor needs attention`,
  );
  // A write that is put off still counts on the screen.
  const { records } = putOff.size > 0 ? phone.local.cache.snapshot : phone.state;
  assert(floor <= dairy.today, `${name} does not hold today`);

  for (const table of TABLE_NAMES.filter((it) => isPulled(role, it) && (role !== 'delivery' || it === 'assignments'))) {
    const matters = (row: any) =>
      role === 'delivery' ? isUnsettled(table, row) : !row.date || row.date >= floor || isUnsettled(table, row);
    const visible = (await dairy.rows(table)).filter((row: any) =>
      role === 'delivery' ? row.memberId === memberId : isShownTo(role, table, row),
    );
    assert.deepEqual(
      inOrder(records.all(table).filter(matters)),
      inOrder(visible.filter(matters)),
      `${name} differs from the server in ${table}`,
    );
  }
}
