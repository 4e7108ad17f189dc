// Writes that phones have sent again after a restore. They wait here, with no answer under their keys, and are run in
// their first order as what they built on comes back. So a phone need return only once.
import type { Member, Refused, SentWrite } from '@dairy/domain';
import type { BusinessTx } from '../storage/history';
import type { Scope } from '../storage/records';
import { findAnswer } from '../writes/idempotency';
import { resolveWrite, type ResolvedWrite } from '../writes/request';
import { byFirstOrder, isGenuine, readReceipt, secretOf, type Receipt } from './receipts';

export interface Resent extends ResolvedWrite {
  sent: SentWrite;
  receipt: Receipt;
  authorId: string;
  /** It has all that it built on, and still its rule refuses it. */
  refusal: Refused['error'] | null;
  /** A member as they were before this write took effect early. */
  memberBefore: Member | null;
}

/** Keeps those of the writes that the server lacks, and says if there were any. Any without a genuine receipt is ignored. */
export async function takeResent(business: BusinessTx, sender: Member, writes: readonly SentWrite[]): Promise<boolean> {
  const { tx, businessId } = business;
  const secret = await secretOf(business);
  let tookAny = false;
  for (const sent of writes) {
    const { key, receipt } = sent;
    const { memberId } = readReceipt(receipt);
    if (!isGenuine(secret, { key, fingerprint: resolveWrite(sent, memberId).fingerprint }, receipt)) continue;
    if (await findAnswer(business, key)) continue;
    // Somebody who joined under the first release, and whose account was lost, has another id now.
    const authorId = (await business.read.get('members', memberId))?.id ?? sender.id;
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('resent')
      .values({ businessId, key, authorId, sent: JSON.stringify(sent), refusal: 'null', memberBefore: 'null' })
      .onConflict((clash) => clash.doNothing())
      .executeTakeFirst();
    tookAny ||= !!numInsertedOrUpdatedRows;
  }
  return tookAny;
}

/** In the order in which they were first accepted. */
export async function listResent({ tx, businessId }: Scope): Promise<Resent[]> {
  const rows = await tx.selectFrom('resent').selectAll().where('businessId', '=', businessId).execute();
  const writes = rows.map((row): Resent => {
    const sent: SentWrite = JSON.parse(row.sent);
    const receipt = readReceipt(sent.receipt);
    const [refusal, memberBefore] = [JSON.parse(row.refusal), JSON.parse(row.memberBefore)];
    return { sent, receipt, authorId: row.authorId, refusal, memberBefore, ...resolveWrite(sent, row.authorId) };
  });
  return writes.sort((a, b) => byFirstOrder(a.receipt, b.receipt));
}

export async function changeResent<Field extends 'refusal' | 'memberBefore'>(
  { tx, businessId }: Scope,
  write: Resent,
  field: Field,
  value: Resent[Field],
): Promise<void> {
  const text = JSON.stringify(value);
  if (text === JSON.stringify(write[field])) return;
  write[field] = value;
  await tx
    .updateTable('resent')
    .set({ [field]: text })
    .where((row) => row.and({ businessId, key: write.sent.key }))
    .execute();
}

export async function removeResent({ tx, businessId }: Scope, key: string): Promise<void> {
  await tx
    .deleteFrom('resent')
    .where((row) => row.and({ businessId, key }))
    .execute();
}
