import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { farmerIdOf } from '../farmers';
import { sumOf } from '../figures';
import type { Paise } from '../numbers';
import type { Row, Supplier } from '../tables';
import { derivedId, type Context, type Reader } from '../write';

export type Account = Row<'accounts'>;
export type AccountItem = Row<'accountItems'>;
export type AdvancePart = Account['advances'][number];
export type ItemKind = AccountItem['kind'];
export type PayoutMethod = NonNullable<AccountItem['method']>;
export type BankDetails = Row<'bankDetails'>;

export const accountIdOf = (supplierId: string): string => derivedId('account', supplierId);

export async function latestBillId(read: Reader): Promise<string | null> {
  return (await read.find('latestBill', {}, 1))[0]?.billId ?? null;
}

export async function hasMoneyRecords(read: Reader, supplierId: string): Promise<boolean> {
  const [details] = await read.find('bankDetails', { supplierId }, 1);
  return Boolean(details ?? (await read.get('accounts', accountIdOf(supplierId))));
}

/** Gives the id of the first record of whichever farmer a record belongs to. */
export function farmerFinder(suppliers: readonly Supplier[]): (supplierId: string) => string {
  const links = new Map(suppliers.map((supplier) => [supplier.id, farmerIdOf(supplier)]));
  return (supplierId) => links.get(supplierId) ?? supplierId;
}

export interface Balance {
  supplierId: string;
  due: Paise;
  advanceLeft: Paise;
}

export const advancesOf = (accounts: readonly Account[]): AdvancePart[] => accounts.flatMap(({ advances }) => advances);

/** One for each farmer. Records are put together only here and on a bill, so linking them moves no money. */
export function balancesOf(accounts: readonly Account[], suppliers: readonly Supplier[]): Balance[] {
  const farmerOf = farmerFinder(suppliers);
  return Object.entries(groupBy(accounts, ({ supplierId }) => farmerOf(supplierId))).map(([supplierId, theirs]) => ({
    supplierId,
    due: sumOf(theirs, 'due'),
    advanceLeft: sumOf(advancesOf(theirs), 'amount'),
  }));
}

export const ROUNDINGS: readonly Paise[] = [100, 1000, 5000];

/** What is paid of a due sum, rounded down to `roundTo`. */
export function payableOf(due: Paise, roundTo: Paise = 1): Paise {
  return due > 0 ? due - (due % roundTo) : 0;
}

/** Takes up to `most` off the advances, oldest first, and no more from one than `limitOf` it. */
export function takeFromAdvances(
  advances: readonly AdvancePart[],
  most: Paise,
  limitOf: (advance: AdvancePart) => Paise = ({ amount }) => amount,
): AdvancePart[] {
  let room: number = most;
  return sortBy(advances, 'date', 'notedAt').flatMap((advance) => {
    const amount = Math.min(advance.amount, limitOf(advance), room);
    if (amount <= 0) return [];
    room -= amount;
    return { ...advance, amount };
  });
}

/** A payment is booked to the farmer's first record. What is not due on that one comes from their other `accounts`. */
export function drawForPayment(accounts: readonly Account[], first: string, amount: Paise): AccountItem['drawn'] {
  let short: number = amount;
  return sortBy(accounts, ({ supplierId }) => supplierId !== first, 'supplierId').flatMap(({ supplierId, due }) => {
    const share = Math.min(Math.max(due, 0), short);
    short -= share;
    return share > 0 && supplierId !== first ? { supplierId, amount: share } : [];
  });
}

/** The changes that one write makes to accounts. A rule may change a row only once, so they are gathered first. */
export class Postings {
  private readonly before: Map<string, Account>;
  private readonly after = new Map<string, Account>();

  /** `accounts` must have every stored account that will be posted to. */
  constructor(accounts: readonly Account[]) {
    this.before = new Map(accounts.map((account) => [account.supplierId, account]));
  }

  account(supplierId: string): Account {
    let account = this.after.get(supplierId);
    if (!account) {
      const stored = this.before.get(supplierId);
      account = stored
        ? { ...stored }
        : { id: accountIdOf(supplierId), deleted: false, supplierId, due: 0, advances: [], opened: false };
      this.after.set(supplierId, account);
    }
    return account;
  }

  addDue(supplierId: string, amount: Paise): void {
    this.account(supplierId).due += amount;
  }

  /** Moves what was drawn to the first record, or with a `sign` of -1 back. */
  draw({ supplierId: first, drawn }: Pick<AccountItem, 'supplierId' | 'drawn'>, sign: 1 | -1 = 1): void {
    for (const { supplierId, amount } of drawn) {
      this.addDue(supplierId, -sign * amount);
      this.addDue(first, sign * amount);
    }
  }

  /** Adds the parts to what is left of their advances, or with a `sign` of -1 takes them off. */
  addAdvances(parts: readonly AdvancePart[], sign: 1 | -1 = 1): void {
    for (const part of parts) {
      const account = this.account(part.supplierId);
      const isThis = ({ advanceId }: AdvancePart): boolean => advanceId === part.advanceId;
      const advances = account.advances.some(isThis) ? account.advances : [...account.advances, { ...part, amount: 0 }];
      account.advances = advances
        .map((each) => (isThis(each) ? { ...each, amount: each.amount + sign * part.amount } : each))
        .filter(({ amount }) => amount > 0);
    }
  }

  save(context: Context): void {
    for (const [supplierId, account] of this.after) {
      const stored = this.before.get(supplierId);
      if (!stored) context.insert('accounts', account);
      else if (stored.due !== account.due || stored.advances !== account.advances || stored.opened !== account.opened)
        context.update('accounts', stored, account);
    }
  }
}
