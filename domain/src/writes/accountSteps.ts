// What the writes on farmers' accounts have in common.
import type { z } from 'zod';
import { decimalField, idField, LIMITS } from '../fields';
import { msg } from '../language/translate';
import { accountIdOf, latestBillId, type Account, type AccountItem } from '../paying/accounts';
import { Refusal } from '../refusal';
import type { Context } from '../write';

export const supplierField = idField(msg('Choose a supplier.'));
export const totalField = (label: string): z.ZodType<number, string> => decimalField(label, 2, -1e13, 1e13);
export const MOST_FARMERS = LIMITS.supplierNumber;

export type NewItem = Pick<AccountItem, 'id' | 'supplierId' | 'date' | 'kind' | 'amount'> & Partial<AccountItem>;

const PLAIN = { instalment: null, method: null, note: null, litres: null, perLitre: null, billId: null, groupId: null };

export function insertItem(context: Context, item: NewItem): AccountItem {
  const noted = { notedBy: context.memberId, notedAt: context.now };
  return context.insert('accountItems', { repaid: [], drawn: [], takenBackOn: null, ...PLAIN, ...noted, ...item });
}

export async function accountsOf({ read }: Context, supplierIds: readonly string[]): Promise<Account[]> {
  const accounts: Account[] = [];
  for (const supplierId of new Set(supplierIds)) {
    const account = await read.get('accounts', accountIdOf(supplierId));
    if (account) accounts.push(account);
  }
  return accounts;
}

export async function refuseOlderBill(context: Context, billId: string): Promise<void> {
  if ((await latestBillId(context.read)) !== billId)
    throw new Refusal(409, 'not_latest', msg('This is no longer the latest bill.'));
}
